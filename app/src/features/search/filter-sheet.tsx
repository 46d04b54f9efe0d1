import { DISCIPLINES } from '@portal/domain/disciplines';
import { EXPERIENCE_LEVELS, JOB_TYPES, QUALIFICATIONS, WORK_MODES } from '@portal/domain/jobs';
import {
  FILTER_NAMES,
  getClearingChanges,
  POSTED_WITHIN_DAYS,
  searchFilterSchema,
  type SearchFilter,
} from '@portal/domain/search';
import { formatPostedWithin } from '@portal/domain/search-labels';
import { STATES } from '@portal/domain/states';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { FilterSheetFooter } from '@/ui/filter-sheet-footer';
import { CheckboxField } from '@/ui/form/checkbox';
import { ChoiceField } from '@/ui/form/choice-field';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { CityField } from './city-field';
import { DistanceFields } from './distance-fields';

const useStrings = createStringsHook('searchFilterSheet', {
  title: 'Filters',
  any: 'Any',
  allStates: 'All of Nigeria',
  minSalary: 'Minimum pay (₦ a month)',
  minSalaryHint: 'Leaves out jobs that do not state their pay',
  qualification: 'Your highest qualification',
  isOpenToNysc: 'Open to NYSC corps members',
  clear: 'Clear all',
  submit: 'Show jobs',
});

const ANY_CHOICES = {
  jobType: null,
  workMode: null,
  experienceLevel: null,
  postedWithinDays: null,
  qualification: null,
};

interface FilterSheetProps {
  filter: SearchFilter;
  showKeyword: boolean;
  onChange: (changes: SearchFilter) => void;
  onClose: () => void;
}

export function FilterSheet({
  filter,
  showKeyword,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const t = useStrings();
  const form = useSchemaForm(searchFilterSchema, { ...ANY_CHOICES, ...filter });
  const { control } = form;
  const { getLabel } = FILTER_NAMES;
  const choices = [
    ['jobType', JOB_TYPES.getOptions()],
    ['workMode', WORK_MODES.getOptions()],
    ['experienceLevel', EXPERIENCE_LEVELS.getOptions()],
    [
      'postedWithinDays',
      POSTED_WITHIN_DAYS.map((value) => ({ value, label: formatPostedWithin(value) })),
    ],
    ['qualification', QUALIFICATIONS.getOptions()],
  ] as const;

  function replaceFilter(values: SearchFilter): void {
    onClose();
    onChange({ ...getClearingChanges(FILTER_NAMES.values), ...values });
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <FilterSheetFooter
          form={form}
          clearLabel={t('clear')}
          submitLabel={t('submit')}
          onClear={() => replaceFilter(showKeyword ? {} : { keyword: filter.keyword })}
          onSubmit={createSubmitHandler(form, replaceFilter)}
        />
      }
    >
      {showKeyword && (
        <TextField
          control={control}
          name="keyword"
          label={getLabel('keyword')}
          autoCapitalize="none"
        />
      )}
      <FieldRow>
        <SelectField
          control={control}
          name="state"
          label={getLabel('state')}
          placeholder={t('allStates')}
          options={STATES.getOptions()}
          isClearable
        />
        <CityField form={form} />
      </FieldRow>
      <DistanceFields form={form} />
      <SelectField
        control={control}
        name="disciplines"
        label={getLabel('disciplines')}
        placeholder={t('any')}
        options={DISCIPLINES.getOptions()}
        isMultiple
        isClearable
      />
      <TextField
        control={control}
        name="minSalaryNgn"
        label={t('minSalary')}
        hint={t('minSalaryHint')}
        inputMode="numeric"
      />
      {choices.map(([name, options]) => (
        <ChoiceField
          key={name}
          control={control}
          name={name}
          label={name === 'qualification' ? t(name) : getLabel(name)}
          options={[{ value: null, label: t('any') }, ...options]}
        />
      ))}
      <Stack>
        <CheckboxField control={control} name="isOpenToNysc" label={t('isOpenToNysc')} />
        <CheckboxField control={control} name="isVerifiedOnly" label={getLabel('isVerifiedOnly')} />
      </Stack>
    </Sheet>
  );
}
