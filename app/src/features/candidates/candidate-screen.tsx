import { useLocalSearchParams } from 'expo-router';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Screen } from '@/ui/screen';
import { LazyCandidateDetail } from './lazy-candidate-detail';

const useStrings = createStringsHook('candidateScreen', { title: 'Candidate' });

export const CandidateScreen = guardScreen('employer', function CandidateScreen() {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('title')} parentHref="/candidates">
      <LazyCandidateDetail id={id} />
    </Screen>
  );
});
