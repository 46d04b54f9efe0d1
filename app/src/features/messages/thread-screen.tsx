import { useLocalSearchParams } from 'expo-router';
import { lazy, Suspense } from 'react';
import { guardScreen } from '@/features/auth/guard';

// Several routes show a thread, so a static import would put it in the app's first load.
const ThreadPage = lazy(async () => ({ default: (await import('./thread-layouts')).ThreadPage }));

export const ThreadScreen = guardScreen('user', function ThreadScreen() {
  const { id, applicationId, seekerId } = useLocalSearchParams<{
    id?: string;
    applicationId?: string;
    seekerId?: string;
  }>();
  return (
    <Suspense>
      <ThreadPage threadKey={id ? { conversationId: id } : { applicationId, seekerId }} />
    </Suspense>
  );
});
