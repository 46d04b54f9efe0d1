import { formatDate } from '@portal/domain/dates';
import { useInfiniteQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { PAGING } from '@/api/paging';
import { createStringsHook } from '@/i18n';
import { EmptyState } from '@/ui/empty-state';
import { Card } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { joinDetails, MutedText, Text } from '@/ui/text';
import { NOT_CACHED } from './query-options';

const useStrings = createStringsHook('actionLog', {
  dismiss_report: 'Dismissed a report about {{subject}}',
  take_down_job: 'Took down {{subject}}',
  release_job: 'Released {{subject}}',
  suspend_account: 'Suspended {{subject}}',
  restore_account: 'Restored {{subject}}',
  mark_fraud: 'Took down {{subject}} for fraud',
  restore_company: 'Restored {{subject}}',
  approve_verification: 'Verified {{subject}}',
  reject_verification: 'Refused to verify {{subject}}',
  save_article: 'Saved the article {{subject}}',
  delete_article: 'Deleted the article {{subject}}',
  deletedSubject: '(deleted)',
  emptyTitle: 'No actions yet',
  emptyMessage: 'Everything that an operator does is listed here.',
});

export function ActionLog(): ReactNode {
  const t = useStrings();
  return (
    <PagedList
      query={useInfiniteQuery(
        trpc.operator.log.infiniteQueryOptions({}, { ...PAGING, ...NOT_CACHED }),
      )}
      empty={<EmptyState icon={ShieldCheck} title={t('emptyTitle')} message={t('emptyMessage')} />}
      renderItem={(entry) => (
        <Card gap={4}>
          <Text weight="medium">
            {t(entry.action, { subject: entry.subject || t('deletedSubject') })}
          </Text>
          {entry.reason !== '' && <Text size="small">{entry.reason}</Text>}
          <MutedText size="caption">
            {joinDetails([entry.operatorEmail, formatDate(entry.createdAt)])}
          </MutedText>
        </Card>
      )}
    />
  );
}
