import { getDistanceKm } from '@portal/domain/geo';
import type { Place, StreetAddress } from '@portal/domain/places';
import type { StateCode } from '@portal/domain/states';
import { getLocality, type Gazetteer } from './gazetteer';
import { createPlaceKey, splitPlaceWords } from './place-words';

const STREET_TYPE =
  /^(road|rd|street|str?|way|express|expressway|expy|highway|avenue|ave|crescent|cres|close|drive|lane|boulevard|bye?pass|bridge)$/;
const PART_SEPARATOR = /[,;()]|\b(?:off|along|opposite|opp|near|behind|beside|before|after)\b/i;
const MAX_STREET_NAME_WORD_COUNT = 3;
const MAX_PLACE_NAME_WORD_COUNT = 5;
const MAX_DISTRICT_DISTANCE_KM = 25;

/** Replaces a word that cannot be part of a place name. No key contains it. */
const MASK = '#';

/** The places that one name in a text can mean. */
type Mention = Place[];

/** Masks each street's name and leading house number, so that "Aba Road" does not mention Aba. */
function maskStreetNames(words: string[]): string[] {
  const maskedWords = [...words];
  for (const [typeIndex, word] of words.entries()) {
    if (!STREET_TYPE.test(word)) continue;
    const numberIndex = words.slice(0, typeIndex).findLastIndex((word) => /\d/.test(word));
    const startIndex =
      numberIndex === 0 ? 0 : Math.max(numberIndex + 1, typeIndex - MAX_STREET_NAME_WORD_COUNT);
    maskedWords.fill(MASK, startIndex, typeIndex + 1);
  }
  return maskedWords;
}

/** Returns the words of `text`. A part that is a whole place name, such as Ring Road, is not masked. */
function splitAddressWords(gazetteer: Gazetteer, text: string): string[] {
  return text.split(PART_SEPARATOR).flatMap((part) => {
    const key = createPlaceKey(part);
    return gazetteer.placesByKey.has(key) ? [key] : maskStreetNames(splitPlaceWords(part));
  });
}

/** Scans `text` from the left, taking the longest place name at each word. */
function findMentions(gazetteer: Gazetteer, text: string, state?: StateCode): Mention[] {
  const words = splitAddressWords(gazetteer, text);
  const mentions: Mention[] = [];
  for (let index = 0; index < words.length; index++) {
    for (let wordCount = MAX_PLACE_NAME_WORD_COUNT; wordCount > 0; wordCount--) {
      const key = words.slice(index, index + wordCount).join('');
      const places = gazetteer.placesByKey
        .get(key)
        ?.filter((place) => !state || place.state === state);
      if (!places?.length) continue;
      mentions.push(places);
      index += wordCount - 1;
      break;
    }
  }
  return mentions;
}

function isStateName(mention: Mention): boolean {
  return mention.some((place) => place.kind === 'state');
}

/** District names repeat between towns: "Tudun Wada, Kafanchan" is not the one in Kaduna. */
function isDistrictOfOtherTown(place: Place, mentionedPlaces: Place[]): boolean {
  const towns = mentionedPlaces.filter(({ kind }) => kind !== 'district');
  return (
    place.kind === 'district' &&
    towns.length > 0 &&
    towns.every((town) => getDistanceKm(town, place) > town.radiusKm + MAX_DISTRICT_DISTANCE_KM)
  );
}

/**
 * Returns the localities that `mentions` name in one state, the most exact first. The state's own
 * name comes last, because "Ibadan, Oyo" does not mean the town of Oyo.
 */
function rankLocalities(mentions: Mention[]): Place[] {
  const places = mentions.filter((mention) => !isStateName(mention)).flat();
  const capitals = mentions
    .filter(isStateName)
    .flat()
    .filter(({ kind }) => kind === 'city');
  return places
    .filter((place) => !isDistrictOfOtherTown(place, places))
    .sort((first, second) => first.radiusKm - second.radiusKm)
    .concat(capitals);
}

export function locateAddress(
  gazetteer: Gazetteer,
  { address, city, state }: StreetAddress,
): Place | null {
  const mentions = [address, city].flatMap((text) => findMentions(gazetteer, text, state));
  return rankLocalities(mentions)[0] ?? getLocality(gazetteer, city, state) ?? null;
}

/**
 * Returns the places that free text names, in `state` or else in the states that fit the most
 * names. An address ends with its largest place, so the state of a later name comes first.
 */
export function findPlacesInText(gazetteer: Gazetteer, text: string, state?: StateCode): Place[] {
  const mentions = findMentions(gazetteer, text, state);
  const states = new Set(
    mentions.toReversed().flatMap((mention) => mention.map((place) => place.state)),
  );
  const mentionsByState = [...states].map((state) =>
    mentions
      .map((mention) => mention.filter((place) => place.state === state))
      .filter((mention) => mention.length > 0),
  );
  const maxMentionCount = Math.max(...mentionsByState.map((mentions) => mentions.length));
  return mentionsByState
    .filter((mentions) => mentions.length === maxMentionCount)
    .flatMap((mentions) => [
      ...rankLocalities(mentions),
      ...mentions.flat().filter(({ kind }) => kind === 'state'),
    ]);
}
