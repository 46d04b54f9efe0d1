import { MIN_TARGET_SIZE, RADII } from '@portal/domain/design-tokens';
import type { Option } from '@portal/domain/strings';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { OptionSheet } from './option-sheet';
import { Text } from './text';
import { useColors, useIsDesktop } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: IconSource;
  trailingIcon?: IconSource;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}: ChipProps): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? 'primary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable {...props} style={styles.target}>
      <Row gap={4} style={[styles.chip, colorStyle]}>
        {icon && <Icon source={icon} size={16} color={foreground} />}
        <Text size="small" weight="medium" color={foreground}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
}

/** One line of controls that scrolls sideways. */
export function ScrollingRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      // A mouse cannot swipe, so it needs the scroll bar.
      showsHorizontalScrollIndicator={useIsDesktop()}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that scroll sideways on phones and wrap on desktops. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const isDesktop = useIsDesktop();
  if (!isDesktop) return <ScrollingRow>{children}</ScrollingRow>;
  return (
    <Row wrap style={{ rowGap: 0, paddingHorizontal: 16 }}>
      {children}
    </Row>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selected?.label ?? label}
        aria-label={selected ? `${label}: ${selected.label}` : label}
        isSelected={selected !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          values={value ? [value] : []}
          isClearable
          onChange={(values) => onChange(values[0])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  chip: { minHeight: 36, paddingHorizontal: 12, borderRadius: 18, borderWidth: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { flexGrow: 1, gap: 8, paddingHorizontal: 16, alignItems: 'center' },
});
