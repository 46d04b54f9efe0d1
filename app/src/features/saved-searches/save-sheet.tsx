import {
  formatCriteria,
  searchNameSchema,
  type CandidateCriteria,
} from '@portal/domain/candidates';
import { LIMITS } from '@portal/domain/limits';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { createRandomId } from '@/platform/random-id';
import { NameSheet } from '@/ui/form/name-sheet';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('saveSearchSheet', {
  title: 'Save this search',
  name: 'Search name',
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
    <NameSheet
      title={t('title')}
      label={t('name')}
      schema={searchNameSchema}
      initialName={formatCriteria(criteria).slice(0, LIMITS.lineLength)}
      onSave={saveSearch}
      onClose={onClose}
    />
  );
}
