import type { ColorName } from '@portal/domain/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  source: Source,
  size = 20,
  color = 'textMuted',
  isFilled,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
