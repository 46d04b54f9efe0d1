import { MIN_TARGET_SIZE, RADII, type ColorName } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Stack } from './layout';
import { MutedText, Text } from './text';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface MenuRowProps extends TouchableProps {
  label: string;
  description?: string;
  icon?: IconSource;
  color?: ColorName;
  isSelected?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function MenuRow({
  label,
  description,
  icon,
  isSelected,
  color = isSelected ? 'primary' : undefined,
  children,
  ...props
}: MenuRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      style={[styles.row, { backgroundColor: isSelected ? colors.primarySoft : colors.surface }]}
    >
      {icon && <Icon source={icon} color={color} />}
      <Stack fill>
        <Text color={color} weight={isSelected ? 'medium' : 'regular'}>
          {label}
        </Text>
        {description ? (
          <MutedText color={props.disabled ? 'text' : 'textMuted'}>{description}</MutedText>
        ) : null}
      </Stack>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
});
