import { formatLocation } from '@portal/domain/states';
import type { ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';

const useStrings = createStringsHook('jobLocation', { title: 'Location' });

export function JobLocationCard({ job }: { job: Outputs['jobs']['get'] }): ReactNode {
  const t = useStrings();
  if (job.workMode === 'remote') return null;
  return (
    <Card title={t('title')} gap={8}>
      <Text selectable>{[job.address, formatLocation(job)].filter(Boolean).join('\n')}</Text>
    </Card>
  );
}
