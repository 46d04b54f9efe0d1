import {
  formatDateWithWeekday,
  formatMonth,
  getLagosDate,
  isCalendarDate,
  MONTHS,
} from '@portal/domain/dates';
import type { Option } from '@portal/domain/strings';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { DateInput } from '@/platform/date-input';
import { usePickerRef } from '@/platform/form-scroll-view';
import { IconButton } from '../button';
import { Row } from '../layout';
import { OptionSheet } from '../option-sheet';
import { useUiStrings } from '../strings';
import { MutedText } from '../text';
import { Field, type FieldProps } from './field';
import { PickerButton } from './picker-button';

const YEAR_OPTION_COUNT = 65;

/** Returns years in descending order, starting `futureYearCount` after this one. */
export function getYearOptions(futureYearCount = 0): Option<number>[] {
  const latestYear = new Date().getFullYear() + futureYearCount;
  return Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => ({
    value: latestYear - index,
    label: String(latestYear - index),
  }));
}

/** Picks today or a later date. It also spells the date out, as a browser may put the month first. */
export function FutureDateField<Values extends FieldValues>({
  control,
  name,
  ...labels
}: FieldProps<Values>): ReactNode {
  const t = useUiStrings();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerRef = usePickerRef(ref);
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Row>
        {/* A failed submission focuses this view, which scrolls the error into sight. */}
        <View ref={pickerRef} collapsable={false} tabIndex={-1} style={{ flex: 1 }}>
          <DateInput
            label={labels.label}
            placeholder={t('choose')}
            value={value ?? null}
            minimum={getLagosDate(new Date())}
            hasError={fieldState.invalid}
            onChange={onChange}
          />
        </View>
        {labels.isOptional && Boolean(value) && (
          <IconButton
            label={t('remove', { label: labels.label })}
            icon={X}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isCalendarDate(value ?? '') && <MutedText>{formatDateWithWeekday(value)}</MutedText>}
    </Field>
  );
}

/** Picks a year, then a month. The value has the form "2027-03". */
export function MonthField<Values extends FieldValues>({
  control,
  name,
  placeholder,
  ...labels
}: FieldProps<Values> & { placeholder?: string }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerRef = usePickerRef(ref);
  const [picker, setPicker] = useState<{ year?: number }>();

  function selectOption([option]: (string | number)[]): void {
    if (option === undefined) onChange(null);
    else if (picker?.year) onChange(`${picker.year}-${String(option).padStart(2, '0')}`);
    else setPicker({ year: Number(option) });
  }

  return (
    <Field {...labels} error={fieldState.error?.message}>
      <PickerButton
        ref={pickerRef}
        label={labels.label}
        value={value && formatMonth(value)}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setPicker({})}
      />
      {picker && (
        <OptionSheet<string | number>
          title={picker.year ? `${labels.label}: ${picker.year}` : labels.label}
          options={picker.year ? MONTHS.getOptions() : getYearOptions()}
          values={value ? [Number(String(value).slice(0, 4))] : []}
          isClearable={labels.isOptional}
          onChange={selectOption}
          onClose={() => setPicker(undefined)}
        />
      )}
    </Field>
  );
}
