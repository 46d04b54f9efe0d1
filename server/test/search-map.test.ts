import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startSearchServer } from './support/search';

const { server, insertJobs } = await startSearchServer();
const { search } = server.guest.api;

const NIGERIA = { south: 4, west: 2.5, north: 14, east: 15 };
const IKEJA_AREA = { south: 6.55, west: 3.3, north: 6.65, east: 3.4 };
const IKEJA = { lat: 6.6, lng: 3.35 };
const OJOTA = { lat: 6.58, lng: 3.38 };

const fetchClusters = async (input) => (await search.map.query(input)).clusters;

test('a remote job is not on the map, even with a pin', async () => {
  await insertJobs({ ...IKEJA, workMode: 'onsite' }, { ...OJOTA, workMode: 'remote' });

  expect(await fetchClusters(IKEJA_AREA)).toEqual([{ ...IKEJA, count: 1, isStack: true }]);
});

test('nearby points are one cluster until the map zooms in', async () => {
  await insertJobs(IKEJA, OJOTA);

  expect(await fetchClusters(NIGERIA)).toEqual([
    { lat: 6.59, lng: 3.365, count: 2, isStack: false },
  ]);
  expect(await fetchClusters(IKEJA_AREA)).toHaveLength(2);
});

test("a stack's point lists its jobs that match the filters", async () => {
  const point = { lat: 6.601234567, lng: 3.351234567 };
  await insertJobs(...['Bus Driver', 'Van Driver', 'Cook'].map((title) => ({ title, ...point })), {
    title: 'Truck Driver',
    ...OJOTA,
  });
  const clusters = await fetchClusters({ ...IKEJA_AREA, keyword: 'drivr' });
  const { lat, lng } = clusters.find(({ count }) => count === 2);

  const { items } = await search.atPoint.query({ lat, lng, keyword: 'drivr' });

  expect(items.map(({ title }) => title)).toEqual(['Van Driver', 'Bus Driver']);
});

test('at any zoom the clusters count every job in the bounds, in at most 5 kB', async () => {
  const points = Array.from({ length: 900 }, (_, index) => ({
    lat: 4.11111 + (index % 30) / 3,
    lng: 3.11111 + Math.floor(index / 30) / 3,
  }));
  await insertJobs(...points.map((point) => ({ ...point, description: '' })));
  const corner = fc.integer({ min: 0, max: 80 }).map((tenths) => tenths / 10);
  const side = fc.integer({ min: 0, max: 140 }).map((tenths) => tenths / 10);

  await fc.assert(
    fc.asyncProperty(corner, corner, side, side, async (south, west, height, width) => {
      const [north, east] = [south + height, west + width];
      const expectedPoints = points.filter(
        ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
      );

      const clusters = await fetchClusters({ south, west, north, east });

      expect(clusters.reduce((total, { count }) => total + count, 0)).toBe(expectedPoints.length);
      expect(JSON.stringify(clusters).length).toBeLessThan(4_900);
    }),
  );
});
