import { RADII } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ height: 8, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted }}
    >
      <View
        style={{
          flex: 1,
          width: `${percent}%`,
          borderRadius: RADII.pill,
          backgroundColor: colors.primary,
        }}
      />
    </View>
  );
}
