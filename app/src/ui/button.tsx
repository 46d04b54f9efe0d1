import { MIN_TARGET_SIZE, RADII, type ColorName } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Variant {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'borderStrong' },
  quiet: { foreground: 'primary' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} satisfies Record<string, Variant>;

export interface ButtonProps extends Pick<TouchableProps, 'href' | 'disabled' | 'aria-label'> {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isLoading?: boolean;
  /** Disables the button while offline. Set it on every button that writes. */
  requiresNetwork?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  requiresNetwork,
  disabled,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { foreground, background, border }: Variant = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isLoading || (requiresNetwork && !isOnline)}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : { paddingHorizontal: 8 },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon source={icon} size={18} color={foreground} />
      )}
      <Text weight="medium" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<TouchableProps, 'href' | 'disabled'> {
  /** The accessible name. */
  label: string;
  icon: IconSource;
  onPress?: () => void;
  color?: ColorName;
  isFilled?: boolean;
  children?: ReactNode;
}

export function IconButton({
  label,
  icon,
  color = 'text',
  isFilled,
  children,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
      <Icon source={icon} size={22} color={color} isFilled={isFilled} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
