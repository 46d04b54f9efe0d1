import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { FormError } from './form/submit';

interface FilterSheetFooterProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  clearLabel: string;
  submitLabel: string;
  onClear: () => void;
  onSubmit: () => void;
}

export function FilterSheetFooter<Values extends FieldValues>({
  form,
  clearLabel,
  submitLabel,
  onClear,
  onSubmit,
}: FilterSheetFooterProps<Values>): ReactNode {
  return (
    <>
      <FormError form={form} />
      <ButtonRow>
        <Button label={clearLabel} variant="secondary" onPress={onClear} />
        <Button label={submitLabel} onPress={onSubmit} />
      </ButtonRow>
    </>
  );
}
