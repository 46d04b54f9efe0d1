import { getActiveFilterNames, getClearingChanges, type SearchFilter } from '@portal/domain/search';
import { describeFilters, formatResultCount } from '@portal/domain/search-labels';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';

const MAX_OFFERED_COUNT = 3;

const useStrings = createStringsHook('noSearchResults', {
  title: 'No jobs match',
  message: 'Widen your search, or set an alert to hear when a job like this is posted.',
  remove: 'Remove {{label}} ({{jobs}})',
  showAll: 'Show all jobs',
});

interface NoResultsProps {
  filter: SearchFilter;
  relaxations: Outputs['search']['jobs']['relaxations'];
  onChange: (changes: SearchFilter) => void;
}

export function NoResults({ filter, relaxations = [], onChange }: NoResultsProps): ReactNode {
  const t = useStrings();
  const labels = new Map(describeFilters(filter).map(({ name, label }) => [name, label]));
  return (
    <EmptyState icon={SearchX} title={t('title')} message={t('message')}>
      <Stack gap={8} style={{ maxWidth: '100%' }}>
        {relaxations.slice(0, MAX_OFFERED_COUNT).map(({ filter: name, count }, index) => (
          <Button
            key={name}
            label={t('remove', { label: labels.get(name) ?? '', jobs: formatResultCount(count) })}
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={() => onChange(getClearingChanges([name]))}
          />
        ))}
        {relaxations.length === 0 && labels.size > 0 && (
          <Button
            label={t('showAll')}
            onPress={() => onChange(getClearingChanges(getActiveFilterNames(filter)))}
          />
        )}
      </Stack>
    </EmptyState>
  );
}
