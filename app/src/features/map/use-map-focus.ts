import { isInsideArea, NIGERIA_AREA, type Area, type Point } from '@portal/domain/geo';
import { DEFAULT_RADIUS_KM, type SearchFilter } from '@portal/domain/search';
import { STATES } from '@portal/domain/states';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { trpc } from '@/api/client';
import { hasLocationPermission, requestPosition } from '@/platform/location';

const LAGOS_AREA: Area = { lat: 6.5244, lng: 3.3792, radiusKm: 12 };
const NEARBY_RADIUS_KM = 5;

export function getNearbyArea(position: Point): Area {
  return { ...position, radiusKm: NEARBY_RADIUS_KM };
}

/** Returns the area that `filter` limits the jobs to, if it has one. */
function useFilterArea(filter: SearchFilter): Area | undefined {
  const { nearLat: lat, nearLng: lng, radiusKm = DEFAULT_RADIUS_KM, city, state } = filter;
  const text = city ?? (state && STATES.getLabel(state));
  const { data: places } = useQuery(
    trpc.places.find.queryOptions(text ? { text, state } : skipToken),
  );
  const place = city ? places?.[0] : places?.find(({ kind }) => kind === 'state');
  return useMemo(
    () => (lat !== undefined && lng !== undefined ? { lat, lng, radiusKm } : place),
    [lat, lng, radiusKm, place],
  );
}

/** Returns the area around a user in Nigeria who has already granted permission. It never prompts. */
function useUserArea(): Area | undefined {
  const [area, setArea] = useState<Area>();
  useEffect(() => {
    void hasLocationPermission().then(async (isGranted) => {
      const position = isGranted && (await requestPosition());
      if (position && isInsideArea(position, NIGERIA_AREA)) setArea(getNearbyArea(position));
    });
  }, []);
  return area;
}

/** Returns the area to move the map to, and a setter that holds until the filter's place changes. */
export function useMapFocus(
  filter: SearchFilter,
  initialArea: Area | undefined,
): [Area, (area: Area) => void] {
  const filterArea = useFilterArea(filter);
  const userArea = useUserArea();
  const placeKey = [
    filter.state,
    filter.city,
    filter.nearLat,
    filter.nearLng,
    filter.radiusKm,
  ].join();
  const [choice, setChoice] = useState({ area: initialArea, placeKey });
  const chosenArea = choice.placeKey === placeKey ? choice.area : undefined;
  return [
    chosenArea ?? filterArea ?? userArea ?? LAGOS_AREA,
    (area) => setChoice({ area, placeKey }),
  ];
}
