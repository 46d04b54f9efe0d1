import { formatPhoneNumber } from '@portal/domain/phone-format';
import type { ProfileInput } from '@portal/domain/profiles';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { ProfileForm } from './profile-form';

const useStrings = createStringsHook('profileScreen', {
  title: 'My profile',
  saved: 'Profile saved',
});

export const ProfileScreen = guardScreen('seeker', function ProfileScreen() {
  const t = useStrings();
  const { field } = useLocalSearchParams<{ field?: keyof ProfileInput }>();
  const query = useQuery(trpc.profiles.mine.queryOptions());

  function closeScreen(): void {
    showToast(t('saved'));
    goBack('/dashboard');
  }

  return (
    <Screen title={t('title')} parentHref="/dashboard">
      <QueryView query={query}>
        {(profile) => (
          <ProfileForm
            key={JSON.stringify(profile)}
            profile={{ ...profile, phone: profile.phone && formatPhoneNumber(profile.phone) }}
            focusedField={field}
            onSaved={closeScreen}
          />
        )}
      </QueryView>
    </Screen>
  );
});
