import type { Option } from '@portal/domain/strings';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePickerRef } from '@/platform/form-scroll-view';
import { Chip } from '../chip';
import { Row } from '../layout';
import { Field, type FieldProps } from './field';

/** Chooses one of a few options, which are all visible. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labels
}: FieldProps<Values> & { options: Option<unknown>[] }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerRef = usePickerRef(ref);
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Row wrap role="radiogroup" aria-label={labels.label} style={{ rowGap: 0 }}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Chip
              key={option.label}
              ref={index === 0 ? pickerRef : undefined}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
