import { RADII } from '@portal/domain/design-tokens';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/ui/theme';

const PIN_SIZE = 40;
// The icon's tip is at 22 of its 24 units.
const PIN_TIP_OFFSET = (PIN_SIZE * 22) / 24;

export function MapFrame({ height, children }: { height: number; children: ReactNode }): ReactNode {
  const { border, surfaceMuted } = useColors();
  return (
    <View style={[styles.frame, { height, borderColor: border, backgroundColor: surfaceMuted }]}>
      {children}
    </View>
  );
}

/** A pin whose tip is at the centre of its parent. */
export function CenterPin(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.pin}>
      <MapPin size={PIN_SIZE} strokeWidth={1.5} color={colors.onPrimary} fill={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.control, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -PIN_TIP_OFFSET,
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
});
