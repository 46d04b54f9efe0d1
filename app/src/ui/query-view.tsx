import { RADII } from '@portal/domain/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { getErrorMessage, isAccessLost } from '@/api/errors';
import { Button, type ButtonProps } from './button';
import { EmptyState } from './empty-state';
import { Card, Stack } from './layout';
import { useUiStrings } from './strings';
import { useColors } from './theme';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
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

interface QueryPlaceholderProps<Query extends QueryState<unknown>> {
  query: Query;
  /** The link offered when the data is gone or forbidden. The default is the role's home screen. */
  notFoundLink?: Pick<ButtonProps, 'label' | 'href'>;
}

/** What a query with no data shows: a skeleton, the offline state, or its error and a next step. */
export function QueryPlaceholder({
  query,
  notFoundLink,
}: QueryPlaceholderProps<QueryState<unknown>>): ReactNode {
  const t = useUiStrings();
  const isOnline = useIsOnline();
  if (!isOnline)
    return <EmptyState icon={WifiOff} title={t('notSavedTitle')} message={t('notSavedMessage')} />;
  if (!query.error) return <Skeleton />;
  const message = getErrorMessage(query.error);
  if (isAccessLost(query.error)) {
    return (
      <EmptyState icon={CircleAlert} title={t('notFoundTitle')} message={message}>
        <Button label={t('goHome')} href="/start" {...notFoundLink} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={CircleAlert} title={t('errorTitle')} message={message}>
      <Button label={t('retry')} variant="secondary" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

interface QueryViewProps<Query extends QueryState<unknown>> extends QueryPlaceholderProps<Query> {
  children: (data: Exclude<Query['data'], undefined>) => ReactNode;
}

export function QueryView<Query extends QueryState<unknown>>({
  query,
  notFoundLink,
  children,
}: QueryViewProps<Query>): ReactNode {
  const data = getVisibleData(query) as Exclude<Query['data'], undefined> | undefined;
  if (data !== undefined) return children(data);
  return (
    <Stack padding={16}>
      <QueryPlaceholder query={query} notFoundLink={notFoundLink} />
    </Stack>
  );
}
