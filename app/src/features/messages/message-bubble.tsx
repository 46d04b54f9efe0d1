import { MIN_TARGET_SIZE, RADII } from '@portal/domain/design-tokens';
import { formatTime, getLagosTime } from '@portal/domain/interviews';
import { getMessageWarning } from '@portal/domain/messages';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { joinDetails, MutedText, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Message } from './use-thread';

const useStrings = createStringsHook('messageBubble', {
  sent: 'Sent',
  read: 'Read',
  report: 'Report this message',
});

interface MessageBubbleProps {
  message: Message;
  onReport: (messageId: string) => void;
}

export const MessageBubble = memo(function MessageBubble({
  message: { id, body, sentAt, readAt, isMine, hasWarning },
  onReport,
}: MessageBubbleProps): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const sideStyle = isMine
    ? { backgroundColor: colors.primarySoft, borderBottomRightRadius: 4 }
    : { backgroundColor: colors.surfaceMuted, borderBottomLeftRadius: 4 };
  return (
    <Stack gap={4}>
      {hasWarning && <Banner tone="warning" message={getMessageWarning()} />}
      <Row gap={0} align="flex-end" justify={isMine ? 'flex-end' : 'flex-start'}>
        <Stack style={[styles.bubble, sideStyle]}>
          <Text selectable>{body}</Text>
          <MutedText size="caption" style={styles.time}>
            {joinDetails([formatTime(getLagosTime(sentAt)), isMine && t(readAt ? 'read' : 'sent')])}
          </MutedText>
        </Stack>
        {!isMine && (
          <Touchable
            aria-label={t('report')}
            onPress={() => onReport(id)}
            style={styles.reportButton}
          >
            <Icon source={Flag} size={16} color={hasWarning ? 'danger' : 'borderStrong'} />
          </Touchable>
        )}
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.card },
  time: { alignSelf: 'flex-end' },
  reportButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
