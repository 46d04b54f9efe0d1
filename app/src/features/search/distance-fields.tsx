import type { Point } from '@portal/domain/geo';
import {
  DEFAULT_RADIUS_KM,
  FILTER_NAMES,
  getClearingChanges,
  type SearchFilter,
} from '@portal/domain/search';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { PlacePickerSheet } from '@/features/places/place-picker-sheet';
import { createStringsHook } from '@/i18n';
import { ChoiceField } from '@/ui/form/choice-field';
import { ClearablePickerField } from './clearable-picker-field';

const RADII_KM = [2, 5, 10, 25, 50, 100];

const useStrings = createStringsHook('distanceFields', {
  title: 'Jobs near',
  ownPosition: 'Where you are',
  radius: '{{radiusKm}} km',
});

export function CenterPickerSheet({
  onChange,
  onClose,
}: {
  onChange: (changes: SearchFilter) => void;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();

  function selectCenter({ lat, lng }: Point, nearLabel?: string, placeRadiusKm = 0): void {
    const minRadiusKm = Math.max(placeRadiusKm, DEFAULT_RADIUS_KM);
    const radiusKm = RADII_KM.find((radius) => radius >= minRadiusKm) ?? Math.max(...RADII_KM);
    onChange({ nearLat: lat, nearLng: lng, nearLabel, radiusKm });
  }

  return (
    <PlacePickerSheet
      title={t('title')}
      onSelect={(place) => selectCenter(place, place.name, place.radiusKm)}
      // The center goes into a URL that may be shared, so it is rounded to about a kilometre.
      onSelectPosition={({ lat, lng }) =>
        selectCenter({ lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) })
      }
      onClose={onClose}
    />
  );
}

/** The center and the radius of "within N km". */
export function DistanceFields({ form }: { form: UseFormReturn<SearchFilter> }): ReactNode {
  const t = useStrings();
  const [nearLat, nearLabel] = useWatch({ control: form.control, name: ['nearLat', 'nearLabel'] });
  const hasCenter = nearLat !== undefined;
  const applyChanges = (changes: SearchFilter): void =>
    form.reset({ ...form.getValues(), ...changes });
  return (
    <>
      <ClearablePickerField
        label={t('title')}
        value={hasCenter ? nearLabel || t('ownPosition') : undefined}
        onClear={() => applyChanges(getClearingChanges(['near']))}
        renderPicker={(closePicker) => (
          <CenterPickerSheet onChange={applyChanges} onClose={closePicker} />
        )}
      />
      {hasCenter && (
        <ChoiceField
          control={form.control}
          name="radiusKm"
          label={FILTER_NAMES.getLabel('near')}
          options={RADII_KM.map((value) => ({ value, label: t('radius', { radiusKm: value }) }))}
        />
      )}
    </>
  );
}
