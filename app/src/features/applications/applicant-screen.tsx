import { useLocalSearchParams } from 'expo-router';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Screen } from '@/ui/screen';
import { ApplicantDetail } from './applicant-detail';

const useStrings = createStringsHook('applicantScreen', { title: 'Applicant' });

export const ApplicantScreen = guardScreen('employer', function ApplicantScreen() {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('title')} parentHref="/employer">
      <ApplicantDetail id={id} />
    </Screen>
  );
});
