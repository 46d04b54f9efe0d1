import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { Stack } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';

// Two routes show this pane, so a static import would put the detail in the app's first download.
const ApplicantDetail = lazy(() => import('./applicant-detail'));

export function ApplicantPane({ id }: { id: string }): ReactNode {
  return (
    <Stack fill>
      <Suspense>
        <QueryView query={useQuery(trpc.applications.get.queryOptions({ id }))}>
          {(application) => <ApplicantDetail key={id} application={application} />}
        </QueryView>
      </Suspense>
    </Stack>
  );
}
