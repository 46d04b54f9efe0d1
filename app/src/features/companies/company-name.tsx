import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStringsHook } from '@/i18n';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const useStrings = createStringsHook('companyName', { verified: 'Verified employer' });

export function VerifiedMark(): ReactNode {
  const t = useStrings();
  return (
    <View accessible role="img" aria-label={t('verified')}>
      <Icon source={BadgeCheck} size={16} color="primary" />
    </View>
  );
}

export function CompanyName({
  name,
  isVerified,
}: {
  name: string;
  isVerified: boolean;
}): ReactNode {
  return (
    <Row gap={4}>
      <Text size="small" numberOfLines={1}>
        {name}
      </Text>
      {isVerified && <VerifiedMark />}
    </Row>
  );
}
