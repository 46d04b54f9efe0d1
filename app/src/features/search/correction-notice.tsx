import { MIN_TARGET_SIZE } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const useStrings = createStringsHook('searchCorrection', {
  correction: 'Showing jobs for “{{keyword}}”',
  searchAsTyped: 'Search for “{{keyword}}” instead',
});

interface CorrectionNoticeProps {
  typedKeyword: string;
  correctedKeyword: string;
  onSearch: (keyword: string) => void;
}

export function CorrectionNotice({
  typedKeyword,
  correctedKeyword,
  onSearch,
}: CorrectionNoticeProps): ReactNode {
  const t = useStrings();
  return (
    <Stack align="flex-start">
      <Text role="status">{t('correction', { keyword: correctedKeyword })}</Text>
      <Touchable
        style={{ minHeight: MIN_TARGET_SIZE, justifyContent: 'center' }}
        // The server does not correct a keyword in quotation marks.
        onPress={() => onSearch(`"${typedKeyword}"`)}
      >
        <Text size="small" weight="medium" color="primary">
          {t('searchAsTyped', { keyword: typedKeyword })}
        </Text>
      </Touchable>
    </Stack>
  );
}
