export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A circle around a point. */
export interface Area extends Point {
  radiusKm: number;
}

export const NIGERIA_AREA: Area = { lat: 9.1, lng: 8.7, radiusKm: 760 };

const KM_PER_DEGREE = 111.2;

function getKmPerDegreeOfLongitude(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Uses the equirectangular approximation, which is accurate to 0.1% within Nigeria. */
export function getDistanceKm(from: Point, to: Point): number {
  return Math.hypot(
    (to.lat - from.lat) * KM_PER_DEGREE,
    (to.lng - from.lng) * getKmPerDegreeOfLongitude((from.lat + to.lat) / 2),
  );
}

export function isInsideArea(point: Point, area: Area): boolean {
  return getDistanceKm(point, area) <= area.radiusKm;
}

export function isSamePoint(first: Point | null, second: Point | null): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

/** Returns the smallest bounds that contain the circle of `radiusKm` around `center`. */
export function getBoundsAround(center: Point, radiusKm: number): Bounds {
  const latOffset = radiusKm / KM_PER_DEGREE;
  const lngOffset = radiusKm / getKmPerDegreeOfLongitude(center.lat);
  return {
    south: center.lat - latOffset,
    west: center.lng - lngOffset,
    north: center.lat + latOffset,
    east: center.lng + lngOffset,
  };
}

/** Returns the largest circle that fits at the centre of `bounds`. */
export function getInscribedArea({ south, west, north, east }: Bounds): Area {
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const radiusKm = Math.min(
    getDistanceKm(center, { ...center, lat: north }),
    getDistanceKm(center, { ...center, lng: east }),
  );
  return { ...center, radiusKm };
}

/** Rounds to five decimal places, which is about a metre. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

/** Returns the coordinates of `source` as a point, or null unless both are set. */
export function getPoint(source: { lat?: number | null; lng?: number | null }): Point | null {
  const { lat, lng } = source;
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
