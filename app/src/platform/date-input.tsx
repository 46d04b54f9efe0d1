import DateTimePicker from '@react-native-community/datetimepicker';
import { formatDate } from '@portal/domain/dates';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PickerButton } from '@/ui/form/picker-button';
import { Stack } from '@/ui/layout';

export interface DateInputProps {
  label: string;
  placeholder: string;
  /** Calendar dates such as "2027-03-01". */
  value: string | null;
  minimum: string;
  hasError: boolean;
  onChange: (value: string | null) => void;
}

export function DateInput({
  label,
  placeholder,
  value,
  minimum,
  hasError,
  onChange,
}: DateInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Stack gap={8}>
      <PickerButton
        label={label}
        placeholder={placeholder}
        value={value && formatDate(value)}
        hasError={hasError}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.select({ ios: 'inline', default: 'default' })}
          timeZoneName="UTC"
          value={new Date(value && value > minimum ? value : minimum)}
          minimumDate={new Date(minimum)}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(date.toISOString().slice(0, 10));
          }}
        />
      )}
    </Stack>
  );
}
