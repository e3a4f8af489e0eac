import * as fc from 'fast-check';
import { getSite, listByGroup, listSites } from '../../src/data';
import { ALL_SITES, mapSitesOf } from '../../src/data/mapSites';
import { centreOn, frameAround, isInView, MAX_ZOOM, wholeWorld } from '../../src/utils/map/camera';
import { createClusters } from '../../src/utils/map/clusters';
import { between, check, LEVUKA, places, WRANGEL } from './arbitraries';
import { SIZE } from './googleRegion';

const idsUnder = (clusters, markers) =>
  markers
    .flatMap(clusters.locationsOf)
    .map(({ id }) => id)
    .sort();

test('the whole world holds each location of each listed site once', () => {
  const clusters = ALL_SITES.clusters();
  const ids = listSites().flatMap((site) => site.locations.map(({ id }) => id));
  expect(idsUnder(clusters, clusters.markersIn(wholeWorld(SIZE), SIZE, 22))).toEqual(ids.sort());
});

test('the frame of each site with several components marks them all', () => {
  for (const { id, locations } of listSites().filter((site) => site.locations.length > 1)) {
    const clusters = mapSitesOf([id]).clusters();
    const markers = clusters.markersIn(frameAround(locations, SIZE, 76), SIZE, 0);
    expect(idsUnder(clusters, markers)).toEqual(locations.map((location) => location.id).sort());
  }
});

test('delisted and unknown sites stay off the map', () => {
  const [delisted] = listByGroup('delisted');
  expect(mapSitesOf([delisted.id, 999999, 252]).locations()).toEqual(getSite(252).locations);
});

test('no view holds more markers than a phone can draw', () =>
  check(
    fc.constantFrom(...ALL_SITES.locations()),
    fc.integer({ min: 1, max: 16 }),
    (place, zoom) => {
      const markers = ALL_SITES.clusters().markersIn(centreOn(place, zoom, SIZE), SIZE, 22);
      expect(markers.length).toBeLessThan(100);
    },
  ));

test('a marker shows whenever its place is in view, on either side of the date line', () => {
  const clusters = createClusters([LEVUKA, WRANGEL]);
  const near = fc.constantFrom(LEVUKA, WRANGEL);
  check(
    near,
    between(-8, 8),
    fc.integer({ min: -2, max: 2 }),
    between(3, 7),
    (place, east, copy, zoom) => {
      const camera = centreOn({ lat: place.lat, lon: place.lon + east + copy * 360 }, zoom, SIZE);
      const inView = [LEVUKA, WRANGEL].filter((each) => isInView(each, camera, SIZE));
      expect(idsUnder(clusters, clusters.markersIn(camera, SIZE, 0))).toEqual(
        inView.map(({ id }) => id).sort(),
      );
    },
  );
});

test('taps on clusters reach every location, however close together they are', () => {
  const offsets = fc.array(fc.constantFrom(0, 1e-6, 1e-4, 0.01, 0.5), {
    minLength: 2,
    maxLength: 9,
  });
  check(places, offsets, ({ lat, lon }, all) => {
    const locations = all.map((north, at) => ({ id: String(at), lat: lat + north, lon }));
    const clusters = createClusters(locations);
    function reach(camera, wanted) {
      const marker = clusters
        .markersIn(camera, SIZE, 0)
        .find((each) => clusters.locationsOf(each).includes(wanted));
      const zoom = clusters.splitZoomOf(marker);
      if (zoom === null) return clusters.locationsOf(marker);
      expect(zoom).toBeGreaterThan(camera.zoom);
      expect(zoom).toBeLessThanOrEqual(MAX_ZOOM);
      return reach(centreOn(marker, zoom, SIZE), wanted);
    }
    for (const location of locations) expect(reach(wholeWorld(SIZE), location)).toContain(location);
  });
});
