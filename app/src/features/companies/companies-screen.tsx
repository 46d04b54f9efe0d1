import { companyFilterSchema, INDUSTRIES } from '@portal/domain/companies';
import { formatLocation } from '@portal/domain/states';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';
import { TabScreen } from '@/features/navigation/tab-screen';
import { useUrlState } from '@/features/navigation/use-url-state';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { SearchInput } from '@/ui/form/search-input';
import { Row, Stack } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { SplitView } from '@/ui/split-view';
import { joinDetails, MutedText, Text } from '@/ui/text';
import { useIsDesktop } from '@/ui/theme';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { CompanyDetail } from './company-detail';
import { VerifiedMark } from './company-name';

const useStrings = createStringsHook('companies', {
  title: 'Companies',
  search: 'Company name',
  verified: 'Verified',
  noOpenJobs: 'No open jobs',
  openJobs_one: '1 open job',
  openJobs_other: '{{count}} open jobs',
  emptyTitle: 'No companies found',
  emptyMessage: 'Check the spelling, or type only part of the name.',
});

export function CompaniesScreen(): ReactNode {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const [{ name, isVerified = false }, setParameters] = useUrlState(companyFilterSchema);
  const [text, setText] = useState(name ?? '');
  const filter = { name: useDebouncedValue(text), isVerified };
  const query = useInfiniteQuery(
    trpc.companies.list.infiniteQueryOptions(filter, {
      ...PAGING,
      placeholderData: keepPreviousData,
    }),
  );
  const selectedId =
    useLocalSearchParams<{ company?: string }>().company ?? getItems(query.data)[0]?.id;

  function changeText(newText: string): void {
    setText(newText);
    setParameters({ name: newText, company: undefined });
  }

  return (
    <TabScreen title={t('title')} width="wide">
      <SplitView detail={selectedId && <CompanyDetail key={selectedId} companyId={selectedId} />}>
        <Row style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
          <Stack fill>
            <SearchInput label={t('search')} value={text} onChangeText={changeText} />
          </Stack>
          <Chip
            label={t('verified')}
            icon={BadgeCheck}
            isSelected={isVerified}
            aria-pressed={isVerified}
            onPress={() => setParameters({ isVerified: !isVerified, company: undefined })}
          />
        </Row>
        <PagedList
          query={query}
          empty={<EmptyState icon={Building} title={t('emptyTitle')} message={t('emptyMessage')} />}
          renderItem={(company) => (
            <LinkCard
              href={`/companies/${company.id}`}
              onSelect={isDesktop ? () => setParameters({ company: company.id }) : undefined}
              isSelected={isDesktop && company.id === selectedId}
              avatar={<Avatar name={company.name} logoKey={company.logoKey} />}
            >
              <Row gap={4}>
                <Text weight="bold" numberOfLines={2}>
                  {company.name}
                </Text>
                {company.isVerified && <VerifiedMark />}
              </Row>
              <MutedText>
                {joinDetails([INDUSTRIES.getLabel(company.industry), formatLocation(company)])}
              </MutedText>
              <Text
                size="small"
                weight="medium"
                color={company.openJobCount > 0 ? 'primary' : 'textMuted'}
              >
                {t(company.openJobCount > 0 ? 'openJobs' : 'noOpenJobs', {
                  count: company.openJobCount,
                })}
              </Text>
            </LinkCard>
          )}
        />
      </SplitView>
    </TabScreen>
  );
}
