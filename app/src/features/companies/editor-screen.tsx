import { useQuery } from '@tanstack/react-query';
import { trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { CompanyForm } from './company-form';

const useStrings = createStringsHook('companyEditor', {
  title: 'Company profile',
  saved: 'Company saved',
});

export const CompanyEditorScreen = guardScreen('employer', function CompanyEditorScreen() {
  const t = useStrings();
  const query = useQuery(trpc.companies.mine.queryOptions());

  function closeScreen(): void {
    showToast(t('saved'));
    goBack('/employer');
  }

  return (
    <Screen title={t('title')} parentHref="/employer">
      <QueryView query={query}>
        {(company) => (
          <CompanyForm key={JSON.stringify(company)} company={company} onSaved={closeScreen} />
        )}
      </QueryView>
    </Screen>
  );
});
