import { formatCriteria, type CandidateCriteria } from '@portal/domain/candidates';
import { LIMITS } from '@portal/domain/limits';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { createRandomId } from '@/platform/random-id';
import { showToast } from '@/ui/toast';
import { SearchNameSheet } from './name-sheet';

const useStrings = createStringsHook('saveSearchSheet', {
  title: 'Save this search',
  saved: 'Added to your saved searches',
});

export function SaveSearchSheet({
  criteria,
  onClose,
}: {
  criteria: CandidateCriteria;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const [requestId] = useState(createRandomId);

  async function saveSearch(name: string): Promise<void> {
    await api.savedSearches.create.mutate({ name, criteria, requestId });
    showToast(t('saved'));
  }

  return (
    <SearchNameSheet
      title={t('title')}
      initialName={formatCriteria(criteria).slice(0, LIMITS.lineLength)}
      onSave={saveSearch}
      onClose={onClose}
    />
  );
}
