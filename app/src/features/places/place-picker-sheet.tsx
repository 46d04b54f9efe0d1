import type { Point } from '@portal/domain/geo';
import { PLACE_KINDS, type Place } from '@portal/domain/places';
import type { StateCode } from '@portal/domain/states';
import { cleanLine } from '@portal/domain/text';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { requestPosition } from '@/platform/location';
import { Banner } from '@/ui/banner';
import { SearchInput } from '@/ui/form/search-input';
import { Stack } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { Sheet } from '@/ui/sheet';
import { useDebouncedValue } from '@/ui/use-debounced-value';

const useStrings = createStringsHook('placePicker', {
  search: 'Town, district or LGA',
  nearMe: 'Near me',
  locating: 'Finding where you are…',
  noPosition: 'We could not get your location. Search for a place instead.',
  useText: 'Use “{{text}}”',
  noMatch: 'No place has that name. Try the nearest town or the LGA.',
  unavailable: 'We could not load places. Check your connection.',
});

interface PlacePickerSheetProps {
  title: string;
  /** Limits the suggestions to one state. */
  state?: StateCode | null;
  onSelect: (place: Place) => void;
  /** Offers "Near me". */
  onSelectPosition?: (position: Point) => void;
  /** Offers the typed text, for a place that the gazetteer lacks. */
  onSelectText?: (text: string) => void;
  onClose: () => void;
}

export function PlacePickerSheet({
  title,
  state,
  onSelect,
  onSelectPosition,
  onSelectText,
  onClose,
}: PlacePickerSheetProps): ReactNode {
  const t = useStrings();
  const [typedText, setTypedText] = useState('');
  const text = cleanLine(typedText);
  const query = useQuery(
    trpc.places.find.queryOptions(
      { text: useDebouncedValue(text), state },
      { placeholderData: keepPreviousData, gcTime: 0 },
    ),
  );
  const positionRequest = useMutation({ mutationFn: requestPosition });

  function selectPosition(position: Point | null): void {
    if (!position) return;
    onSelectPosition?.(position);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        <SearchInput autoFocus label={t('search')} value={typedText} onChangeText={setTypedText} />
      }
    >
      {positionRequest.data === null && <Banner tone="warning" message={t('noPosition')} />}
      {(query.isPaused || query.isError) && <Banner tone="warning" message={t('unavailable')} />}
      {query.data?.length === 0 && !onSelectText && <Banner message={t('noMatch')} />}
      <Stack>
        {onSelectPosition && text === '' && (
          <MenuRow
            label={t(positionRequest.isPending ? 'locating' : 'nearMe')}
            icon={LocateFixed}
            color="primary"
            disabled={positionRequest.isPending}
            onPress={() => positionRequest.mutate(undefined, { onSuccess: selectPosition })}
          />
        )}
        {query.data?.map((place) => (
          <MenuRow
            key={`${place.kind}:${place.label}`}
            label={place.label}
            description={PLACE_KINDS.getLabel(place.kind)}
            icon={MapPin}
            onPress={() => {
              onSelect(place);
              onClose();
            }}
          />
        ))}
        {onSelectText && text !== '' && (
          <MenuRow
            label={t('useText', { text })}
            icon={Pencil}
            onPress={() => {
              onSelectText(text);
              onClose();
            }}
          />
        )}
      </Stack>
    </Sheet>
  );
}
