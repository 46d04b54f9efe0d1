import { COMPLETENESS_FIELDS, getMissingProfileFields } from '@portal/domain/profiles';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Card, Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('completeness', {
  completeness: 'Profile {{percent}}% complete',
  edit: 'Edit profile',
});

export function CompletenessCard({
  maxSuggestionCount,
}: {
  maxSuggestionCount?: number;
}): ReactNode {
  const t = useStrings();
  const { data: profile } = useQuery(
    trpc.profiles.mine.queryOptions(undefined, { subscribed: useIsFocused() }),
  );
  if (!profile) return null;
  const label = t('completeness', { percent: profile.completeness });
  const missingFields = getMissingProfileFields(profile).slice(0, maxSuggestionCount);
  return (
    <Card gap={8}>
      <Row gap={12}>
        <Avatar name={profile.fullName} shape="circle" />
        <Stack fill>
          <Text weight="bold" numberOfLines={1}>
            {profile.fullName}
          </Text>
          <MutedText>{label}</MutedText>
        </Stack>
        <IconButton label={t('edit')} icon={Pencil} href="/profile" />
      </Row>
      <ProgressBar label={label} percent={profile.completeness} />
      {missingFields.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {missingFields.map((field) => (
            <Chip
              key={field}
              icon={Plus}
              label={COMPLETENESS_FIELDS.getLabel(field)}
              href={
                field === 'defaultResumeId' ? '/dashboard?tab=resumes' : `/profile?field=${field}`
              }
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
