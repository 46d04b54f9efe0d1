import { RADII } from '@portal/domain/design-tokens';
import type { Area } from '@portal/domain/geo';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlacePickerSheet } from '@/features/places/place-picker-sheet';
import { createStringsHook } from '@/i18n';
import { requestPosition } from '@/platform/location';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { getNearbyArea } from './use-map-focus';

const useStrings = createStringsHook('mapControls', {
  findPlace: 'Find a place',
  nearMe: 'Show jobs near me',
  noPosition: 'We could not get your location. Search for a place instead.',
});

/** Moves the map to a named place or to the user's position. */
export function MapControls({ onSelect }: { onSelect: (area: Area) => void }): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const positionRequest = useMutation({
    mutationFn: requestPosition,
    onSuccess: (position) => position && onSelect(getNearbyArea(position)),
  });
  return (
    <>
      <Row justify="flex-end" style={styles.row}>
        <Button
          label={t('findPlace')}
          icon={Search}
          variant="secondary"
          onPress={() => {
            positionRequest.reset();
            setIsPickerOpen(true);
          }}
        />
        <View
          style={[
            styles.iconFrame,
            { backgroundColor: colors.surface, borderColor: colors.borderStrong },
          ]}
        >
          <IconButton
            label={t('nearMe')}
            icon={LocateFixed}
            color="primary"
            disabled={positionRequest.isPending}
            onPress={() => positionRequest.mutate()}
          />
        </View>
      </Row>
      {positionRequest.data === null && <Banner tone="warning" message={t('noPosition')} />}
      {isPickerOpen && (
        <PlacePickerSheet
          title={t('findPlace')}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  iconFrame: { borderWidth: 1, borderRadius: RADII.pill },
});
