import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UserRound from 'lucide-react-native/icons/user-round';
import { useAccount } from '@/features/auth/session';
import { useUnreadNoticeCount } from '@/features/notices/unread-count';
import { createStringsHook } from '@/i18n';
import type { IconSource } from '@/ui/icon';

export const useNavigationStrings = createStringsHook('navigation', {
  jobs: 'Jobs',
  dashboard: 'Dashboard',
  employerDashboard: 'Dashboard',
  notices: 'Notices',
  profile: 'My profile',
  company: 'Company profile',
  signIn: 'Sign in',
  postJob: 'Post a job',
  menu: 'Menu',
  mainNavigation: 'Main',
  unread: '{{label}}, {{count}} unread',
});

const DESTINATIONS = {
  jobs: { href: '/jobs', icon: Briefcase },
  dashboard: { href: '/dashboard', icon: LayoutDashboard },
  employerDashboard: { href: '/employer', icon: LayoutDashboard },
  notices: { href: '/notices', icon: Bell },
  profile: { href: '/profile', icon: UserRound },
  company: { href: '/employer/company', icon: Building },
};

type DestinationName = keyof typeof DESTINATIONS;

const GROUPS: Record<
  'guest' | 'seeker' | 'employer',
  Record<'tabs' | 'menu', DestinationName[]>
> = {
  guest: { tabs: ['jobs'], menu: [] },
  seeker: { tabs: ['jobs', 'dashboard'], menu: ['notices', 'profile'] },
  employer: { tabs: ['employerDashboard', 'jobs'], menu: ['notices', 'company'] },
};

export interface Destination {
  href: string;
  icon: IconSource;
  label: string;
  unreadCount: number;
}

/** Returns the current role's bottom tabs, and the other destinations, which the menu lists. */
export function useDestinations(): Record<'tabs' | 'menu', Destination[]> {
  const t = useNavigationStrings();
  const account = useAccount();
  const unreadCounts: Partial<Record<DestinationName, number>> = {
    notices: useUnreadNoticeCount(),
  };
  const { tabs, menu } = GROUPS[account?.role ?? 'guest'];
  const getDestination = (name: DestinationName): Destination => ({
    ...DESTINATIONS[name],
    label: t(name),
    unreadCount: unreadCounts[name] ?? 0,
  });
  return { tabs: tabs.map(getDestination), menu: menu.map(getDestination) };
}
