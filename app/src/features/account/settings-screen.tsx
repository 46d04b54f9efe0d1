import { ACCOUNT_EXPORT_PATH } from '@portal/domain/files';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { api, SKIP_INVALIDATION } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { clearSession } from '@/features/auth/session';
import { LegalLinks } from '@/features/legal/legal-links';
import { PreferencesCard } from '@/features/notices/preferences-card';
import { createStringsHook } from '@/i18n';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { DownloadButton } from '@/ui/download-button';
import { Card } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { Screen, ScreenBody } from '@/ui/screen';
import { MutedText } from '@/ui/text';

const useStrings = createStringsHook('settings', {
  title: 'Settings',
  data: 'Your data',
  dataHint: 'Get a copy of what we hold for {{email}}.',
  download: 'Download my data',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this device?',
  signOutEverywhere: 'Sign out everywhere',
  signOutEverywhereTitle: 'Sign out of every device?',
  signOutMessage:
    'Anything that you typed and have not yet sent or saved will be removed from the device.',
  deleteAccount: 'Delete account',
});

export const SettingsScreen = guardScreen('session', function SettingsScreen({ account }) {
  const t = useStrings();
  const [signOutKind, setSignOutKind] = useState<'signOut' | 'signOutEverywhere'>();
  return (
    <Screen title={t('title')} parentHref="/start">
      <ScreenBody>
        <PreferencesCard isSeeker={account.role === 'seeker'} />
        <Card title={t('data')} gap={8} align="flex-start">
          <MutedText>{t('dataHint', { email: account.email })}</MutedText>
          <DownloadButton
            label={t('download')}
            path={ACCOUNT_EXPORT_PATH}
            fileName="my-data.json"
          />
        </Card>
        <Card gap={0} style={{ padding: 4 }}>
          <MenuRow label={t('signOut')} icon={LogOut} onPress={() => setSignOutKind('signOut')} />
          <MenuRow
            label={t('signOutEverywhere')}
            icon={LogOut}
            onPress={() => setSignOutKind('signOutEverywhere')}
          />
          <MenuRow label={t('deleteAccount')} icon={Trash} color="danger" href="/delete-account" />
        </Card>
        <LegalLinks />
      </ScreenBody>
      {signOutKind && (
        <ConfirmSheet
          title={t(`${signOutKind}Title`)}
          message={t('signOutMessage')}
          confirmLabel={t('signOut')}
          onConfirm={() =>
            api.auth[signOutKind]
              .mutate(undefined, SKIP_INVALIDATION)
              .then(() => clearSession(account.id))
          }
          onClose={() => setSignOutKind(undefined)}
        />
      )}
    </Screen>
  );
});
