import { router, useLocalSearchParams } from 'expo-router';
import { ApplicationList } from '@/features/applications/application-list';
import { guardScreen } from '@/features/auth/guard';
import { TabScreen } from '@/features/navigation/tab-screen';
import { ResumeList } from '@/features/resumes/resume-list';
import { createStringsHook } from '@/i18n';
import { SplitView } from '@/ui/split-view';
import { Tabs } from '@/ui/tabs';
import { Heading } from '@/ui/text';
import { useIsDesktop } from '@/ui/theme';
import { CompletenessCard } from './completeness-card';

const useStrings = createStringsHook('seekerDashboard', {
  title: 'Dashboard',
  resumes: 'Resumes',
  applications: 'Applications',
});

export const SeekerDashboardScreen = guardScreen('seeker', function SeekerDashboardScreen() {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const section = !isDesktop && tab === 'applications' ? 'applications' : 'resumes';

  const header = (
    <>
      <CompletenessCard maxSuggestionCount={isDesktop ? undefined : 1} />
      {!isDesktop && (
        <Tabs
          options={(['resumes', 'applications'] as const).map((value) => ({
            value,
            label: t(value),
          }))}
          value={section}
          onChange={(value) => router.setParams({ tab: value })}
        />
      )}
    </>
  );

  return (
    <TabScreen title={t('title')} width="wide">
      <SplitView detail={<ApplicationList header={<Heading>{t('applications')}</Heading>} />}>
        {section === 'resumes' ? (
          <ResumeList header={header} />
        ) : (
          <ApplicationList header={header} />
        )}
      </SplitView>
    </TabScreen>
  );
});
