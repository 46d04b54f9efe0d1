import { TYPE_SCALE } from '@portal/domain/design-tokens';
import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useColors } from '../theme';
import { useControlStyle } from './control-style';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ label, hasError = false, style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      aria-label={label}
      aria-invalid={hasError}
      placeholderTextColor={colors.textMuted}
      {...props}
      style={[
        useControlStyle(hasError),
        styles.input,
        { outlineColor: hasError ? colors.danger : colors.primary },
        props.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TYPE_SCALE.body.fontSize },
  multiline: {
    minHeight: 132,
    maxHeight: 280,
    paddingVertical: 12,
    lineHeight: TYPE_SCALE.body.lineHeight,
    textAlignVertical: 'top',
  },
});
