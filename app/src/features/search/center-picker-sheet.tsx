import type { Point } from '@portal/domain/geo';
import { DEFAULT_RADIUS_KM, type SearchFilter } from '@portal/domain/search';
import type { ReactNode } from 'react';
import { PlacePickerSheet } from '@/features/places/place-picker-sheet';
import { createStringsHook } from '@/i18n';

export const RADII_KM = [2, 5, 10, 25, 50, 100];

const useStrings = createStringsHook('centerPicker', { title: 'Jobs near' });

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
