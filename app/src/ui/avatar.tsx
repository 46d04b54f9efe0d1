import { RADII } from '@portal/domain/design-tokens';
import { getFilePath } from '@portal/domain/files';
import { getInitials } from '@portal/domain/text';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SERVER_URL } from '@/platform/server';
import { Stack } from './layout';
import { Text } from './text';
import { useColors, useIsNarrow } from './theme';

interface AvatarProps {
  name: string;
  logoKey?: string | null;
  size?: number;
  shape?: 'square' | 'circle';
}

/** The initials stay visible until a logo has loaded over them. */
export function Avatar({ name, logoKey, size = 44, shape = 'square' }: AvatarProps): ReactNode {
  const colors = useColors();
  if (useIsNarrow()) return null;
  const borderRadius = shape === 'circle' ? RADII.pill : RADII.control;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius,
        overflow: 'hidden',
        backgroundColor: colors.primarySoft,
      }}
    >
      <Text
        size={size > 48 ? 'heading' : 'body'}
        weight="bold"
        color="primary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
      {logoKey ? (
        <Image
          alt=""
          source={{ uri: SERVER_URL + getFilePath('logo', logoKey) }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Stack>
  );
}
