import { DISCIPLINES } from '@portal/domain/disciplines';
import { isBelowMinimumWage } from '@portal/domain/job-rules';
import {
  EXPERIENCE_LEVELS,
  JOB_TYPES,
  jobSchema,
  QUALIFICATIONS,
  WORK_MODES,
  type JobInput,
} from '@portal/domain/jobs';
import { LIMITS } from '@portal/domain/limits';
import { formatNaira, formatSalary, MINIMUM_WAGE_NGN } from '@portal/domain/salary';
import { STATES } from '@portal/domain/states';
import type { ReactNode } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { JobPlaceFields } from '@/features/places/job-place-fields';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';
import { CheckboxField } from '@/ui/form/checkbox';
import { ChoiceField } from '@/ui/form/choice-field';
import { FutureDateField } from '@/ui/form/date-fields';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { Card } from '@/ui/layout';
import { MutedText } from '@/ui/text';
import { QuestionFields } from './question-fields';

const useStrings = createStringsHook('jobFields', {
  roleSection: 'The job',
  title: 'Job title',
  discipline: 'Discipline',
  jobType: 'Job type',
  description: 'Description',
  descriptionHint:
    'At least 100 characters. Paste from Word or WhatsApp: lines, bullets and *bold* are kept.',
  deadline: 'Deadline',
  placeSection: 'Where',
  workMode: 'Work mode',
  otherStates: 'Also open in other states',
  isNationwide: 'Open nationwide',
  paySection: 'Pay',
  salaryMin: 'Lowest monthly pay (₦)',
  salaryMax: 'Highest monthly pay (₦)',
  payPreview: 'Gross pay. Seekers will see: {{salary}}',
  belowMinimumWage: 'This is below the national minimum wage of {{amount}} a month.',
  hasCommission: 'Plus commission',
  personSection: 'Who you need',
  experienceLevel: 'Experience level',
  minQualification: 'Minimum qualification',
  isOpenToNysc: 'Open to NYSC corps members',
  requirements: 'Requirements',
});

const salarySchema = jobSchema.pick(['salaryMinNgn', 'salaryMaxNgn']);

function PayPreview({ control }: { control: Control<JobInput> }): ReactNode {
  const t = useStrings();
  const [jobType, salaryMinNgn, salaryMaxNgn] = useWatch({
    control,
    name: ['jobType', 'salaryMinNgn', 'salaryMaxNgn'],
  });
  if (!salarySchema.isValidSync({ salaryMinNgn, salaryMaxNgn })) return null;
  const parsed = salarySchema.cast({ salaryMinNgn, salaryMaxNgn });
  const salary = {
    salaryMinNgn: parsed.salaryMinNgn ?? null,
    salaryMaxNgn: parsed.salaryMaxNgn ?? null,
  };
  return (
    <>
      <MutedText>{t('payPreview', { salary: formatSalary(salary) })}</MutedText>
      {isBelowMinimumWage(jobType, salary) && (
        <Banner
          tone="warning"
          message={t('belowMinimumWage', { amount: formatNaira(MINIMUM_WAGE_NGN) })}
        />
      )}
    </>
  );
}

export function JobFields({ form }: { form: UseFormReturn<JobInput> }): ReactNode {
  const t = useStrings();
  const { control } = form;
  const isNationwide = useWatch({ control, name: 'isNationwide' });
  return (
    <>
      <Card title={t('roleSection')}>
        <FieldRow>
          <TextField control={control} name="title" label={t('title')} autoCapitalize="words" />
          <SelectField
            control={control}
            name="discipline"
            label={t('discipline')}
            options={DISCIPLINES.getOptions()}
          />
        </FieldRow>
        <ChoiceField
          control={control}
          name="jobType"
          label={t('jobType')}
          options={JOB_TYPES.getOptions()}
        />
        <TextField
          control={control}
          name="description"
          label={t('description')}
          hint={t('descriptionHint')}
          multiline
          characterLimit={LIMITS.descriptionLength}
          style={{ minHeight: 220 }}
        />
        <FutureDateField control={control} name="deadline" label={t('deadline')} isOptional />
      </Card>
      <Card title={t('placeSection')}>
        <ChoiceField
          control={control}
          name="workMode"
          label={t('workMode')}
          options={WORK_MODES.getOptions()}
        />
        <JobPlaceFields form={form} />
        {!isNationwide && (
          <SelectField
            control={control}
            name="otherStates"
            label={t('otherStates')}
            options={STATES.getOptions()}
            isMultiple
            isOptional
          />
        )}
        <CheckboxField control={control} name="isNationwide" label={t('isNationwide')} />
      </Card>
      <Card title={t('paySection')}>
        <FieldRow>
          <TextField
            control={control}
            name="salaryMinNgn"
            label={t('salaryMin')}
            isOptional
            inputMode="numeric"
          />
          <TextField
            control={control}
            name="salaryMaxNgn"
            label={t('salaryMax')}
            isOptional
            inputMode="numeric"
          />
        </FieldRow>
        <PayPreview control={control} />
        <CheckboxField control={control} name="hasCommission" label={t('hasCommission')} />
      </Card>
      <Card title={t('personSection')}>
        <FieldRow minWidth={320}>
          <ChoiceField
            control={control}
            name="experienceLevel"
            label={t('experienceLevel')}
            options={EXPERIENCE_LEVELS.getOptions()}
          />
          <SelectField
            control={control}
            name="minQualification"
            label={t('minQualification')}
            options={QUALIFICATIONS.getOptions()}
            isOptional
          />
        </FieldRow>
        <TextField
          control={control}
          name="requirements"
          label={t('requirements')}
          isOptional
          multiline
          characterLimit={LIMITS.descriptionLength}
        />
        <CheckboxField control={control} name="isOpenToNysc" label={t('isOpenToNysc')} />
      </Card>
      <QuestionFields control={control} />
    </>
  );
}
