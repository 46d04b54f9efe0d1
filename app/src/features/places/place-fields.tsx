import { STATES, type StateCode } from '@portal/domain/states';
import type { ReactNode } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';

const useStrings = createStringsHook('placeFields', { state: 'State', city: 'City or town' });

/** The `state` and `city` fields of a profile, a company or a job. */
export function PlaceFields<Values extends { state?: StateCode | null; city?: string }>({
  form,
}: {
  form: UseFormReturn<Values>;
}): ReactNode {
  const t = useStrings();
  return (
    <FieldRow>
      <SelectField
        control={form.control}
        name={'state' as Path<Values>}
        label={t('state')}
        options={STATES.getOptions()}
      />
      <TextField
        control={form.control}
        name={'city' as Path<Values>}
        label={t('city')}
        autoCapitalize="words"
      />
    </FieldRow>
  );
}
