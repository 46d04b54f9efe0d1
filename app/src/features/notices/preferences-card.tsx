import { CHANNELS, OPTIONAL_CATEGORIES } from '@portal/domain/notices';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { trpc, type Inputs } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { createStringsHook } from '@/i18n';
import { Checkbox } from '@/ui/form/checkbox';
import { Card, Divider, Row, Stack } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { MutedText, Text } from '@/ui/text';
import { enablePush } from './push';

const useStrings = createStringsHook('noticePreferences', {
  title: 'Notifications',
  hint: 'Push goes to the phone app. We always send sign-in codes and fraud warnings.',
});

const COLUMN_WIDTH = 60;

type Preference = Inputs['notices']['setPreference'];

export function PreferencesCard({ isSeeker }: { isSeeker: boolean }): ReactNode {
  const t = useStrings();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const query = useQuery(trpc.notices.muted.queryOptions());
  const categories = OPTIONAL_CATEGORIES.getOptions().filter(
    ({ value }) => isSeeker || value !== 'job_alerts',
  );

  function updateCache({ category, channel, isEnabled }: Preference): void {
    queryClient.setQueryData(trpc.notices.muted.queryKey(), (muted = []) =>
      isEnabled
        ? muted.filter((entry) => entry.category !== category || entry.channel !== channel)
        : [...muted, { category, channel }],
    );
  }
  const setPreference = useMutation(
    trpc.notices.setPreference.mutationOptions({
      scope: { id: 'notice-preferences' },
      onMutate: updateCache,
      onError: (_error, preference) =>
        updateCache({ ...preference, isEnabled: !preference.isEnabled }),
      onSuccess: (_result, { channel, isEnabled }) => {
        if (channel === 'push' && isEnabled) enablePush();
      },
    }),
  );

  return (
    <QueryView query={query}>
      {(muted) => (
        <Card title={t('title')} gap={4}>
          <MutedText>{t('hint')}</MutedText>
          <Row gap={0} justify="flex-end" aria-hidden style={{ marginTop: 8 }}>
            {CHANNELS.getOptions().map(({ value, label }) => (
              <MutedText
                key={value}
                size="caption"
                weight="medium"
                align="center"
                maxFontSizeMultiplier={1.5}
                style={{ width: COLUMN_WIDTH }}
              >
                {label}
              </MutedText>
            ))}
          </Row>
          {categories.map(({ value: category, label }) => (
            <Fragment key={category}>
              <Divider />
              <Row gap={0}>
                <Text fill>{label}</Text>
                {CHANNELS.getOptions().map(({ value: channel, label: channelLabel }) => (
                  <Stack key={channel} align="center" style={{ width: COLUMN_WIDTH }}>
                    <Checkbox
                      label=""
                      aria-label={`${channelLabel}: ${label}`}
                      disabled={!isOnline}
                      isChecked={
                        !muted.some(
                          (entry) => entry.category === category && entry.channel === channel,
                        )
                      }
                      onChange={(isEnabled) =>
                        setPreference.mutate({ category, channel, isEnabled })
                      }
                    />
                  </Stack>
                ))}
              </Row>
            </Fragment>
          ))}
        </Card>
      )}
    </QueryView>
  );
}
