import { EVERYONE } from '../support/callers';

export default function createEntries() {
  return {
    'places.find': { allow: EVERYONE, input: { text: 'Ikeja', state: 'LA' } },
    'places.locate': {
      allow: EVERYONE,
      input: { address: '12 Allen Avenue', city: 'Ikeja', state: 'LA' },
    },
    'places.tileUrl': { allow: EVERYONE },
    'places.outlineMap': { allow: EVERYONE },
  };
}
