import {
  COLORS,
  DESKTOP_MIN_WIDTH,
  NARROW_MAX_WIDTH,
  type ColorName,
  type Colors,
} from '@portal/domain/design-tokens';
import { useColorScheme, useWindowDimensions } from 'react-native';

export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  success: { foreground: 'primary', background: 'primarySoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= DESKTOP_MIN_WIDTH;
}

/** True when large text or page zoom leaves no width for decoration beside the text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_MAX_WIDTH;
}
