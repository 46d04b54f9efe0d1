import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/form/field';
import { PickerButton } from '@/ui/form/picker-button';
import { Row, Stack } from '@/ui/layout';

const useStrings = createStringsHook('clearablePickerField', {
  placeholder: 'Anywhere',
  clear: 'Clear “{{label}}”',
});

interface ClearablePickerFieldProps {
  label: string;
  value: string | undefined;
  onClear: () => void;
  renderPicker: (closePicker: () => void) => ReactNode;
}

export function ClearablePickerField({
  label,
  value,
  onClear,
  renderPicker,
}: ClearablePickerFieldProps): ReactNode {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label}>
      <Row>
        <Stack fill>
          <PickerButton
            label={label}
            value={value}
            placeholder={t('placeholder')}
            onPress={() => setIsOpen(true)}
          />
        </Stack>
        {value ? <IconButton label={t('clear', { label })} icon={X} onPress={onClear} /> : null}
      </Row>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}
