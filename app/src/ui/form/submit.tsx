import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Banner } from '../banner';
import { Button, type ButtonProps } from '../button';
import { ButtonRow } from '../button-row';
import { useUiStrings } from '../strings';
import { Text } from '../text';

/** Shows a failure that belongs to no field, or else points to fields that may be out of view. */
export function FormError<Values extends FieldValues>({
  form,
}: {
  form: UseFormReturn<Values>;
}): ReactNode {
  const t = useUiStrings();
  const { root, ...fieldErrors } = useFormState({ control: form.control }).errors;
  if (root?.message) return <Banner tone="danger" message={root.message} />;
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  const hasSeveralFields = Object.keys(form.getValues()).length > 1;
  if (!hasFieldErrors || !hasSeveralFields) return null;
  return (
    <Text size="small" color="danger">
      {t('invalidFields')}
    </Text>
  );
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
