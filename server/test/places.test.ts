import { STATES } from '@portal/domain/states';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readGazetteerEntries } from '../src/features/places/gazetteer';
import { isInsideNigeria } from '../src/features/places/outlines';
import { createGazetteerGeocoder } from '../src/services/geocoder';

const geocoder = createGazetteerGeocoder();
const entries = readGazetteerEntries();
const localities = entries.filter(({ kind }) => kind !== 'state');

const countEntries = (kind) => entries.filter((entry) => entry.kind === kind).length;
const findLabels = (text, state?) => geocoder.findPlaces(text, state).map(({ label }) => label);

describe('the gazetteer', () => {
  test('has every state', () => {
    const stateCodes = entries.filter(({ kind }) => kind === 'state').map(({ state }) => state);
    expect(stateCodes.sort()).toEqual(STATES.values.toSorted());
  });

  test('has 774 LGAs', () => {
    expect(countEntries('lga')).toBe(774);
  });

  test('has at least 200 districts', () => {
    expect(countEntries('district')).toBeGreaterThanOrEqual(200);
  });

  test('has no duplicate entry', () => {
    const keys = entries.map(({ state, kind, name }) => `${state}:${kind}:${name}`);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test('has no point outside Nigeria', () => {
    expect(entries.filter((entry) => !isInsideNigeria(entry))).toEqual([]);
  });

  test('refers only to parents and LGAs that it has', () => {
    const unknownNames = entries.flatMap(({ parent, lga, state }) =>
      [parent, lga].filter(
        (name) => name && !geocoder.getPlacesByName(name).some((place) => place.state === state),
      ),
    );
    expect(unknownNames).toEqual([]);
  });
});

describe('findPlaces', () => {
  test('ranks every locality first for its own name in its state', () => {
    const misses = localities.filter(
      ({ name, state }) => geocoder.findPlaces(name, state)[0]?.name !== name,
    );
    expect(misses).toEqual([]);
  });

  test.each([
    ['IKEJA', 'Ikeja, Lagos'],
    ['port-harcourt', 'Port Harcourt, Rivers'],
    ['Portharcourt', 'Port Harcourt, Rivers'],
    ['Ọ̀yọ́', 'Oyo State'],
    ['Ɗanbatta', 'Dambatta, Kano'],
    ['Ƙaura Namoda', 'Kaura Namoda, Zamfara'],
    ['Jama’are', "Jama'are, Bauchi"],
    ['Shagamu', 'Sagamu, Ogun'],
    ['V.I.', 'Victoria Island, Lagos'],
    ['PH', 'Port Harcourt, Rivers'],
    ['Abuja', 'Abuja'],
    ['FCT', 'Federal Capital Territory'],
    ['Wuse II', 'Wuse 2, Abuja'],
    ['bodi', 'Bodija, Ibadan, Oyo'],
    ['harcourt', 'Port Harcourt, Rivers'],
    ['Maidugri', 'Maiduguri, Borno'],
    ['Surulere', 'Surulere, Lagos'],
    ['Surulere, Oyo', 'Surulere, Oyo'],
    ['Obi, Nasarawa', 'Obi, Nasarawa'],
    ['Nasarawa, Kano', 'Nasarawa, Kano'],
    ['Ring Road, Benin City', 'Benin City, Edo'],
    ['Edo State, Nigeria', 'Edo State'],
    ['14B Admiralty Way, Lekki Phase 1', 'Lekki Phase 1, Lagos'],
    ['Plot 7, Aminu Kano Crescent, Wuse II', 'Wuse 2, Abuja'],
    ['Km 3 Aba Road, PH', 'Port Harcourt, Rivers'],
  ])('reads "%s" as %s', (text, expectedLabel) => {
    expect(findLabels(text)[0]).toBe(expectedLabel);
  });

  test.each(['Surulere', 'Bassa', 'Ifelodun', 'Irepodun', 'Nasarawa', 'Obi'])(
    'offers both LGAs named %s',
    (name) => {
      const places = geocoder.findPlaces(name);
      expect(places.filter((place) => place.kind === 'lga' && place.name === name)).toHaveLength(2);
    },
  );

  test.each([
    ['ik', ['Ikeja', 'Ikorodu', 'Ikoyi']],
    ['lek', ['Lekki']],
    ['ap', ['Apapa']],
    ['ib', ['Ibadan']],
  ])('suggests the best-known places first for "%s"', (text, expectedNames) => {
    const names = geocoder.findPlaces(text).map(({ name }) => name);
    expect(names.slice(0, expectedNames.length)).toEqual(expectedNames);
  });

  test('lists the main city first for empty text', () => {
    expect(findLabels('', 'RI')[0]).toBe('Port Harcourt, Rivers');
  });

  test.each(['Xyzzyville', 'Aba Road', '%%%', 'constructor'])('finds nothing for "%s"', (text) => {
    expect(findLabels(text)).toEqual([]);
  });
});

describe('locateAddress', () => {
  test.each([
    ['14B Admiralty Way, Lekki Phase 1', 'Lagos', 'LA', 'Lekki Phase 1'],
    ['Lekki Phase 1 Admiralty Way', 'Lagos', 'LA', 'Lekki Phase 1'],
    ['5 Adeola Odeku St V/I', 'Lagos', 'LA', 'Victoria Island'],
    ['10 Isaac John Street, GRA, Ikeja', 'Lagos', 'LA', 'Ikeja GRA'],
    ['Alausa off Obafemi Awolowo Way', 'Ikeja', 'LA', 'Alausa'],
    ['225 Ikorodu Road', 'Lagos', 'LA', 'Lagos'],
    ['90 Agege Motor Road', 'Mushin', 'LA', 'Mushin'],
    ['Km 20 Lekki-Epe Expressway', 'Ajah', 'LA', 'Ajah'],
    ['Km 20 Oshodi - Apapa Expressway', 'Lagos', 'LA', 'Lagos'],
    ['Plot 7, Aminu Kano Crescent, Wuse II', 'Abuja', 'FC', 'Wuse 2'],
    ['Gimbiya Street, Area 11, Garki', 'Abuja', 'FC', 'Garki Area 11'],
    ['Km 3 Aba Road, PH', '', 'RI', 'Port Harcourt'],
    ['4 Oyo Road, Ibadan, Oyo', '', 'OY', 'Ibadan'],
    ['4 Ibadan Road', 'Oyo', 'OY', 'Oyo'],
    ['Tudun Wada', 'Kafanchan', 'KD', 'Kafanchan'],
  ])('places "%s" in "%s", %s at %s', (address, city, state, expectedName) => {
    expect(geocoder.locateAddress({ address, city, state })?.name).toBe(expectedName);
  });

  test.each([
    ['', 'Xyzzyville', 'LA'],
    ['', 'Ikeja', 'KN'],
    ['', 'Ikej', 'LA'],
    ['3 Abeokuta Road, Ogun State', 'Xyzzyville', 'OG'],
    ['3 Market Street, Oyo', 'Xyzzyville', 'OY'],
  ])('does not guess for "%s" in "%s", %s', (address, city, state) => {
    expect(geocoder.locateAddress({ address, city, state })).toBeNull();
  });

  const locality = fc.constantFrom(...localities);

  test('never leaves the given state', () => {
    fc.assert(
      fc.property(locality, locality, fc.string({ unit: 'binary' }), (first, second, noise) => {
        const { name: city, state } = second;
        const address = `${noise}, ${first.name}`;
        expect(geocoder.locateAddress({ address, city, state })?.state).toBe(state);
      }),
    );
  });

  test('ignores a road that is named after any other place', () => {
    const placesInLagos = localities.filter(({ state }) => state === 'LA');
    const names = placesInLagos.map(
      ({ name }) =>
        geocoder.locateAddress({ address: `12 ${name} Road`, city: 'Epe', state: 'LA' })?.name,
    );
    expect(new Set(names)).toEqual(new Set(['Epe']));
  });
});

test('getPlacesByName puts a state before its capital', () => {
  expect(geocoder.getPlacesByName('kano').map(({ kind }) => kind)).toEqual(['state', 'city']);
});

test('getAreaNames includes the parent, the LGA and the city of a district', () => {
  expect(geocoder.getAreaNames({ address: '', city: 'Oniru', state: 'LA' })).toEqual(
    expect.arrayContaining(['Oniru', 'Victoria Island', 'VI', 'Eti-Osa', 'Lagos']),
  );
});
