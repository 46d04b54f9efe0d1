import { JOB_STATUSES } from '@portal/domain/jobs';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';
import { createStringsHook } from '@/i18n';
import { Row, Stack } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { QueryView } from '@/ui/query-view';
import { ShowMoreButton } from '@/ui/show-more-button';
import { MutedText } from '@/ui/text';
import { DecisionButton } from './decision-button';
import { NOT_CACHED } from './query-options';

const useStrings = createStringsHook('operatorCompanyJobs', {
  held_by_screening: 'Held by screening',
  held_for_review: 'Held with its company',
  removed: 'Removed',
  empty: 'This company has published no jobs.',
});

export function CompanyJobs({ companyId }: { companyId: string }): ReactNode {
  const t = useStrings();
  const query = useInfiniteQuery(
    trpc.operator.companyJobs.infiniteQueryOptions({ companyId }, { ...PAGING, ...NOT_CACHED }),
  );
  return (
    <QueryView query={query}>
      {(data) => (
        <Stack gap={4}>
          {getItems(data).length === 0 && <MutedText>{t('empty')}</MutedText>}
          {getItems(data).map(({ id, title, status, moderation }) => (
            <Row key={id}>
              <Stack fill>
                <MenuRow
                  label={title}
                  description={moderation ? t(moderation) : JOB_STATUSES.getLabel(status)}
                  href={`/jobs/${id}`}
                />
              </Stack>
              <DecisionButton
                decision={moderation === 'removed' ? 'releaseJob' : 'takeDownJob'}
                id={id}
                subject={title}
              />
            </Row>
          ))}
          <ShowMoreButton query={query} />
        </Stack>
      )}
    </QueryView>
  );
}
