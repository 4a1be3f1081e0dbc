import fc from 'fast-check';

import { checkArrival } from './checkArrival';
import { formatDistance, getDistanceMeters } from './distance';
import { toCoordinates, toGridOffset } from './gridProjection';

const METERS_PER_LATITUDE_DEGREE = 111_195.08;
const createRange = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const coordinates = fc.record({ latitude: createRange(80), longitude: createRange(180) });
const gridOffset = fc.record({ x: createRange(200), y: createRange(200) });

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 1 });

function moveNorth({ latitude, longitude }, meters, accuracyMeters = 10) {
  return { latitude: latitude + meters / METERS_PER_LATITUDE_DEGREE, longitude, accuracyMeters };
}

test('London to Paris is 344 km', () => {
  const london = { latitude: 51.5074, longitude: -0.1278 };
  const paris = { latitude: 48.8566, longitude: 2.3522 };
  expect(formatDistance(getDistanceMeters(london, paris))).toBe('344 km');
});

test('a distance crosses the antimeridian', () => {
  const west = { latitude: 0, longitude: 179.9995 };
  const east = { latitude: 0, longitude: -179.9995 };
  expect(getDistanceMeters(west, east)).toBeCloseTo(111.2, 1);
});

test('a distance is symmetric', () => {
  assertProperty(coordinates, coordinates, (from, to) => {
    expect(getDistanceMeters(from, to)).toBeCloseTo(getDistanceMeters(to, from), 0);
  });
});

test('distances satisfy the triangle inequality', () => {
  assertProperty(coordinates, coordinates, coordinates, (from, via, to) => {
    const detourMeters = getDistanceMeters(from, via) + getDistanceMeters(via, to);
    expect(getDistanceMeters(from, to)).toBeLessThanOrEqual(detourMeters + 1);
  });
});

test('a position up to 150 m from the pin has arrived', () => {
  assertProperty(coordinates, fc.integer({ min: 0, max: 150 }), (pin, meters) => {
    expect(checkArrival(moveNorth(pin, meters), pin)).toEqual({ outcome: 'arrived' });
  });
});

test('a position beyond 150 m is refused with its distance', () => {
  assertProperty(coordinates, fc.integer({ min: 151, max: 50_000 }), (pin, distanceMeters) => {
    const check = checkArrival(moveNorth(pin, distanceMeters), pin);
    expect(check).toEqual({ outcome: 'tooFar', distanceMeters });
  });
});

test.each([151, null])('a fix with an accuracy of %s is inaccurate', (accuracyMeters) => {
  const pin = { latitude: 37.5, longitude: 127 };
  expect(checkArrival({ ...pin, accuracyMeters }, pin)).toEqual({ outcome: 'inaccurate' });
});

test.each([
  [300, '300 m'],
  [999.6, '1 km'],
  [1240, '1.2 km'],
  [48_400, '48 km'],
])('formats %d m as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test('a grid offset has the distance that the scale states', () => {
  assertProperty(coordinates, gridOffset, (center, offset) => {
    const point = toCoordinates(offset, { center, metersPerPoint: 2.5 });
    expect(getDistanceMeters(center, point)).toBeCloseTo(Math.hypot(offset.x, offset.y) * 2.5, 0);
  });
});

test('the grid draws a pin where it was tapped', () => {
  assertProperty(coordinates, gridOffset, (center, offset) => {
    const viewport = { center, metersPerPoint: 2.5 };
    expect(toGridOffset(toCoordinates(offset, viewport), viewport)).toEqual({
      x: expect.closeTo(offset.x),
      y: expect.closeTo(offset.y),
    });
  });
});
