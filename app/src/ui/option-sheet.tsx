import type { Option } from '@portal/domain/strings';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Checkbox } from './form/checkbox';
import { SearchInput } from './form/search-input';
import { Icon } from './icon';
import { Stack } from './layout';
import { MenuRow } from './menu-row';
import { Sheet } from './sheet';
import { useUiStrings } from './strings';
import { MutedText } from './text';

const MIN_SEARCHABLE_OPTION_COUNT = 13;

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  values: Value[];
  isMultiple?: boolean;
  isClearable?: boolean;
  onChange: (values: Value[]) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({
  title,
  options,
  values,
  isMultiple,
  isClearable,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const t = useUiStrings();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const canClear = isClearable && values.length > 0;

  function submitValues(newValues: Value[]): void {
    setSearchText('');
    onClose();
    onChange(newValues);
  }

  function selectValue(value: Value): void {
    if (isMultiple)
      onChange(
        values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
      );
    else submitValues([value]);
  }

  function renderOption({ value, label }: Option<Value>): ReactNode {
    const isSelected = values.includes(value);
    if (isMultiple)
      return (
        <Checkbox
          key={value}
          label={label}
          isChecked={isSelected}
          onChange={() => selectValue(value)}
        />
      );
    return (
      <MenuRow
        key={value}
        label={label}
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        onPress={() => selectValue(value)}
      >
        {isSelected && <Icon source={Check} color="primary" />}
      </MenuRow>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        options.length >= MIN_SEARCHABLE_OPTION_COUNT ? (
          <SearchInput label={t('search')} value={searchText} onChangeText={setSearchText} />
        ) : undefined
      }
      footer={
        (isMultiple || canClear) && (
          <ButtonRow>
            {canClear && (
              <Button label={t('clear')} variant="secondary" onPress={() => submitValues([])} />
            )}
            {isMultiple && <Button label={t('done')} onPress={onClose} />}
          </ButtonRow>
        )
      }
    >
      <Stack role={isMultiple ? 'group' : 'radiogroup'} aria-label={title}>
        {matches.map(renderOption)}
      </Stack>
      {matches.length === 0 && <MutedText>{t('noMatches')}</MutedText>}
    </Sheet>
  );
}
