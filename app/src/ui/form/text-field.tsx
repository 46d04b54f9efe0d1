import { formatInteger } from '@portal/domain/numbers';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useUiStrings } from '../strings';
import { Field, type FieldProps } from './field';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, TextInputProps {
  /** Shows a counter near this length. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  isOptional,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const t = useUiStrings();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text = String(value ?? '');
  const counter =
    characterLimit && text.length > 0.8 * characterLimit
      ? t('characterCount', {
          length: formatInteger(text.length),
          maximum: formatInteger(characterLimit),
        })
      : undefined;
  return (
    <Field
      label={inputProps.label}
      hint={counter ?? hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      <TextInput
        {...inputProps}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}
