import { formatAge } from '@portal/domain/dates';
import { formatLocation } from '@portal/domain/states';
import { useInfiniteQuery } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { trpc } from '@/api/client';
import { PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { PagedList } from '@/ui/paged-list';
import { Screen, ScreenFooter } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { CompanyRow } from './company-row';
import { HideCompanySheet } from './hide-company-sheet';
import { VisibilityStatusCard } from './status-card';

const useStrings = createStringsHook('visibility', {
  title: 'Resume privacy',
  views: 'Opened by',
  hidden: 'Hidden from',
  noViewsTitle: 'Not opened yet',
  noViewsMessage: 'Companies that open your resume from candidate search will show here.',
  noHiddenTitle: 'Not hidden from anyone',
  noHiddenMessage: 'Hide from a company, such as your present employer. We do not tell them.',
  hideFromCompany: 'Hide from a company',
});

const TABS = ['views', 'hidden'] as const;

export const VisibilityScreen = guardScreen('seeker', function VisibilityScreen() {
  const t = useStrings();
  const [tab, setTab] = useState<(typeof TABS)[number]>('views');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const viewsQuery = useInfiniteQuery(trpc.privacy.resumeViews.infiniteQueryOptions({}, PAGING));
  const hiddenQuery = useInfiniteQuery(
    trpc.privacy.hiddenCompanies.infiniteQueryOptions({}, PAGING),
  );

  function showHiddenCompanies(): void {
    setIsSheetOpen(false);
    setTab('hidden');
  }

  const header = (
    <>
      <VisibilityStatusCard />
      <Tabs
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen title={t('title')} parentHref="/dashboard">
      {tab === 'views' ? (
        <PagedList
          query={viewsQuery}
          header={header}
          empty={<EmptyState icon={Eye} title={t('noViewsTitle')} message={t('noViewsMessage')} />}
          renderItem={(view) => (
            <CompanyRow
              company={view}
              description={formatAge(view.lastViewedAt, new Date())}
              isHidden={view.isHidden}
            />
          )}
        />
      ) : (
        <PagedList
          query={hiddenQuery}
          header={header}
          empty={
            <EmptyState icon={EyeOff} title={t('noHiddenTitle')} message={t('noHiddenMessage')} />
          }
          renderItem={(company) => (
            <CompanyRow company={company} description={formatLocation(company)} isHidden />
          )}
        />
      )}
      <ScreenFooter>
        <ButtonRow>
          <Button
            label={t('hideFromCompany')}
            icon={EyeOff}
            requiresNetwork
            onPress={() => setIsSheetOpen(true)}
          />
        </ButtonRow>
      </ScreenFooter>
      {isSheetOpen && (
        <HideCompanySheet onHidden={showHiddenCompanies} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
});
