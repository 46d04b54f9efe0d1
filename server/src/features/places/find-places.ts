import type { Place } from '@portal/domain/places';
import type { StateCode } from '@portal/domain/states';
import { getEditDistance } from '../search/edit-distance';
import type { Gazetteer, PlaceName } from './gazetteer';
import { findPlacesInText } from './match-address';
import { createPlaceKey } from './place-words';

const MAX_RESULT_COUNT = 10;
const MIN_CORRECTED_KEY_LENGTH = 5;

/** The state itself comes last, because a caller who names it is looking for a place inside it. */
function listNamesInState(gazetteer: Gazetteer, state: StateCode): PlaceName[] {
  const names = gazetteer.names.filter(({ place }) => place.state === state);
  return [
    ...names.filter(({ place }) => place.kind !== 'state'),
    ...names.filter(({ place }) => place.kind === 'state'),
  ];
}

function findByName(names: PlaceName[], key: string): Place[] {
  const prefixMatches = names.filter((name) => name.key.startsWith(key));
  return [
    ...prefixMatches.filter((name) => name.key === key),
    ...prefixMatches.filter((name) => !name.isAlias),
    ...prefixMatches,
    ...names.filter((name) => name.suffixKeys.some((suffixKey) => suffixKey.startsWith(key))),
  ].map((name) => name.place);
}

/** Only names of a similar length and with the same first letter are compared, for speed. */
function findByMisspelledName(names: PlaceName[], key: string): Place[] {
  if (key.length < MIN_CORRECTED_KEY_LENGTH) return [];
  return names
    .filter((name) => name.key[0] === key[0] && Math.abs(name.key.length - key.length) <= 1)
    .filter((name) => getEditDistance(name.key, key) <= 1)
    .map((name) => name.place);
}

/** Reads `text` as the start of a name, failing that as an address, and failing that as a typo. */
export function findPlaces(gazetteer: Gazetteer, text: string, state?: StateCode): Place[] {
  const key = createPlaceKey(text);
  if (key === '' && text !== '') return [];
  const names = state ? listNamesInState(gazetteer, state) : gazetteer.names;

  let places = findByName(names, key);
  if (places.length === 0) places = findPlacesInText(gazetteer, text, state);
  if (places.length === 0) places = findByMisspelledName(names, key);
  return [...new Set(places)].slice(0, MAX_RESULT_COUNT);
}
