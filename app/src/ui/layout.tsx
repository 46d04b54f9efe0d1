import { RADII, type Spacing } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Heading } from './text';
import { useColors } from './theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Stack({
  gap,
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap, padding, alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap={8}
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function useCardStyle(isSelected = false): ViewStyle {
  const colors = useColors();
  return {
    padding: 16,
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: isSelected ? colors.primary : colors.border,
    boxShadow: isSelected ? `0 0 0 1px ${colors.primary}` : undefined,
  };
}

export function Card({
  title,
  children,
  style,
  ...props
}: StackProps & { title?: string }): ReactNode {
  return (
    <Stack gap={16} {...props} style={[useCardStyle(), style]}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </Stack>
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
