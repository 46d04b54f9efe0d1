import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { CountBadge } from '@/ui/badge';
import { Stack } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { findCurrentHref, type Destination } from './destinations';

export function DestinationList({ destinations }: { destinations: Destination[] }): ReactNode {
  const currentHref = findCurrentHref(usePathname());
  return (
    <Stack>
      {destinations.map(({ unreadCount, ...destination }) => (
        <MenuRow
          key={destination.href}
          {...destination}
          isSelected={currentHref === destination.href}
          aria-current={currentHref === destination.href ? 'page' : undefined}
        >
          <CountBadge count={unreadCount} />
        </MenuRow>
      ))}
    </Stack>
  );
}
