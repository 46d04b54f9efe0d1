import { useEffect, useState } from 'react';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { useAccount } from '@/features/auth/session';
import { createRandomId } from '@/platform/random-id';
import { useSchemaForm, type SchemaValues } from '@/ui/form/use-schema-form';
import { getDraft } from './store';

interface DraftForm<Schema extends AnyObjectSchema> {
  form: UseFormReturn<SchemaValues<Schema>>;
  /** The idempotency key for sending this draft. It changes only when the draft is discarded. */
  requestId: string;
  /** True if the form started from a stored draft. */
  isRestored: boolean;
  /** Resets the form to `defaultValues` and removes the draft. Call it after a successful send. */
  discardDraft: () => void;
}

/** A form whose values survive a failed send and a restart. `draftName` must not change. */
export function useDraftForm<Schema extends AnyObjectSchema>(
  draftName: string,
  schema: Schema,
  defaultValues: DefaultValues<SchemaValues<Schema>>,
): DraftForm<Schema> {
  const accountId = useAccount()?.id ?? 'guest';
  const [draft] = useState(() =>
    getDraft<{ requestId: string; values?: object }>(accountId, draftName),
  );
  const [{ requestId, values: storedValues }, setInitialState] = useState(
    () => draft.read() ?? { requestId: createRandomId() },
  );
  const form = useSchemaForm(schema, { ...defaultValues, ...storedValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Only a change to a field has a name; a reset has none.
        callback: ({ values, name }) => name && draft.write({ requestId, values }),
      }),
    [form, draft, requestId],
  );

  function discardDraft(): void {
    form.reset(defaultValues);
    draft.remove();
    setInitialState({ requestId: createRandomId() });
  }

  return { form, requestId, isRestored: storedValues !== undefined, discardDraft };
}
