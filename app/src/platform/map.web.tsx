import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import type { MapViewProps } from './map';

// A chunk that fails to load leaves the map blank instead of failing the screen around it.
const LeafletMap = lazy(() =>
  import('./map-leaflet/leaflet-map').catch(() => ({ default: () => null })),
);

export function MapView(props: MapViewProps): ReactNode {
  const { data: tileUrl } = useQuery(trpc.places.tileUrl.queryOptions());
  return (
    <Suspense>
      <LeafletMap {...props} tileUrl={tileUrl} />
    </Suspense>
  );
}
