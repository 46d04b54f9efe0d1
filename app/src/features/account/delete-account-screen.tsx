import { TRUST_RULES } from '@portal/domain/trust';
import { useState, type ReactNode } from 'react';
import { api, SKIP_INVALIDATION } from '@/api/client';
import { getSignInHref } from '@/features/auth/pending-sign-in';
import { clearSession, useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Card } from '@/ui/layout';
import { RichText } from '@/ui/rich-text';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('deleteAccount', {
  title: 'Delete account',
  seekerTitle: 'For job seekers',
  seeker:
    '- We erase your profile, resumes, files, favourites, alerts, cover notes, answers and messages.\n- Employers you applied to see only “Deleted user”, with the stage and dates.',
  employerTitle: 'For employers',
  employer:
    '- We close and erase your jobs and tell those still waiting.\n- We erase your company page, messages, notes, saved searches and the resumes you received.',
  keptTitle: 'What we keep',
  kept: '- Reports, what was reported, and a company’s name and whom it contacted, for {{days}} days. This lets us warn people about fraud.\n- If your account was suspended, a scrambled form of your address.',
  signIn: 'Sign in to delete your account',
  delete: 'Delete my account',
  confirmTitle: 'Delete your account for good?',
  confirmMessage: 'This deletes {{email}} now. It cannot be undone.',
  confirm: 'Delete for good',
  deleted: 'Your account is deleted',
});

export function DeleteAccountScreen(): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const sections = account?.role
    ? ([account.role, 'kept'] as const)
    : (['seeker', 'employer', 'kept'] as const);

  async function deleteAccount(accountId: string): Promise<void> {
    await api.account.delete.mutate(undefined, SKIP_INVALIDATION);
    await clearSession(accountId);
    showToast(t('deleted'));
  }

  return (
    <Screen title={t('title')} parentHref="/start">
      <ScreenBody>
        {sections.map((section) => (
          <Card key={section} title={t(`${section}Title`)} gap={8}>
            <RichText text={t(section, { days: TRUST_RULES.evidenceRetentionDays })} />
          </Card>
        ))}
      </ScreenBody>
      <ScreenFooter>
        <ButtonRow>
          {account ? (
            <Button
              label={t('delete')}
              variant="danger"
              requiresNetwork
              onPress={() => setIsConfirming(true)}
            />
          ) : (
            <Button label={t('signIn')} href={getSignInHref('/delete-account')} />
          )}
        </ButtonRow>
      </ScreenFooter>
      {account && isConfirming && (
        <ConfirmSheet
          title={t('confirmTitle')}
          message={t('confirmMessage', { email: account.email })}
          confirmLabel={t('confirm')}
          isDestructive
          onConfirm={() => deleteAccount(account.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
