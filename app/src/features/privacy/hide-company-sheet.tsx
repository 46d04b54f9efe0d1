import { formatLocation } from '@portal/domain/states';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { trpc } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';
import { SearchInput } from '@/ui/form/search-input';
import { Stack } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { QueryView } from '@/ui/query-view';
import { Sheet } from '@/ui/sheet';
import { MutedText } from '@/ui/text';
import { joinDetails } from '@/ui/text';
import { useDebouncedValue } from '@/ui/use-debounced-value';

const useStrings = createStringsHook('hideCompanySheet', {
  title: 'Hide from a company',
  name: 'Company name',
  verified: 'Verified',
  noMatches:
    'No company here has that name, so it cannot search for you. Check again if it joins later.',
  moreMatches: 'Type more of the name to see other companies.',
});

interface HideCompanySheetProps {
  onHidden: () => void;
  onClose: () => void;
}

export function HideCompanySheet({ onHidden, onClose }: HideCompanySheetProps): ReactNode {
  const t = useStrings();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const name = useDebouncedValue(text);
  const query = useQuery(
    trpc.companies.list.queryOptions({ name }, { placeholderData: keepPreviousData, gcTime: 0 }),
  );
  const setHidden = useMutation(trpc.privacy.setHidden.mutationOptions({ onSuccess: onHidden }));

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      header={<SearchInput label={t('name')} value={text} autoFocus onChangeText={setText} />}
    >
      {setHidden.isError && <Banner tone="danger" message={getErrorMessage(setHidden.error)} />}
      <QueryView query={query}>
        {({ items, nextCursor }) => (
          <Stack>
            {items.map((company) => (
              <MenuRow
                key={company.id}
                label={company.name}
                description={joinDetails([
                  formatLocation(company),
                  company.isVerified && t('verified'),
                ])}
                disabled={!isOnline || setHidden.isPending}
                onPress={() => setHidden.mutate({ companyId: company.id, isHidden: true })}
              />
            ))}
            {items.length === 0 && <MutedText>{t('noMatches')}</MutedText>}
            {nextCursor !== null && <MutedText align="center">{t('moreMatches')}</MutedText>}
          </Stack>
        )}
      </QueryView>
    </Sheet>
  );
}
