import { TYPE_SCALE, type ColorName } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';

const WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;

interface TextProps extends NativeTextProps {
  size?: keyof typeof TYPE_SCALE;
  weight?: keyof typeof WEIGHTS;
  color?: ColorName;
  align?: 'center';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        TYPE_SCALE[size],
        { fontWeight: WEIGHTS[weight], color: colors[color], textAlign: align },
        fill ? { flex: 1 } : { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        style,
      ]}
    />
  );
}

export function MutedText(props: TextProps): ReactNode {
  return <Text size="small" color="textMuted" {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={level}
      size={level === 3 ? 'body' : 'heading'}
      weight="bold"
      {...props}
    />
  );
}

/** Joins the parts that are present with middle dots. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
