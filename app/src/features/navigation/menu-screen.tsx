import type { ReactNode } from 'react';
import { Card } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/screen';
import { AccountSummary } from './account-summary';
import { DestinationList } from './destination-list';
import { useDestinations, useNavigationStrings } from './destinations';

export function MenuScreen(): ReactNode {
  const t = useNavigationStrings();
  const { menu } = useDestinations();
  return (
    <Screen title={t('menu')} parentHref="/start">
      <ScreenBody>
        <Card>
          <AccountSummary />
        </Card>
        {menu.length > 0 && (
          <Card style={{ padding: 4 }}>
            <DestinationList destinations={menu} />
          </Card>
        )}
      </ScreenBody>
    </Screen>
  );
}
