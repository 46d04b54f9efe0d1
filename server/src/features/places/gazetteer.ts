import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PLACE_KINDS, type Place } from '@portal/domain/places';
import { formatLocation } from '@portal/domain/states';
import { DATA_DIRECTORY } from '../../paths';
import { splitPlaceWords } from './place-words';

/** One line of gazetteer.json. docs/places.md describes the fields. */
export interface GazetteerEntry extends Omit<Place, 'label'> {
  city?: string;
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

/** Both members list the more prominent place first. */
export interface Gazetteer {
  names: PlaceName[];
  placesByKey: Map<string, Place[]>;
}

export function readGazetteerEntries(): GazetteerEntry[] {
  const json = readFileSync(join(DATA_DIRECTORY, 'gazetteer.json'), 'utf8');
  return JSON.parse(json) as GazetteerEntry[];
}

function createPlace({ name, kind, state, city, lat, lng, radiusKm }: GazetteerEntry): Place {
  const locality = city && !name.includes(city) ? `${name}, ${city}` : name;
  const isCityNamedAsState = city !== undefined && formatLocation({ city, state }) === city;
  const label =
    kind === 'state' ? name : formatLocation({ city: isCityNamedAsState ? name : locality, state });
  return { name, label, kind, state, lat, lng, radiusKm };
}

/** Most jobs are in Lagos and Abuja, so their places outrank others of the same kind. */
function getProminenceRank({ kind, state }: GazetteerEntry): number {
  return 2 * PLACE_KINDS.values.indexOf(kind) + (state === 'LA' || state === 'FC' ? 0 : 1);
}

export function indexGazetteer(entries: GazetteerEntry[]): Gazetteer {
  const names = entries
    .toSorted((first, second) => getProminenceRank(first) - getProminenceRank(second))
    .flatMap((entry) => {
      const place = createPlace(entry);
      return [entry.name, ...(entry.aliases ?? [])].map((name) => {
        const words = splitPlaceWords(name);
        const [key = '', ...suffixKeys] = words.map((_, index) => words.slice(index).join(''));
        return { place, key, suffixKeys, isAlias: name !== entry.name };
      });
    });
  const placesByKey = new Map<string, Place[]>();
  for (const { key, place } of names)
    placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
  return { names, placesByKey };
}
