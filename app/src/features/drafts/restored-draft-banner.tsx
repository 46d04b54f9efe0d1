import { useState, type ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';

const useStrings = createStringsHook('restoredDraft', {
  message: 'We kept what you were typing. It is not saved yet.',
  discard: 'Discard changes',
  confirmTitle: 'Discard your changes?',
  confirmMessage: 'What you typed since you last saved will be lost.',
  confirm: 'Discard',
});

export function RestoredDraftBanner({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const t = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Banner message={t('message')}>
      <Button label={t('discard')} variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('confirmTitle')}
          message={t('confirmMessage')}
          confirmLabel={t('confirm')}
          isDestructive
          isLocal
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}
