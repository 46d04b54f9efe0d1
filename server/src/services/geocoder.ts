export type Geocoder = object;

export function createGazetteerGeocoder(): Geocoder {
  return {};
}
