import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { FieldErrors } from '@portal/domain/fields';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { getErrorMessage, getFieldErrors } from '@/api/errors';

export type SchemaValues<Schema extends AnyObjectSchema> =
  InferType<Schema> extends infer Values extends FieldValues ? Values : never;

/** A form that validates with the same schema as its procedure. */
export function useSchemaForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<SchemaValues<Schema>>,
): UseFormReturn<SchemaValues<Schema>> {
  // This resolver is 7 kB smaller than yup's own. `noUnknown` strips the keys that are not fields.
  const resolver = standardSchemaResolver(schema.noUnknown()) as Resolver<SchemaValues<Schema>>;
  return useForm({ resolver, defaultValues });
}

export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  errors: FieldErrors,
): void {
  Object.entries(errors).forEach(([path, message], index) => {
    form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 });
  });
}

// A second tap or Enter can arrive before React has disabled the button.
const submittingForms = new WeakSet<object>();

/** Returns a handler that validates the form, runs `action`, and shows its failure in the form. */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<unknown> | void,
): () => void {
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await action(values);
    } catch (error) {
      const fieldErrors = getFieldErrors(error);
      if (Object.keys(fieldErrors).length > 0) showFieldErrors(form, fieldErrors);
      else form.setError('root', { message: getErrorMessage(error) });
    }
  });
  return () => {
    if (submittingForms.has(form.control)) return;
    submittingForms.add(form.control);
    void submitForm().finally(() => submittingForms.delete(form.control));
  };
}
