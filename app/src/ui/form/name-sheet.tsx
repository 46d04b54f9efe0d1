import type { ReactNode } from 'react';
import type { ObjectSchema } from 'yup';
import { Sheet } from '../sheet';
import { useUiStrings } from '../strings';
import { SubmitButton } from './submit';
import { TextField } from './text-field';
import { createSubmitHandler, useSchemaForm } from './use-schema-form';

interface NameSheetProps {
  title: string;
  label: string;
  schema: ObjectSchema<{ name: string }>;
  initialName: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({
  title,
  label,
  schema,
  initialName,
  onSave,
  onClose,
}: NameSheetProps): ReactNode {
  const t = useUiStrings();
  const form = useSchemaForm(schema, { name: initialName });
  const submitForm = createSubmitHandler(form, ({ name }) => onSave(name).then(onClose));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('save')} onPress={submitForm} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
