import { FILTER_NAMES, type SearchFilter } from '@portal/domain/search';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { PlacePickerSheet } from '@/features/places/place-picker-sheet';
import { ClearablePickerField } from './clearable-picker-field';

export function CityField({ form }: { form: UseFormReturn<SearchFilter> }): ReactNode {
  const [state, city] = useWatch({ control: form.control, name: ['state', 'city'] });
  const label = FILTER_NAMES.getLabel('city');
  return (
    <ClearablePickerField
      label={label}
      value={city}
      onClear={() => form.setValue('city', '')}
      renderPicker={(closePicker) => (
        <PlacePickerSheet
          title={label}
          state={state}
          onSelect={(place) => {
            form.setValue('state', place.state);
            form.setValue('city', place.kind === 'state' ? '' : place.name);
          }}
          onSelectText={(text) => form.setValue('city', text)}
          onClose={closePicker}
        />
      )}
    />
  );
}
