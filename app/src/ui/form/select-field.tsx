import type { Option } from '@portal/domain/strings';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePickerRef } from '@/platform/form-scroll-view';
import { OptionSheet } from '../option-sheet';
import { Field, type FieldProps } from './field';
import { PickerButton } from './picker-button';

type OptionValue = string | number;

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<OptionValue>[];
  /** The field's value is an array. */
  isMultiple?: boolean;
  isClearable?: boolean;
  placeholder?: string;
}

/** Chooses from a long list, in a searchable sheet. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  isMultiple,
  isClearable,
  placeholder,
  ...labels
}: SelectFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerRef = usePickerRef(ref);
  const [isOpen, setIsOpen] = useState(false);
  const values = [value ?? []].flat() as OptionValue[];
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <PickerButton
        ref={pickerRef}
        label={labels.label}
        value={selectedLabels.join(', ')}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={labels.label}
          options={options}
          values={values}
          isMultiple={isMultiple}
          isClearable={isClearable ?? labels.isOptional}
          onChange={(newValues) => onChange(isMultiple ? newValues : (newValues[0] ?? null))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
