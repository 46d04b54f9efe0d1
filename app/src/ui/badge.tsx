import { RADII } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { TONES, useColors, type Tone } from './theme';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon source={icon} size={14} color={foreground} />}
      <Text size="caption" weight="medium" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

export function CountBadge({ count, style }: { count: number; style?: ViewStyle }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.danger }, style]}>
      <Text size="caption" weight="bold" color="surface" align="center" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADII.small },
  count: { minWidth: 18, paddingHorizontal: 4, paddingVertical: 1, borderRadius: RADII.pill },
});
