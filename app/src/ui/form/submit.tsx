import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Banner } from '../banner';
import { Button, type ButtonProps } from '../button';
import { ButtonRow } from '../button-row';

/** Shows a failure that belongs to no field. */
export function FormError<Values extends FieldValues>({
  form,
}: {
  form: UseFormReturn<Values>;
}): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}

/** A form's main button, under the failure of its last submission. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...props
}: ButtonProps & { form: UseFormReturn<Values> }): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FormError form={form} />
      <ButtonRow>
        <Button requiresNetwork isLoading={isSubmitting} {...props} />
      </ButtonRow>
    </>
  );
}
