import type { Point } from '@portal/domain/geo';
import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 5 * 60_000;

/** Returns whether the position can be read without a permission prompt. */
export async function hasLocationPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Asks for permission if needed. Returns null if it is denied or the device has no position. */
export async function requestPosition(): Promise<Point | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    // expo-location rejects when the device's location service is off.
    return null;
  }
}
