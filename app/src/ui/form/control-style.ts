import { RADII } from '@portal/domain/design-tokens';
import { useColors } from '../theme';

type ControlStyle = Record<
  'minHeight' | 'paddingHorizontal' | 'borderWidth' | 'borderRadius',
  number
> &
  Record<'borderColor' | 'backgroundColor' | 'color', string>;

/** The box that text inputs and pickers share. */
export function useControlStyle(hasError: boolean): ControlStyle {
  const colors = useColors();
  return {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: hasError ? colors.danger : colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
  };
}
