import * as fc from 'fast-check';
import {
  centreOn,
  dragBy,
  frameAround,
  isInView,
  limitCamera,
  MAX_ZOOM,
  minZoom,
  toScreen,
  transformBetween,
  zoomBy,
} from '../../src/utils/map/camera';
import { cameraOfRegion, toGoogleCamera } from '../../src/utils/map/google';
import { latOfY, lonOfX, nearestCopy, project } from '../../src/utils/map/projection';
import { between, check, LEVUKA, places, sizes, WRANGEL } from './arbitraries';
import { regionOf, SIZE } from './googleRegion';

test('projecting a place and back gives the place, from any copy of the world', () =>
  check(places, fc.integer({ min: -3, max: 3 }), (place, copy) => {
    const { x, y } = project(place);
    expect(latOfY(y)).toBeCloseTo(place.lat, 8);
    expect(lonOfX(x + copy)).toBeCloseTo(place.lon, 8);
  }));

test('the poles project to the edges of the world', () => {
  expect(project({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 9);
  expect(project({ lat: -90, lon: 0 }).y).toBeCloseTo(1, 9);
});

test('a camera stays within the zoom limits and the poles', () =>
  check(between(-5, 5), between(-30, 30), sizes, (y, zoom, size) => {
    const camera = limitCamera({ x: 0, y, zoom }, size);
    expect(camera.zoom).toBeGreaterThanOrEqual(minZoom(size));
    expect(camera.zoom).toBeLessThanOrEqual(MAX_ZOOM);
    expect(Math.abs(camera.y - 0.5)).toBeLessThanOrEqual(0.5);
  }));

test('zooming keeps the place under the fingers where it is', () =>
  check(places, between(-150, 150), between(-2, 3), (place, shift, levels) => {
    const camera = dragBy(centreOn(place, 8, SIZE), SIZE, shift, -shift);
    const focus = toScreen(place, camera, SIZE);
    const after = toScreen(place, zoomBy(camera, SIZE, levels, focus), SIZE);
    expect(after.left).toBeCloseTo(focus.left, 4);
    expect(after.top).toBeCloseTo(focus.top, 4);
  }));

test('the moved layer puts a place where drawing it again would', () =>
  check(places, between(-300, 300), between(-2, 2), (place, shift, levels) => {
    const drawn = dragBy(centreOn(place, 7, SIZE), SIZE, 40, 25);
    const wanted = zoomBy(dragBy(drawn, SIZE, shift, shift), SIZE, levels);
    const [{ translateX }, { translateY }, { scale }] = transformBetween(drawn, wanted);
    const [before, after] = [drawn, wanted].map((camera) => toScreen(place, camera, SIZE));
    expect(195 + translateX + (before.left - 195) * scale).toBeCloseTo(after.left, 4);
    expect(300 + translateY + (before.top - 300) * scale).toBeCloseTo(after.top, 4);
  }));

test('a frame shows every place', () =>
  check(fc.array(places, { minLength: 1, maxLength: 12 }), sizes, (all, size) => {
    const camera = frameAround(all, size, 20);
    expect(all.filter((place) => !isInView(place, camera, size))).toEqual([]);
  }));

test('a frame around Levuka and Wrangel Island crosses the date line, not the world', () => {
  const camera = frameAround([LEVUKA, WRANGEL], SIZE, 20);
  expect(lonOfX(camera.x)).toBeCloseTo(179.56, 1);
  expect(toScreen(LEVUKA, camera, SIZE).left).toBeLessThan(toScreen(WRANGEL, camera, SIZE).left);
});

describe.each(['android', 'ios'])('a region from %s', (platform) => {
  function expectSameCamera(place, zoom) {
    const camera = centreOn(place, zoom, SIZE);
    const region = regionOf(toGoogleCamera(camera), SIZE, platform);
    const read = cameraOfRegion(region, SIZE);
    expect(nearestCopy(read.x, camera.x)).toBeCloseTo(camera.x, 8);
    expect(read.y).toBeCloseTo(camera.y, 8);
    expect(read.zoom).toBeCloseTo(zoom, 5);
  }

  test('gives back the camera', () => check(places, between(2, MAX_ZOOM), expectSameCamera));

  test.each([LEVUKA, WRANGEL])('does so across the date line at $lon', (place) =>
    expectSameCamera(place, 4),
  );
});
