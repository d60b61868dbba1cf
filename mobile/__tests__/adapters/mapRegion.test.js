// Tests the region that the map is fitted to.
import { getMapRegion } from '../../adapters/mapRegion.js';

const createCoordinates = (...pairs) => pairs.map(([latitude, longitude]) => ({ latitude, longitude }));

test('returns undefined without coordinates', () => {
  expect(getMapRegion([])).toBeUndefined();
});

test('centers one coordinate at the minimum span', () => {
  const region = getMapRegion(createCoordinates([50, 4]));

  expect(region).toEqual({ latitude: 50, longitude: 4, latitudeDelta: expect.closeTo(0.05), longitudeDelta: 0.05 });
});

test('pads the bounds of several coordinates', () => {
  const region = getMapRegion(createCoordinates([40, 10], [50, -10], [45, 2]));

  expect(region).toEqual({ latitude: 45, longitude: 0, latitudeDelta: 15, longitudeDelta: 30 });
});

test('crosses the antimeridian when that arc is shorter', () => {
  const region = getMapRegion(createCoordinates([31, 130], [34, -110]));

  expect(region).toMatchObject({ longitude: -170, longitudeDelta: 180 });
});

test('limits the region to what a map can show', () => {
  const region = getMapRegion(createCoordinates([-90, -170], [90, -60], [0, 50], [0, 160]));

  expect(region).toMatchObject({ latitude: 0, latitudeDelta: 170, longitudeDelta: 359 });
});
