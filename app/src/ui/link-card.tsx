import { MIN_TARGET_SIZE } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, useCardStyle } from './layout';
import { Touchable, type TouchableProps } from './touchable';

interface LinkCardProps extends TouchableProps {
  avatar?: ReactNode;
  /** An icon button in the top corner. It is the link's sibling, because controls may not nest. */
  action?: ReactNode;
  /** Full-width content under the heading. */
  footer?: ReactNode;
  isSelected?: boolean;
  children: ReactNode;
}

/** A list item that opens something. */
export function LinkCard({
  avatar,
  action,
  footer,
  isSelected,
  style,
  children,
  ...props
}: LinkCardProps): ReactNode {
  return (
    <View>
      <Touchable {...props} style={[useCardStyle(isSelected), styles.card, style]}>
        <Row gap={12} align="flex-start" style={action ? styles.besideAction : undefined}>
          {avatar}
          <Stack fill>{children}</Stack>
        </Row>
        {footer}
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  besideAction: { paddingRight: MIN_TARGET_SIZE - 12 },
  action: { position: 'absolute', top: 6, right: 4 },
});
