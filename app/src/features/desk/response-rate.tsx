import { formatResponseRate, type ResponseRate as Rate } from '@portal/domain/response-rate';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const MIN_HIGHLIGHTED_PERCENT = 70;

export function ResponseRate({ responseRate }: { responseRate: Rate | null }): ReactNode {
  if (!responseRate) return null;
  const color = responseRate.answeredPercent >= MIN_HIGHLIGHTED_PERCENT ? 'primary' : 'textMuted';
  return (
    <Row>
      <Icon source={Reply} size={16} color={color} />
      <Text size="small" weight="medium" color={color}>
        {formatResponseRate(responseRate)}
      </Text>
    </Row>
  );
}
