import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { Chip } from '@/ui/chip';

const useStrings = createStringsHook('forYouChip', { label: 'For you' });

export function ForYouChip(): ReactNode {
  const t = useStrings();
  if (useAccount()?.role !== 'seeker') return null;
  return <Chip label={t('label')} icon={Sparkles} href="/for-you" />;
}
