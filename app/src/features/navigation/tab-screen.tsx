import Bell from 'lucide-react-native/icons/bell';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useAccountQuery } from '@/features/auth/session';
import { useUnreadNoticeCount } from '@/features/notices/unread-count';
import { CountBadge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Screen, type ScreenProps } from '@/ui/screen';
import { useIsDesktop } from '@/ui/theme';
import { useNavigationStrings } from './destinations';

function PhoneActions(): ReactNode {
  const t = useNavigationStrings();
  const { data: account } = useAccountQuery();
  const count = useUnreadNoticeCount();
  if (account === undefined) return null;
  if (account === null) return <Button label={t('signIn')} variant="quiet" href="/sign-in" />;
  return (
    <>
      <IconButton
        label={count > 0 ? t('unread', { label: t('notices'), count }) : t('notices')}
        icon={Bell}
        href="/notices"
      >
        <CountBadge count={count} style={{ position: 'absolute', top: 4, right: 2 }} />
      </IconButton>
      <IconButton label={t('menu')} icon={Menu} href="/menu" />
    </>
  );
}

/** A top-level screen. On phones its header leads to what the sidebar holds on desktops. */
export function TabScreen({ actions, ...props }: Omit<ScreenProps, 'parentHref'>): ReactNode {
  const isDesktop = useIsDesktop();
  return (
    <Screen
      {...props}
      actions={
        <>
          {actions}
          {!isDesktop && <PhoneActions />}
        </>
      }
    />
  );
}
