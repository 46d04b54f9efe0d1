import type { Place, StreetAddress } from '@portal/domain/places';
import type { StateCode } from '@portal/domain/states';
import { findPlaces } from '../features/places/find-places';
import { indexGazetteer, listAreaNames, readGazetteerEntries } from '../features/places/gazetteer';
import { locateAddress } from '../features/places/match-address';
import { createPlaceKey } from '../features/places/place-words';

export interface Geocoder {
  /** Returns suggestions for a partial name or an address, best first. Empty text lists cities. */
  findPlaces: (text: string, state?: StateCode) => Place[];
  /** Returns the most exact locality that the address names inside its state, or null. */
  locateAddress: (streetAddress: StreetAddress) => Place | null;
  /** Returns the places that have exactly this name or alias. A state precedes its capital. */
  getPlacesByName: (name: string) => Place[];
  /** Returns the names and aliases of the address's locality and of those that contain it. */
  getAreaNames: (streetAddress: StreetAddress) => string[];
  /** Returns every place but the states. */
  listLocalities: () => Place[];
}

export function createGazetteerGeocoder(): Geocoder {
  const gazetteer = indexGazetteer(readGazetteerEntries());
  return {
    findPlaces: (text, state) => findPlaces(gazetteer, text, state),
    locateAddress: (streetAddress) => locateAddress(gazetteer, streetAddress),
    getPlacesByName: (name) =>
      (gazetteer.placesByKey.get(createPlaceKey(name)) ?? []).toSorted(
        (first, second) => Number(second.kind === 'state') - Number(first.kind === 'state'),
      ),
    getAreaNames: (streetAddress) => {
      const locality = locateAddress(gazetteer, streetAddress);
      return locality ? listAreaNames(gazetteer, locality) : [];
    },
    listLocalities: () =>
      [...gazetteer.entriesByPlace.keys()].filter((place) => place.kind !== 'state'),
  };
}
