import type { JobInput } from '@portal/domain/jobs';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { TextField } from '@/ui/form/text-field';
import { PlaceFields } from './place-fields';

const useStrings = createStringsHook('jobPlaceFields', { address: 'Street address' });

export function JobPlaceFields({ form }: { form: UseFormReturn<JobInput> }): ReactNode {
  const t = useStrings();
  return (
    <>
      <PlaceFields form={form} />
      <TextField
        control={form.control}
        name="address"
        label={t('address')}
        isOptional
        autoComplete="street-address"
      />
    </>
  );
}
