import { ALERT_FREQUENCIES, type AlertFrequency } from '@portal/domain/alerts';
import type { SearchFilter } from '@portal/domain/search';
import { formatFilter } from '@portal/domain/search-labels';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { enablePush } from '@/features/notices/push';
import { createStringsHook } from '@/i18n';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('alertFrequencySheet', {
  title: 'Job alert',
  frequency: 'How often',
  instant: 'As soon as a job is posted',
  daily: 'Every morning at 7',
  weekly: 'Every Monday morning',
  save: 'Save alert',
  saved: 'Alert saved. We will tell you about new jobs',
});

interface FrequencySheetProps {
  criteria: SearchFilter;
  initialFrequency?: AlertFrequency;
  onClose: () => void;
}

/** Saves `criteria` as an alert, or changes how often its alert is sent. */
export function FrequencySheet({
  criteria,
  initialFrequency = 'daily',
  onClose,
}: FrequencySheetProps): ReactNode {
  const t = useStrings();
  const [frequency, setFrequency] = useState(initialFrequency);

  async function saveAlert(): Promise<void> {
    await api.alerts.save.mutate({ criteria, frequency });
    showToast(t('saved'));
    enablePush();
  }

  return (
    <ConfirmSheet
      title={t('title')}
      message={formatFilter(criteria)}
      confirmLabel={t('save')}
      onConfirm={saveAlert}
      onClose={onClose}
    >
      <Stack role="radiogroup" aria-label={t('frequency')}>
        {ALERT_FREQUENCIES.getOptions().map(({ value, label }) => (
          <MenuRow
            key={value}
            role="radio"
            aria-checked={value === frequency}
            label={label}
            description={t(value)}
            isSelected={value === frequency}
            onPress={() => setFrequency(value)}
          >
            {value === frequency && <Icon source={Check} color="primary" />}
          </MenuRow>
        ))}
      </Stack>
    </ConfirmSheet>
  );
}
