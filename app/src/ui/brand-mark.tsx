import { COLORS } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** The product's icon: a briefcase in the stripes of the flag. */
export function BrandMark({ size = 32 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={14} fill={COLORS.light.brand} />
        <Path
          d="M25 23v-3a4 4 0 0 1 4-4h6a4 4 0 0 1 4 4v3"
          fill="none"
          stroke={COLORS.light.accent}
          strokeWidth={3.5}
        />
        <Rect x={13} y={23} width={38} height={24} rx={5} fill="#35B37A" />
        <Path d="M25.5 23h13v24h-13z" fill={COLORS.light.onBrand} />
      </Svg>
    </View>
  );
}
