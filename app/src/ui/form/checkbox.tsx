import { MIN_TARGET_SIZE, RADII } from '@portal/domain/design-tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { MutedText, Text } from '../text';
import { useColors } from '../theme';
import { Touchable, type TouchableProps } from '../touchable';
import type { FieldProps } from './field';

interface CheckboxProps extends Pick<TouchableProps, 'disabled' | 'aria-label'> {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, hint, isChecked, onChange, ...props }: CheckboxProps): ReactNode {
  const colors = useColors();
  const boxColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.borderStrong };
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, !label && styles.unlabelled]}
    >
      <View style={[styles.box, boxColors]}>
        {isChecked && <Icon source={Check} size={16} color="onPrimary" />}
      </View>
      {label !== '' && (
        <Stack style={{ flexShrink: 1 }}>
          <Text>{label}</Text>
          {hint ? <MutedText>{hint}</MutedText> : null}
        </Stack>
      )}
    </Touchable>
  );
}

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <Checkbox label={label} hint={hint} isChecked={value === true} onChange={onChange} />;
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: 12, paddingVertical: 10 },
  unlabelled: { width: MIN_TARGET_SIZE, justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.small,
  },
});
