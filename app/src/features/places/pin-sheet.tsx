import {
  getInscribedArea,
  NIGERIA_AREA,
  roundPoint,
  type Area,
  type Point,
} from '@portal/domain/geo';
import type { StateCode } from '@portal/domain/states';
import { skipToken, useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { MapView } from '@/platform/map';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Sheet } from '@/ui/sheet';
import { MutedText } from '@/ui/text';
import { CenterPin, MapFrame } from './map-frame';
import { STREET_RADIUS_KM } from './pin-preview';
import { PlacePickerSheet } from './place-picker-sheet';

const useStrings = createStringsHook('pinSheet', {
  title: 'Place the pin',
  hint: 'Move the map until the pin points at the workplace.',
  map: 'Map under the pin',
  findPlace: 'Go to a nearby place',
  confirm: 'Use this spot',
});

const MAP_HEIGHT_SHARE = 0.45;

interface PinSheetProps {
  /** The area to show first. Without one, the map starts at the main city of `state`. */
  initialArea: Area | null | undefined;
  state: StateCode | null | undefined;
  onConfirm: (pin: Point) => void;
  onClose: () => void;
}

export function PinSheet({ initialArea, state, onConfirm, onClose }: PinSheetProps): ReactNode {
  const t = useStrings();
  const { height } = useWindowDimensions();
  const [focus, setFocus] = useState(initialArea);
  const [visibleArea, setVisibleArea] = useState<Area>();
  const { data: placesInState } = useQuery(
    trpc.places.find.queryOptions(state && !focus ? { text: '', state } : skipToken),
  );

  function confirmPin(): void {
    if (visibleArea) onConfirm(roundPoint(visibleArea));
    onClose();
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('confirm')} disabled={!visibleArea} onPress={confirmPin} />
        </ButtonRow>
      }
    >
      <MutedText>{t('hint')}</MutedText>
      <MapFrame height={Math.round(height * MAP_HEIGHT_SHARE)}>
        <MapView
          label={t('map')}
          focus={focus ?? placesInState?.[0] ?? NIGERIA_AREA}
          onBoundsChange={(bounds) => setVisibleArea(getInscribedArea(bounds))}
          onPress={(point) => visibleArea && setFocus({ ...visibleArea, ...point })}
        />
        <CenterPin />
      </MapFrame>
      <NearbyPlaceButton state={state} onSelect={setFocus} />
    </Sheet>
  );
}

function NearbyPlaceButton({
  state,
  onSelect,
}: Pick<PinSheetProps, 'state'> & { onSelect: (area: Area) => void }): ReactNode {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('findPlace')}
        icon={Search}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlacePickerSheet
          title={t('findPlace')}
          state={state}
          onSelect={onSelect}
          onSelectPosition={(position) => onSelect({ ...position, radiusKm: STREET_RADIUS_KM })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
