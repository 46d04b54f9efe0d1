import { TYPE_SCALE } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { useControlStyle } from '@/ui/form/control-style';
import type { DateInputProps } from './date-input';

export function DateInput({
  label,
  value,
  minimum,
  hasError,
  onChange,
}: DateInputProps): ReactNode {
  const { paddingHorizontal, ...controlStyle } = useControlStyle(hasError);
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={hasError}
      value={value ?? ''}
      min={minimum}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        ...controlStyle,
        paddingInline: paddingHorizontal,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        font: `${TYPE_SCALE.body.fontSize}px system-ui, sans-serif`,
      }}
    />
  );
}
