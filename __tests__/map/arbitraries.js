import * as fc from 'fast-check';

export const LEVUKA = { id: '1399-1', lat: -17.68338, lon: 178.83453 };
export const WRANGEL = { id: '1023-1', lat: 71.18889, lon: -179.71528 };

export const between = (min, max) =>
  fc
    .integer({ min: Math.round(min * 1000), max: Math.round(max * 1000) })
    .map((thousandths) => thousandths / 1000);

/** Half of them lie close to the date line. */
export const places = fc.record({
  lat: between(-60, 75),
  lon: fc.oneof(between(-179, 179), between(-179.99, -178), between(178, 179.99)),
});

export const sizes = fc.record({ width: between(320, 560), height: between(320, 900) });

export const check = (...parts) => fc.assert(fc.property(...parts), { seed: 6, numRuns: 150 });
