import { searchNameSchema } from '@portal/domain/candidates';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';

const useStrings = createStringsHook('searchNameSheet', { name: 'Search name', save: 'Save' });

interface SearchNameSheetProps {
  title: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function SearchNameSheet({
  title,
  initialName,
  onSave,
  onClose,
}: SearchNameSheetProps): ReactNode {
  const t = useStrings();
  const form = useSchemaForm(searchNameSchema, { name: initialName });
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
        label={t('name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
