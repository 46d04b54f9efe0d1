import { MIN_TARGET_SIZE } from '@portal/domain/design-tokens';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { VerifiedMark } from '@/features/companies/company-name';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Row, useCardStyle } from '@/ui/layout';
import { MutedText, Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const useStrings = createStringsHook('privacyCompanyRow', {
  hide: 'Hide',
  unhide: 'Unhide',
  hideFrom: 'Hide from {{name}}',
  unhideFrom: 'Unhide from {{name}}',
});

interface CompanyRowProps {
  company: { companyId: string; name: string; logoKey: string | null; isVerified: boolean };
  description: string;
  isHidden: boolean;
}

export function CompanyRow({ company, description, isHidden }: CompanyRowProps): ReactNode {
  const t = useStrings();
  const setHidden = useMutation(trpc.privacy.setHidden.mutationOptions());
  const { companyId, name } = company;
  return (
    <Row gap={12} style={useCardStyle()}>
      <Avatar name={name} logoKey={company.logoKey} />
      <Touchable href={`/companies/${companyId}`} style={{ flex: 1, minHeight: MIN_TARGET_SIZE }}>
        <Row gap={4}>
          <Text weight="bold" numberOfLines={2}>
            {name}
          </Text>
          {company.isVerified && <VerifiedMark />}
        </Row>
        <MutedText>{description}</MutedText>
      </Touchable>
      <Button
        label={t(isHidden ? 'unhide' : 'hide')}
        aria-label={t(isHidden ? 'unhideFrom' : 'hideFrom', { name })}
        variant="quiet"
        requiresNetwork
        isLoading={setHidden.isPending}
        onPress={() => setHidden.mutate({ companyId, isHidden: !isHidden })}
      />
    </Row>
  );
}
