import { RADII } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon';
import { Stack } from './layout';
import { Heading, Text } from './text';
import { useColors } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Stack
      gap={16}
      align="center"
      style={{ alignSelf: 'center', maxWidth: 400, paddingHorizontal: 16, paddingVertical: 32 }}
    >
      <Stack
        padding={16}
        style={{ borderRadius: RADII.pill, backgroundColor: useColors().primarySoft }}
      >
        <Icon source={icon} size={28} color="primary" />
      </Stack>
      <Stack gap={4}>
        <Heading align="center">{title}</Heading>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
