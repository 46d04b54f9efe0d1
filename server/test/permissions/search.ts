import { EVERYONE } from '../support/callers';
import { FULL_FILTER } from '../support/search';

export default function createEntries() {
  const bounds = { south: 4, west: 2, north: 14, east: 15 };
  return {
    'search.jobs': { allow: EVERYONE, input: { ...FULL_FILTER, sort: 'relevance' } },
    'search.suggest': { allow: EVERYONE, input: { keyword: 'acc' } },
    'search.map': { allow: EVERYONE, input: { ...FULL_FILTER, ...bounds } },
    'search.atPoint': { allow: EVERYONE, input: { ...FULL_FILTER, lat: 6.6, lng: 3.35 } },
  };
}
