import { ACTIVE_STAGES, STAGES, type Stage } from '@portal/domain/applications';
import { APPLICANT_SORTS, applicantFilterSchema } from '@portal/domain/desk';
import { createChoiceSchema } from '@portal/domain/fields';
import { MUST_HAVE_STATUSES } from '@portal/domain/fit';
import { STATES } from '@portal/domain/states';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { string, type InferType } from 'yup';
import { createStringsHook } from '@/i18n';
import { Chip, ChipBar, FilterChip, ScrollingRow } from '@/ui/chip';
import { SearchInput } from '@/ui/form/search-input';
import { Stack } from '@/ui/layout';
import { Tabs } from '@/ui/tabs';
import { useIsDesktop } from '@/ui/theme';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { sumStageCounts, type Summary } from './desk-data';

const useStrings = createStringsHook('deskFilters', {
  active: 'Active',
  all: 'All',
  search: 'Search resumes',
  mustHaves: 'Must-haves',
  state: 'State',
  experience: 'Experience',
  minYears_one: '1 year or more',
  minYears_other: '{{count}} years or more',
});

const MIN_YEARS_OPTIONS = [1, 2, 3, 5, 10];

/** The desk's URL parameters. Without `stage`, it shows every stage that is not final. */
export const deskStateSchema = applicantFilterSchema.omit(['stages']).shape({
  stage: string().oneOf([...STAGES.values, 'all'] as const),
  sort: createChoiceSchema(APPLICANT_SORTS),
});
type DeskState = InferType<typeof deskStateSchema>;

interface DeskFiltersProps {
  state: DeskState;
  summary: Summary | undefined;
  onChange: (changes: DeskState) => void;
}

function StageTabs({ state, summary, onChange }: DeskFiltersProps): ReactNode {
  const t = useStrings();
  const counts = summary?.stageCounts;
  // A desktop has room for the empty stages too, so its tabs keep their positions after a move.
  const fixedStages: Stage[] = useIsDesktop() ? [...ACTIVE_STAGES, 'rejected'] : [];
  const tabs = [
    { value: 'active' as const, label: t('active'), stages: ACTIVE_STAGES },
    ...STAGES.getOptions()
      .filter(
        ({ value }) => fixedStages.includes(value) || counts?.[value] || value === state.stage,
      )
      .map((option) => ({ ...option, stages: [option.value] })),
    { value: 'all' as const, label: t('all'), stages: STAGES.values },
  ];
  return (
    <ScrollingRow>
      <Stack style={{ flexGrow: 1 }}>
        <Tabs
          options={tabs.map(({ value, label, stages }) => ({
            value,
            label,
            count: counts && sumStageCounts(counts, stages),
          }))}
          value={state.stage ?? 'active'}
          onChange={(stage) => onChange({ stage: stage === 'active' ? undefined : stage })}
        />
      </Stack>
    </ScrollingRow>
  );
}

function KeywordInput({ state, onChange }: DeskFiltersProps): ReactNode {
  const t = useStrings();
  const [text, setText] = useState(state.keyword ?? '');
  const keyword = useDebouncedValue(text.trim()) || undefined;
  const applyKeyword = useEffectEvent(() => {
    if (keyword !== state.keyword) onChange({ keyword });
  });
  useEffect(() => applyKeyword(), [keyword]);
  return <SearchInput label={t('search')} value={text} onChangeText={setText} />;
}

export function DeskFilters(props: DeskFiltersProps): ReactNode {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const { state, summary, onChange } = props;
  return (
    <Stack gap={12} style={{ paddingBottom: 4 }}>
      <StageTabs {...props} />
      <Stack gap={4} style={isDesktop && { flexDirection: 'row', alignItems: 'center' }}>
        <Stack
          style={
            isDesktop ? { width: 396, maxWidth: '43%', paddingLeft: 16 } : { paddingHorizontal: 16 }
          }
        >
          <KeywordInput {...props} />
        </Stack>
        <Stack fill={isDesktop}>
          <ChipBar>
            <Chip
              label={APPLICANT_SORTS.getLabel(state.sort ?? 'fit')}
              icon={ArrowUpDown}
              onPress={() => onChange({ sort: state.sort === 'newest' ? undefined : 'newest' })}
            />
            {Boolean(summary?.mustHaveCount || state.mustHaves) && (
              <FilterChip
                label={t('mustHaves')}
                options={MUST_HAVE_STATUSES.getOptions()}
                value={state.mustHaves}
                onChange={(mustHaves) => onChange({ mustHaves })}
              />
            )}
            <FilterChip
              label={t('state')}
              options={STATES.getOptions()}
              value={state.state}
              onChange={(stateCode) => onChange({ state: stateCode })}
            />
            <FilterChip
              label={t('experience')}
              options={MIN_YEARS_OPTIONS.map((count) => ({
                value: String(count),
                label: t('minYears', { count }),
              }))}
              value={state.minYears?.toString()}
              onChange={(years) => onChange({ minYears: years ? Number(years) : undefined })}
            />
          </ChipBar>
        </Stack>
      </Stack>
    </Stack>
  );
}
