import type { ReactNode } from 'react';
import { Button } from './button';
import { ButtonRow } from './button-row';

interface FilterSheetFooterProps {
  clearLabel: string;
  submitLabel: string;
  onClear: () => void;
  onSubmit: () => void;
}

export function FilterSheetFooter({
  clearLabel,
  submitLabel,
  onClear,
  onSubmit,
}: FilterSheetFooterProps): ReactNode {
  return (
    <ButtonRow>
      <Button label={clearLabel} variant="secondary" onPress={onClear} />
      <Button label={submitLabel} onPress={onSubmit} />
    </ButtonRow>
  );
}
