import type { ReactNode } from 'react';
import { useAccountQuery } from '@/features/auth/session';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { MutedText, Text } from '@/ui/text';
import { useNavigationStrings } from './destinations';

export function AccountSummary(): ReactNode {
  const t = useNavigationStrings();
  const { data: account } = useAccountQuery();
  if (account === undefined) return null;
  if (account === null) {
    return (
      <Stack gap={8}>
        <Button label={t('signIn')} href="/sign-in" />
        <Button label={t('postJob')} variant="secondary" href="/employer/jobs/new" />
      </Stack>
    );
  }
  return (
    <Row gap={12}>
      <Avatar name={account.name || account.email} shape="circle" size={40} />
      <Stack fill>
        {account.name !== '' && (
          <Text size="small" weight="bold" numberOfLines={1}>
            {account.name}
          </Text>
        )}
        <MutedText size="caption" numberOfLines={1}>
          {account.email}
        </MutedText>
      </Stack>
    </Row>
  );
}
