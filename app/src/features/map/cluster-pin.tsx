import { MIN_TARGET_SIZE, RADII } from '@portal/domain/design-tokens';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outputs } from '@/api/client';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

export type Cluster = Outputs['search']['map']['clusters'][number];

function formatShortCount(count: number): string {
  return count < 1_000 ? String(count) : `${Math.floor(count / 1_000)}k`;
}

/** A halo marks a cluster that spreads out when the map zooms in. */
export function ClusterPin({
  cluster: { count, isStack },
  isSelected,
}: {
  cluster: Cluster;
  isSelected: boolean;
}): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? 'brand' : 'onPrimary';
  const backgroundColor = isSelected ? colors.accent : colors.primary;
  return (
    <View collapsable={false} style={styles.target}>
      {!isStack && <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor }]} />}
      <View style={[styles.disc, { backgroundColor, borderColor: colors.surface }]}>
        {count === 1 ? (
          <Icon source={Briefcase} size={16} color={foreground} />
        ) : (
          <Text size="caption" weight="bold" color={foreground} allowFontScaling={false}>
            {formatShortCount(count)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 5 },
  halo: { borderRadius: RADII.pill, opacity: 0.25 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
