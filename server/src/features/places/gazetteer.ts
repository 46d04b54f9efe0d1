import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isInsideArea } from '@portal/domain/geo';
import { PLACE_KINDS, type Place } from '@portal/domain/places';
import { formatLocation, STATES, type StateCode } from '@portal/domain/states';
import { DATA_DIRECTORY } from '../../paths';
import { createPlaceKey, splitPlaceWords } from './place-words';

/** One line of gazetteer.json. docs/places.md describes the fields. */
export interface GazetteerEntry extends Omit<Place, 'label'> {
  parent?: string;
  lga?: string;
  aliases?: string[];
  source: 'geonames' | 'model-approximate';
}

/** A name or an alias of a place. */
export interface PlaceName {
  place: Place;
  key: string;
  /** The key from each later word onwards: "island" for Victoria Island. */
  suffixKeys: string[];
  isAlias: boolean;
}

/** Every member lists the more prominent place first. */
export interface Gazetteer {
  names: PlaceName[];
  cities: Place[];
  placesByKey: Map<string, Place[]>;
  entriesByPlace: Map<Place, GazetteerEntry>;
}

export function readGazetteerEntries(): GazetteerEntry[] {
  const json = readFileSync(join(DATA_DIRECTORY, 'gazetteer.json'), 'utf8');
  return JSON.parse(json) as GazetteerEntry[];
}

function formatLabel({ name, kind, state, parent }: GazetteerEntry): string {
  if (kind === 'state') return name;
  const isParentShown = parent && !name.includes(parent) && parent !== STATES.getLabel(state);
  return formatLocation({ city: isParentShown ? `${name}, ${parent}` : name, state });
}

function createPlace(entry: GazetteerEntry): Place {
  const { name, kind, state, lat, lng, radiusKm } = entry;
  return { name, label: formatLabel(entry), kind, state, lat, lng, radiusKm };
}

function createPlaceName(place: Place, name: string): PlaceName {
  const words = splitPlaceWords(name);
  const [key = '', ...suffixKeys] = words.map((_, index) => words.slice(index).join(''));
  return { place, key, suffixKeys, isAlias: name !== place.name };
}

/** Most jobs are in Lagos and Abuja, so their places outrank others of the same kind. */
function getProminenceRank({ kind, state }: GazetteerEntry): number {
  return 2 * PLACE_KINDS.values.indexOf(kind) + (state === 'LA' || state === 'FC' ? 0 : 1);
}

/**
 * Orders `names` for suggestions: cities and states, then the better-known localities. A locality
 * scores a point for each entry that has it as `parent`, and one for being an LGA of Lagos.
 */
function sortSuggestions(names: PlaceName[], entries: GazetteerEntry[]): PlaceName[] {
  const childCounts = new Map<string, number>();
  for (const { state, parent } of entries) {
    const key = `${state}:${parent}`;
    if (parent) childCounts.set(key, (childCounts.get(key) ?? 0) + 1);
  }
  function getScore({ name, kind, state }: Place): number {
    if (kind === 'city' || kind === 'state') return Number.MAX_SAFE_INTEGER;
    return (childCounts.get(`${state}:${name}`) ?? 0) + (kind === 'lga' && state === 'LA' ? 1 : 0);
  }
  return names.toSorted((first, second) => getScore(second.place) - getScore(first.place));
}

export function indexGazetteer(entries: GazetteerEntry[]): Gazetteer {
  const entriesByPlace = new Map(
    entries
      .toSorted((first, second) => getProminenceRank(first) - getProminenceRank(second))
      .map((entry) => [createPlace(entry), entry]),
  );
  const names = [...entriesByPlace].flatMap(([place, { aliases = [] }]) =>
    [place.name, ...aliases].map((name) => createPlaceName(place, name)),
  );
  const placesByKey = new Map<string, Place[]>();
  for (const { key, place } of names)
    placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
  const cities = [...entriesByPlace.keys()].filter((place) => place.kind === 'city');
  return { names: sortSuggestions(names, entries), cities, placesByKey, entriesByPlace };
}

/** Returns the place inside `state` that has exactly this name or alias. */
export function getLocality(
  gazetteer: Gazetteer,
  name: string,
  state: StateCode,
): Place | undefined {
  return gazetteer.placesByKey
    .get(createPlaceKey(name))
    ?.find((place) => place.state === state && place.kind !== 'state');
}

/** Returns the names and aliases of `place`, its parents, its LGA and the city that covers it. */
export function listAreaNames(gazetteer: Gazetteer, place: Place): string[] {
  const { aliases = [], parent, lga } = gazetteer.entriesByPlace.get(place) ?? {};
  if (place.kind === 'city') return [place.name, ...aliases];
  const containers = [
    ...[parent, lga].map((name) => name && getLocality(gazetteer, name, place.state)),
    gazetteer.cities.find((city) => city.state === place.state && isInsideArea(place, city)),
  ];
  const containerNames = containers.flatMap((container) =>
    container ? listAreaNames(gazetteer, container) : [],
  );
  return [...new Set([place.name, ...aliases, ...containerNames])];
}
