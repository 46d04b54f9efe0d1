import {
  candidateCriteriaSchema,
  formatExperienceRange,
  type CandidateCriteria,
} from '@portal/domain/candidates';
import { DISCIPLINES } from '@portal/domain/disciplines';
import { STATES } from '@portal/domain/states';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Chip, ChipBar, FilterChip } from '@/ui/chip';
import { FilterSheetFooter } from '@/ui/filter-sheet-footer';
import { FieldRow } from '@/ui/form/field';
import { TagsField } from '@/ui/form/tags-field';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { OptionSheet } from '@/ui/option-sheet';
import { Sheet } from '@/ui/sheet';

const useStrings = createStringsHook('criteriaBar', {
  title: 'Experience and skills',
  state: 'State',
  disciplines: 'Disciplines',
  experience: 'Experience',
  expMin: 'Fewest years',
  expMax: 'Most years',
  any: 'Any',
  skills: 'Skills',
  skillsPlaceholder: 'For example, Excel',
  skillsHint: 'A candidate must have all of these.',
  openToWork: 'Open to work only',
  openToWorkHint: '“Open to work only” is always on. You see only people who chose to be found.',
  clear: 'Clear',
  submit: 'Show candidates',
});

const EMPTY_VALUES = { expMin: null, expMax: null, skills: [] };

const experienceSchema = candidateCriteriaSchema.pick(['expMin', 'expMax', 'skills']);

interface CriteriaProps {
  criteria: CandidateCriteria;
  onChange: (changes: CandidateCriteria) => void;
}

function ExperienceSheet({
  criteria,
  onChange,
  onClose,
}: CriteriaProps & { onClose: () => void }): ReactNode {
  const t = useStrings();
  const form = useSchemaForm(experienceSchema, { ...EMPTY_VALUES, ...criteria });
  const { control } = form;

  function applyFilters(filters: CandidateCriteria): void {
    onClose();
    onChange(filters);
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
          onClear={() => applyFilters(EMPTY_VALUES)}
          onSubmit={createSubmitHandler(form, applyFilters)}
        />
      }
    >
      <FieldRow minWidth={120}>
        {(['expMin', 'expMax'] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(name)}
            placeholder={t('any')}
            inputMode="numeric"
          />
        ))}
      </FieldRow>
      <TagsField
        control={control}
        name="skills"
        label={t('skills')}
        hint={t('skillsHint')}
        placeholder={t('skillsPlaceholder')}
      />
      <Banner tone="success" icon={Lock} message={t('openToWorkHint')} />
    </Sheet>
  );
}

/** Returns "Sales +2" for three labels, or an empty string for none. */
function summarizeLabels([firstLabel = '', ...otherLabels]: string[]): string {
  return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
}

export function CriteriaBar({ criteria, onChange }: CriteriaProps): ReactNode {
  const t = useStrings();
  const [openChip, setOpenChip] = useState<'disciplines' | 'experience' | 'skills'>();
  const { disciplines = [], skills = [] } = criteria;
  const chips = [
    { name: 'disciplines', summary: summarizeLabels(disciplines.map(DISCIPLINES.getLabel)) },
    { name: 'experience', summary: formatExperienceRange(criteria) },
    { name: 'skills', summary: summarizeLabels(skills) },
  ] as const;
  const closeSheet = (): void => setOpenChip(undefined);
  return (
    <>
      <ChipBar>
        <FilterChip
          label={t('state')}
          options={STATES.getOptions()}
          value={criteria.state ?? undefined}
          onChange={(state) => onChange({ state })}
        />
        {chips.map(({ name, summary }) => (
          <Chip
            key={name}
            label={summary || t(name)}
            aria-label={summary ? `${t(name)}: ${summary}` : t(name)}
            isSelected={summary !== ''}
            trailingIcon={ChevronDown}
            onPress={() => setOpenChip(name)}
          />
        ))}
        <Badge label={t('openToWork')} tone="success" icon={Lock} />
      </ChipBar>
      {openChip === 'disciplines' && (
        <OptionSheet
          title={t('disciplines')}
          options={DISCIPLINES.getOptions()}
          values={disciplines}
          isMultiple
          isClearable
          onChange={(values) => onChange({ disciplines: values })}
          onClose={closeSheet}
        />
      )}
      {(openChip === 'experience' || openChip === 'skills') && (
        <ExperienceSheet criteria={criteria} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  );
}
