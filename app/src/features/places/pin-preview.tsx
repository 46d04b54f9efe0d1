import type { Point } from '@portal/domain/geo';
import { useMemo, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { createStringsHook } from '@/i18n';
import { MapView } from '@/platform/map';
import { DeferredMap } from '@/platform/map-deferred';
import { CenterPin, MapFrame } from './map-frame';

const useStrings = createStringsHook('pinPreview', { map: 'Map of the workplace' });

export const STREET_RADIUS_KM = 0.3;
const LOCALITY_RADIUS_KM = 2.5;

/** A small static map of one pin. */
export function PinPreview({
  pin: { lat, lng },
  isApproximate,
}: {
  pin: Point;
  isApproximate: boolean;
}): ReactNode {
  const t = useStrings();
  const radiusKm = isApproximate ? LOCALITY_RADIUS_KM : STREET_RADIUS_KM;
  const focus = useMemo(() => ({ lat, lng, radiusKm }), [lat, lng, radiusKm]);
  if (!useIsOnline()) return null;
  return (
    <MapFrame height={160}>
      <DeferredMap>
        <MapView label={t('map')} focus={focus} isStatic />
        <CenterPin />
      </DeferredMap>
    </MapFrame>
  );
}
