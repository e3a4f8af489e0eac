import * as fc from 'fast-check';
import { catalogueOf, fixtureTables } from '../support/catalogues';

// Written out here, so that the app's own formula is not its own judge.
function haversine(a, b) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const h =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * 6371 * Math.asin(Math.sqrt(Math.min(1, h)));
}

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const point = fc.record({
  lat: fc.oneof(
    between(-90, 90),
    between(86, 90),
    between(-90, -86),
    between(-2, 2),
    fc.constantFrom(90, -90),
  ),
  lon: fc.oneof(
    between(-180, 180),
    between(177, 180),
    between(-180, -177),
    fc.constantFrom(180, -180),
  ),
});

test('nearby equals a brute-force haversine, at the poles and the date line too', () => {
  const tables = fixtureTables();
  const scattered = fc.sample(point, { seed: 2, numRuns: tables.locations.length * 8 });
  const radius = fc.oneof(fc.constantFrom(50, 100, 250, 500), between(1, 21000));
  for (let round = 0; round < 8; round += 1) {
    const locations = tables.locations.map((location, at) => ({
      ...location,
      ...scattered[at * 8 + round],
    }));
    const { nearby } = catalogueOf({ ...tables, locations });
    fc.assert(
      fc.property(point, radius, (origin, radiusKm) => {
        const expected = tables.sites
          .filter((site) => !site.delisted)
          .map(({ id }) => [
            id,
            Math.min(
              ...locations
                .filter(({ siteId }) => siteId === id)
                .map((location) => haversine(origin, location)),
            ),
          ])
          .filter(([, km]) => km <= radiusKm);
        const found = nearby(origin.lat, origin.lon, radiusKm);
        const distances = found.map((hit) => hit.distanceKm);

        expect(Object.fromEntries(found.map((hit) => [hit.site.id, hit.distanceKm]))).toEqual(
          Object.fromEntries(expected.map(([id, km]) => [id, expect.closeTo(km, 3)])),
        );
        expect(distances).toEqual([...distances].sort((a, b) => a - b));
        found.forEach((hit) =>
          expect(haversine(origin, hit.location)).toBeCloseTo(hit.distanceKm, 3),
        );
      }),
      { seed: round, numRuns: 150 },
    );
  }
});

test('nearby names the nearest component, and finds nothing around a position that is not one', () => {
  const { nearby } = catalogueOf(fixtureTables());
  expect(nearby(41.8, 123.4, 50)).toMatchObject([{ site: { id: 439 }, location: { id: '439-2' } }]);
  expect(nearby(NaN, 0, 500)).toEqual([]);
});
