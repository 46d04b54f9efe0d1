import { Platform } from 'react-native';

/** Returns a link that opens the device's maps app. `destination` is "lat,lng" or an address. */
export function buildDirectionsUrl(destination: string): string {
  const prefix = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    default: 'https://www.google.com/maps/dir/?api=1&destination=',
  });
  return prefix + encodeURIComponent(destination);
}
