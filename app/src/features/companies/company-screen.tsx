import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Screen } from '@/ui/screen';
import { CompanyDetail } from './company-detail';

const useStrings = createStringsHook('companyScreen', { title: 'Company' });

export function CompanyScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: company } = useQuery(trpc.companies.get.queryOptions({ id }));
  return (
    <Screen title={t('title')} pageTitle={company?.name} parentHref="/companies">
      <CompanyDetail companyId={id} />
    </Screen>
  );
}
