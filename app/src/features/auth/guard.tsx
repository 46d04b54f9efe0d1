import type { Role } from '@portal/domain/auth';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SuspendedScreen } from '@/features/trust/suspended-screen';
import { getVisibleData, QueryPlaceholder } from '@/ui/query-view';
import { getSignInHref } from './pending-sign-in';
import { getHomeHref, useAccountQuery, type Account } from './session';

export interface GuardedScreenProps {
  account: Account;
}

/** "session" also admits a suspended account. */
type Audience = Role | 'user' | 'session' | 'operator';

function isInAudience(account: Account, audience: Audience): boolean {
  if (audience === 'user' || audience === 'session') return true;
  return audience === 'operator' ? account.isOperator : account.role === audience;
}

/** Shows `Screen` to `audience` only. A guest signs in and returns; another role goes home. */
export function guardScreen(
  audience: Audience,
  Screen: ComponentType<GuardedScreenProps>,
): ComponentType {
  return function GuardedScreen(): ReactNode {
    const query = useAccountQuery();
    const currentHref = useUnstableGlobalHref();
    const needsProfile = audience === 'seeker' || audience === 'employer';
    const account = getVisibleData(query);
    if (account === undefined) {
      return (
        <SafeAreaView style={{ padding: 16 }}>
          <QueryPlaceholder query={query} />
        </SafeAreaView>
      );
    }
    if (!account || (needsProfile && account.name === ''))
      return <Redirect href={getSignInHref(currentHref)} />;
    if (!isInAudience(account, audience)) return <Redirect href={getHomeHref(account)} />;
    if (account.suspensionReason && audience !== 'session')
      return <SuspendedScreen reason={account.suspensionReason} />;
    return <Screen key={account.id} account={account} />;
  };
}
