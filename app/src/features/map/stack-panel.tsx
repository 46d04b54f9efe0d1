import { RADII } from '@portal/domain/design-tokens';
import { getInscribedArea, type Area, type Bounds, type Point } from '@portal/domain/geo';
import type { SearchFilter } from '@portal/domain/search';
import { useInfiniteQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { trpc } from '@/api/client';
import { PAGING } from '@/api/paging';
import { JobCard } from '@/features/jobs/job-card';
import { createStringsHook } from '@/i18n';
import { useSystemBack } from '@/platform/system-back';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Heading, MutedText } from '@/ui/text';
import { useColors, useIsDesktop } from '@/ui/theme';
import type { Cluster } from './cluster-pin';

const useStrings = createStringsHook('stackPanel', {
  title_one: '1 job here',
  title_other: '{{count}} jobs here',
  close: 'Close',
  empty: 'Nothing is open here any more.',
});

/** Returns the area nearest to `bounds`, at the same zoom, in which the panel does not cover `pin`. */
export function getAreaBesidePanel(pin: Point, bounds: Bounds, isDesktop: boolean): Area {
  const area = getInscribedArea(bounds);
  return isDesktop
    ? { ...area, lng: Math.max(area.lng, pin.lng) }
    : { ...area, lat: Math.min(area.lat, pin.lat - (bounds.north - bounds.south) / 5) };
}

interface StackPanelProps {
  stack: Cluster;
  filter: SearchFilter;
  onClose: () => void;
}

/** Floats over the map with a preview card for each job on one point. */
export function StackPanel({
  stack: { lat, lng, count },
  filter,
  onClose,
}: StackPanelProps): ReactNode {
  const t = useStrings();
  const colors = useColors();
  useSystemBack(onClose);
  const query = useInfiniteQuery(
    trpc.search.atPoint.infiniteQueryOptions({ ...filter, lat, lng }, { ...PAGING, gcTime: 0 }),
  );
  return (
    <View
      style={[
        styles.panel,
        useIsDesktop() && styles.desktopPanel,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      <Row style={styles.titleRow}>
        <Heading size="body" fill aria-live="polite">
          {t('title', { count })}
        </Heading>
        <IconButton label={t('close')} icon={X} onPress={onClose} />
      </Row>
      <PagedList
        query={query}
        renderItem={(job) => <JobCard job={job} />}
        empty={<MutedText>{t('empty')}</MutedText>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    maxHeight: '60%',
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: '0 2px 12px #00000033',
    overflow: 'hidden',
  },
  desktopPanel: { width: 400, maxHeight: '100%', alignSelf: 'flex-end' },
  titleRow: { paddingLeft: 16, paddingRight: 4, paddingTop: 4 },
});
