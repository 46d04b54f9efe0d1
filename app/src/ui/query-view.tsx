import { RADII } from '@portal/domain/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { getErrorCode, getErrorMessage } from '@/api/errors';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Card, Stack } from './layout';
import { useUiStrings } from './strings';
import { useColors } from './theme';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

function isAccessLost(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'NOT_FOUND' || code === 'FORBIDDEN';
}

/** Returns the query's data, unless the server has since said that it is gone or forbidden. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isAccessLost(query.error) ? undefined : query.data;
}

function Skeleton(): ReactNode {
  const t = useUiStrings();
  const colors = useColors();
  return (
    <Stack gap={12} accessible role="progressbar" aria-label={t('loading')}>
      {[0, 1, 2].map((index) => (
        <Card key={index} gap={12}>
          {(['70%', '45%', '90%'] as const).map((width) => (
            <View
              key={width}
              style={{
                width,
                height: 16,
                borderRadius: RADII.small,
                backgroundColor: colors.surfaceMuted,
              }}
            />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

/** What a query with no data shows: a skeleton, the offline state, or its error with Retry. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  const t = useUiStrings();
  const isOnline = useIsOnline();
  if (!isOnline)
    return <EmptyState icon={WifiOff} title={t('notSavedTitle')} message={t('notSavedMessage')} />;
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t(isAccessLost(query.error) ? 'notFoundTitle' : 'errorTitle')}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('retry')} variant="secondary" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

interface QueryViewProps<Query extends QueryState<unknown>> {
  query: Query;
  children: (data: Exclude<Query['data'], undefined>) => ReactNode;
}

export function QueryView<Query extends QueryState<unknown>>({
  query,
  children,
}: QueryViewProps<Query>): ReactNode {
  const data = getVisibleData(query) as Exclude<Query['data'], undefined> | undefined;
  if (data !== undefined) return children(data);
  return (
    <Stack padding={16}>
      <QueryPlaceholder query={query} />
    </Stack>
  );
}
