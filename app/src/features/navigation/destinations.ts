import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UserRound from 'lucide-react-native/icons/user-round';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useUnreadMessageCount } from '@/features/messages/unread-count';
import { useAccountQuery } from '@/features/auth/session';
import { useUnreadNoticeCount } from '@/features/notices/unread-count';
import { createStringsHook } from '@/i18n';
import type { IconSource } from '@/ui/icon';

export const useNavigationStrings = createStringsHook('navigation', {
  jobs: 'Jobs',
  dashboard: 'Dashboard',
  employerDashboard: 'Dashboard',
  search: 'Search',
  map: 'Map',
  companies: 'Companies',
  prep: 'Career prep',
  favourites: 'Favourites',
  messages: 'Messages',
  alerts: 'Job alerts',
  visibility: 'Resume privacy',
  candidates: 'Candidates',
  savedSearches: 'Saved searches',
  verification: 'Verification',
  operator: 'Operator console',
  settings: 'Settings',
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
  search: { href: '/search', icon: Search },
  map: { href: '/map', icon: MapIcon },
  companies: { href: '/companies', icon: Building },
  prep: { href: '/prep', icon: BookOpen },
  favourites: { href: '/favourites', icon: Heart },
  messages: { href: '/messages', icon: MessageSquare },
  alerts: { href: '/alerts', icon: BellPlus },
  visibility: { href: '/visibility', icon: EyeOff },
  candidates: { href: '/candidates', icon: UserSearch },
  savedSearches: { href: '/saved-searches', icon: Bookmark },
  verification: { href: '/employer/verification', icon: BadgeCheck },
  operator: { href: '/operator', icon: ShieldCheck },
  settings: { href: '/settings', icon: Settings },
  notices: { href: '/notices', icon: Bell },
  profile: { href: '/profile', icon: UserRound },
  company: { href: '/employer/company', icon: Building },
};

type DestinationName = keyof typeof DESTINATIONS;

const GROUPS: Record<
  'guest' | 'seeker' | 'employer',
  Record<'tabs' | 'menu', DestinationName[]>
> = {
  guest: { tabs: ['jobs', 'search', 'map', 'companies', 'prep'], menu: [] },
  seeker: {
    tabs: ['jobs', 'search', 'favourites', 'messages', 'dashboard'],
    menu: ['map', 'companies', 'prep', 'alerts', 'profile', 'visibility'],
  },
  employer: {
    tabs: ['employerDashboard', 'candidates', 'messages', 'jobs'],
    menu: ['savedSearches', 'company', 'verification'],
  },
};

/** Returns the href of the destination that `pathname` is, or else is nested under. */
export function findCurrentHref(pathname: string): string | undefined {
  const hrefs = Object.values(DESTINATIONS).map(({ href }) => href);
  return hrefs.includes(pathname)
    ? pathname
    : hrefs.find((href) => pathname.startsWith(`${href}/`));
}

export interface Destination {
  href: string;
  icon: IconSource;
  label: string;
  unreadCount: number;
}

/** Returns the current role's bottom tabs, and the other destinations, which the menu lists. */
export function useDestinations(): Record<'tabs' | 'menu', Destination[]> {
  const t = useNavigationStrings();
  const { data: account, isPending, isPaused } = useAccountQuery();
  const unreadCounts: Partial<Record<DestinationName, number>> = {
    messages: useUnreadMessageCount(),
    notices: useUnreadNoticeCount(),
  };
  // The role is unknown until the account loads. Offline it cannot load, so a guest's links serve.
  if (isPending && !isPaused) return { tabs: [], menu: [] };
  const { tabs, menu } = GROUPS[account?.role ?? 'guest'];
  const getDestination = (name: DestinationName): Destination => ({
    ...DESTINATIONS[name],
    label: t(name),
    unreadCount: unreadCounts[name] ?? 0,
  });
  const menuNames = [...menu];
  if (account?.isOperator) menuNames.push('operator');
  if (account) menuNames.push('notices', 'settings');
  return { tabs: tabs.map(getDestination), menu: menuNames.map(getDestination) };
}
