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
import { Button } from '@/ui/button';
import { Chip, ChipBar, FilterChip } from '@/ui/chip';
import { Checkbox } from '@/ui/form/checkbox';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { TagsField } from '@/ui/form/tags-field';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

const useStrings = createStringsHook('criteriaBar', {
  title: 'Filter candidates',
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
  openToWorkHint: 'Always on. You only see people who chose to be found.',
  clear: 'Clear',
  submit: 'Show candidates',
});

export const EMPTY_FILTERS = {
  state: null,
  disciplines: [],
  expMin: null,
  expMax: null,
  skills: [],
};

const filtersSchema = candidateCriteriaSchema.omit(['keyword']);

interface CriteriaProps {
  criteria: CandidateCriteria;
  onChange: (changes: CandidateCriteria) => void;
}

function FiltersSheet({
  criteria,
  onChange,
  onClose,
}: CriteriaProps & { onClose: () => void }): ReactNode {
  const t = useStrings();
  const form = useSchemaForm(filtersSchema, { ...EMPTY_FILTERS, ...criteria });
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
        <Row wrap>
          <Button
            label={t('clear')}
            variant="secondary"
            onPress={() => applyFilters(EMPTY_FILTERS)}
          />
          <Button label={t('submit')} fill onPress={createSubmitHandler(form, applyFilters)} />
        </Row>
      }
    >
      <FieldRow>
        <SelectField
          control={control}
          name="state"
          label={t('state')}
          placeholder={t('any')}
          options={STATES.getOptions()}
          isOptional
        />
        <SelectField
          control={control}
          name="disciplines"
          label={t('disciplines')}
          placeholder={t('any')}
          options={DISCIPLINES.getOptions()}
          isMultiple
          isOptional
        />
      </FieldRow>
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
      <Checkbox
        label={t('openToWork')}
        hint={t('openToWorkHint')}
        isChecked
        disabled
        onChange={() => undefined}
      />
    </Sheet>
  );
}

/** Returns "Sales +2" for three labels, or an empty string for none. */
function summarizeLabels([firstLabel = '', ...otherLabels]: string[]): string {
  return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
}

export function CriteriaBar({ criteria, onChange }: CriteriaProps): ReactNode {
  const t = useStrings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { disciplines = [], skills = [] } = criteria;
  const chips = [
    { label: t('disciplines'), summary: summarizeLabels(disciplines.map(DISCIPLINES.getLabel)) },
    { label: t('experience'), summary: formatExperienceRange(criteria) },
    { label: t('skills'), summary: summarizeLabels(skills) },
  ];
  return (
    <>
      <ChipBar>
        <FilterChip
          label={t('state')}
          options={STATES.getOptions()}
          value={criteria.state ?? undefined}
          onChange={(state) => onChange({ state })}
        />
        {chips.map(({ label, summary }) => (
          <Chip
            key={label}
            label={summary || label}
            aria-label={summary ? `${label}: ${summary}` : label}
            isSelected={summary !== ''}
            trailingIcon={ChevronDown}
            onPress={() => setIsSheetOpen(true)}
          />
        ))}
        <Badge label={t('openToWork')} tone="success" icon={Lock} />
      </ChipBar>
      {isSheetOpen && (
        <FiltersSheet
          criteria={criteria}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
