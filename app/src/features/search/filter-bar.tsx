import { JOB_TYPES } from '@portal/domain/jobs';
import { FILTER_NAMES, getClearingChanges, type SearchFilter } from '@portal/domain/search';
import { describeFilters } from '@portal/domain/search-labels';
import { STATES } from '@portal/domain/states';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Chip, ChipBar, FilterChip } from '@/ui/chip';
import { CenterPickerSheet } from './center-picker-sheet';

const FilterSheet = lazy(() =>
  import('./filter-sheet').then((module) => ({ default: module.FilterSheet })),
);

const useStrings = createStringsHook('searchFilterBar', {
  filters: 'Filters',
  activeFilters: 'Filters ({{count}})',
  nearby: 'Nearby',
  remove: 'Remove filter: {{label}}',
});

interface SearchFilterBarProps {
  filter: SearchFilter;
  /** Receives the fields that changed. A removed field is present and empty. */
  onChange: (changes: SearchFilter) => void;
  /** Treats the keyword as one more filter, for a screen that has no search box. */
  showKeyword?: boolean;
  /** Chips that come first. */
  children?: ReactNode;
}

export function SearchFilterBar({
  filter,
  onChange,
  showKeyword = false,
  children,
}: SearchFilterBarProps): ReactNode {
  const t = useStrings();
  const [openSheet, setOpenSheet] = useState<'filters' | 'center'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const activeFilters = describeFilters(filter).filter(
    ({ name }) => showKeyword || name !== 'keyword',
  );
  const count = activeFilters.length;
  return (
    <>
      <ChipBar>
        {children}
        <Chip
          label={count > 0 ? t('activeFilters', { count }) : t('filters')}
          icon={Sliders}
          onPress={() => setOpenSheet('filters')}
        />
        {activeFilters.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            aria-label={t('remove', { label })}
            isSelected
            trailingIcon={X}
            onPress={() => onChange(getClearingChanges([name]))}
          />
        ))}
        {!activeFilters.some(({ name }) => name === 'near') && (
          <Chip label={t('nearby')} icon={LocateFixed} onPress={() => setOpenSheet('center')} />
        )}
        {!filter.state && (
          <FilterChip
            label={FILTER_NAMES.getLabel('state')}
            options={STATES.getOptions()}
            value={undefined}
            onChange={(state) => onChange({ state })}
          />
        )}
        {!filter.jobType && (
          <FilterChip
            label={FILTER_NAMES.getLabel('jobType')}
            options={JOB_TYPES.getOptions()}
            value={undefined}
            onChange={(jobType) => onChange({ jobType })}
          />
        )}
      </ChipBar>
      <Suspense>
        {openSheet === 'filters' && (
          <FilterSheet
            filter={filter}
            showKeyword={showKeyword}
            onChange={onChange}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'center' && <CenterPickerSheet onChange={onChange} onClose={closeSheet} />}
      </Suspense>
    </>
  );
}
