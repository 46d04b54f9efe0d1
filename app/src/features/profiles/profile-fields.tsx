import type { CvProfile } from '@portal/domain/cv';
import { DISCIPLINES } from '@portal/domain/disciplines';
import type { ReactNode } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { PlaceFields } from '@/features/places/place-fields';
import { createStringsHook } from '@/i18n';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';

const useStrings = createStringsHook('profileFields', {
  fullName: 'Full name',
  headline: 'Headline',
  headlineHint: 'For example: Accountant with 4 years in retail',
  phone: 'Phone number',
  phoneHint: 'Employers see it only if you apply or share it.',
  disciplines: 'Disciplines',
  yearsExperience: 'Years of experience',
});

interface ProfileFieldsProps<Values extends Partial<CvProfile>> {
  form: UseFormReturn<Values>;
  hiddenFields?: string[];
}

export function NameField<Values extends Partial<CvProfile>>({
  form,
}: ProfileFieldsProps<Values>): ReactNode {
  const t = useStrings();
  return (
    <TextField
      control={form.control}
      name={'fullName' as Path<Values>}
      label={t('fullName')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

export function AboutFields<Values extends Partial<CvProfile>>({
  form,
  hiddenFields = [],
}: ProfileFieldsProps<Values>): ReactNode {
  const t = useStrings();
  return (
    <>
      {!hiddenFields.includes('fullName') && <NameField form={form} />}
      {!hiddenFields.includes('headline') && (
        <TextField
          control={form.control}
          name={'headline' as Path<Values>}
          label={t('headline')}
          hint={t('headlineHint')}
        />
      )}
      {!hiddenFields.includes('state') && <PlaceFields form={form} />}
      {!hiddenFields.includes('phone') && (
        <TextField
          control={form.control}
          name={'phone' as Path<Values>}
          label={t('phone')}
          hint={t('phoneHint')}
          isOptional
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </>
  );
}

export function WorkFields<Values extends Partial<CvProfile>>({
  form,
  hiddenFields = [],
}: ProfileFieldsProps<Values>): ReactNode {
  const t = useStrings();
  return (
    <FieldRow>
      {!hiddenFields.includes('disciplines') && (
        <SelectField
          control={form.control}
          name={'disciplines' as Path<Values>}
          label={t('disciplines')}
          options={DISCIPLINES.getOptions()}
          isMultiple
        />
      )}
      {!hiddenFields.includes('yearsExperience') && (
        <TextField
          control={form.control}
          name={'yearsExperience' as Path<Values>}
          label={t('yearsExperience')}
          inputMode="numeric"
        />
      )}
    </FieldRow>
  );
}
