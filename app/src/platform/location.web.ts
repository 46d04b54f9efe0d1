import type { Point } from '@portal/domain/geo';

const POSITION_OPTIONS = { maximumAge: 5 * 60_000, timeout: 20_000 };

export async function hasLocationPermission(): Promise<boolean> {
  // Safari before version 16 and Android's WebView have no Permissions API.
  if (!('permissions' in navigator)) return false;
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
}

export function requestPosition(): Promise<Point | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      POSITION_OPTIONS,
    );
  });
}
