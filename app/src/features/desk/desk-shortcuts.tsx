import { canMoveTo } from '@portal/domain/applications';
import { useMutation } from '@tanstack/react-query';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { invalidateTopics } from '@/api/invalidation';
import { createStringsHook } from '@/i18n';
import { useShortcuts } from '@/platform/keyboard';
import { storage } from '@/platform/storage';
import { Badge } from '@/ui/badge';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { MutedText } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import type { Applicant } from './desk-data';

const useStrings = createStringsHook('deskShortcuts', {
  j: 'Next',
  k: 'Previous',
  s: 'Shortlist',
  r: 'Reject',
  u: 'Undo',
  on: 'Keys on',
  off: 'Keys off',
  shortlisted: 'Shortlisted {{name}}',
});

const LEGEND_KEYS = ['j', 'k', 's', 'r', 'u'] as const;
const STORAGE_KEY = 'desk-shortcuts';

/** Whether the keys are on, stored on the device. WCAG 2.1.4 requires a way to turn them off. */
export function useShortcutSetting(): [isEnabled: boolean, toggleShortcuts: () => void] {
  const [isEnabled, setIsEnabled] = useState(() => storage.getItem(STORAGE_KEY) !== 'off');
  function toggleShortcuts(): void {
    storage.setItem(STORAGE_KEY, isEnabled ? 'off' : 'on');
    setIsEnabled(!isEnabled);
  }
  return [isEnabled, toggleShortcuts];
}

interface DeskShortcutsProps {
  current: Applicant;
  isEnabled: boolean;
  onToggle: () => void;
  onMoveBy: (offset: number) => void;
}

/** Binds the keys and shows their legend. */
export function DeskShortcuts({
  current,
  isEnabled,
  onToggle,
  onMoveBy,
}: DeskShortcutsProps): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const isOnline = useIsOnline();
  const move = useMutation({
    mutationFn: ({ id, stage }: Applicant) => api.applications.setStage.mutate({ id, stage }),
    onSuccess: (_result, { stage, fullName }) => {
      invalidateTopics(['desk', 'jobs.mine']);
      if (stage === 'shortlisted') showToast(t('shortlisted', { name: fullName ?? '' }));
    },
  });

  /** Shows the next applicant without waiting for the write. A failed write leaves its row as it was. */
  function moveCurrent(stage: 'shortlisted' | 'rejected'): void {
    if (!isOnline) return;
    if (canMoveTo(current.stage, stage)) move.mutate({ ...current, stage });
    onMoveBy(1);
  }

  useShortcuts(
    [
      { key: 'j', canRepeat: true, onPress: () => onMoveBy(1) },
      { key: 'k', canRepeat: true, onPress: () => onMoveBy(-1) },
      { key: 's', onPress: () => moveCurrent('shortlisted') },
      { key: 'r', onPress: () => moveCurrent('rejected') },
    ],
    isEnabled,
  );

  return (
    <Row
      wrap
      gap={12}
      style={{
        paddingHorizontal: 16,
        marginTop: -12,
        paddingBottom: 4,
        backgroundColor: colors.background,
      }}
    >
      <Row fill wrap gap={12}>
        {isEnabled &&
          LEGEND_KEYS.map((key) => (
            <Row key={key} gap={4}>
              <Badge label={key.toUpperCase()} />
              <MutedText size="caption">{t(key)}</MutedText>
            </Row>
          ))}
      </Row>
      <Chip label={t(isEnabled ? 'on' : 'off')} icon={Keyboard} onPress={onToggle} />
    </Row>
  );
}
