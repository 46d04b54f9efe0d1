import { RADII } from '@portal/domain/design-tokens';
import { getInscribedArea, isSamePoint, type Bounds } from '@portal/domain/geo';
import { searchFilterSchema } from '@portal/domain/search';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { trpc } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { TabScreen } from '@/features/navigation/tab-screen';
import { formatUrlParameters, useUrlState } from '@/features/navigation/use-url-state';
import { SearchFilterBar } from '@/features/search/filter-bar';
import { createStringsHook } from '@/i18n';
import { MapView, type MapMarker } from '@/platform/map';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { useColors, useIsDesktop } from '@/ui/theme';
import { ClusterPin, type Cluster } from './cluster-pin';
import { MapControls } from './map-controls';
import { getAreaBesidePanel, StackPanel } from './stack-panel';
import { useMapFocus } from './use-map-focus';
import { useUrlArea } from './use-url-area';

const useStrings = createStringsHook('map', {
  title: 'Job map',
  map: 'Map of jobs',
  list: 'List',
  stack_one: 'Show 1 job',
  stack_other: 'Show {{count}} jobs',
  cluster: 'Zoom in to {{count}} jobs',
  empty: 'No jobs in this area. Zoom out or find another place.',
  remote: 'Remote jobs are not on the map. See them in the list.',
  retry: 'Retry',
});

const CLUSTER_ZOOM_FACTOR = 5;

export function MapScreen(): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const isDesktop = useIsDesktop();
  const [filter, setFilter] = useUrlState(searchFilterSchema);
  const [urlArea, saveUrlArea] = useUrlArea();
  const [focus, setFocus] = useMapFocus(filter, urlArea);
  const [bounds, setBounds] = useState<Bounds>();
  const [selection, setSelection] = useState<{ stack: Cluster; filterKey: string } | null>(null);
  const query = useQuery(
    trpc.search.map.queryOptions(bounds ? { ...filter, ...bounds } : skipToken, {
      placeholderData: keepPreviousData,
      // The same bounds hardly ever recur, so a stored answer would only displace useful ones.
      gcTime: 0,
    }),
  );
  const clusters = query.data?.clusters;
  // A stack's count holds only for the filter that it was opened with.
  const filterKey = JSON.stringify(filter);
  const selectedStack = selection?.filterKey === filterKey ? selection.stack : null;

  function openCluster(cluster: Cluster): void {
    if (!bounds) return;
    setSelection(cluster.isStack ? { stack: cluster, filterKey } : null);
    setFocus(
      cluster.isStack
        ? getAreaBesidePanel(cluster, bounds, isDesktop)
        : { ...cluster, radiusKm: getInscribedArea(bounds).radiusKm / CLUSTER_ZOOM_FACTOR },
    );
  }

  function createMarker(cluster: Cluster): MapMarker {
    const { lat, lng, count, isStack } = cluster;
    const isSelected = isSamePoint(cluster, selectedStack);
    return {
      key: [lat, lng, count, isStack, isSelected].join(),
      lat,
      lng,
      label: t(isStack ? 'stack' : 'cluster', { count }),
      content: <ClusterPin cluster={cluster} isSelected={isSelected} />,
      onPress: () => openCluster(cluster),
    };
  }

  return (
    <TabScreen title={t('title')} width="wide">
      <SearchFilterBar filter={filter} onChange={setFilter} showKeyword>
        <Chip
          label={t('list')}
          icon={List}
          href={{ pathname: '/search', params: formatUrlParameters(filter) }}
        />
      </SearchFilterBar>
      <View style={[styles.map, isDesktop && styles.desktopMap, { borderColor: colors.border }]}>
        <MapView
          label={t('map')}
          focus={focus}
          markers={clusters?.map(createMarker)}
          onBoundsChange={(newBounds) => {
            setBounds(newBounds);
            saveUrlArea(getInscribedArea(newBounds));
          }}
          onPress={() => setSelection(null)}
        />
        <View style={styles.overlay}>
          <View style={styles.controls}>
            <MapControls onSelect={setFocus} />
            {clusters?.length === 0 && !query.isPlaceholderData && (
              <Banner message={t(filter.workMode === 'remote' ? 'remote' : 'empty')} />
            )}
            {query.isError && (
              <Banner tone="danger" message={getErrorMessage(query.error)}>
                <Button label={t('retry')} variant="quiet" onPress={() => void query.refetch()} />
              </Banner>
            )}
          </View>
          {selectedStack && (
            <StackPanel stack={selectedStack} filter={filter} onClose={() => setSelection(null)} />
          )}
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: 4, borderTopWidth: 1, overflow: 'hidden' },
  desktopMap: { margin: 16, marginTop: 8, borderWidth: 1, borderRadius: RADII.card },
  // The bottom padding keeps the map's attribution visible.
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 8,
    padding: 8,
    paddingTop: 12,
    paddingBottom: 28,
    pointerEvents: 'box-none',
  },
  // The left margin keeps the web map's zoom buttons clear.
  controls: { gap: 8, marginLeft: 60, alignSelf: 'stretch', pointerEvents: 'box-none' },
});
