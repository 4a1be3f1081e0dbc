import { parseCoordinates } from './coordinatesText';

test.each([
  '37.5, 127.0',
  '37.5,127.0',
  '37.5 127',
  '37,5 127,0',
  '37,5, 127,0',
  '37,5;127',
  ' (37.5,  127.0)\n',
  '37.5° n, 127.0° e',
])('parses %j', (text) => {
  expect(parseCoordinates(text).coordinates).toEqual({ latitude: 37.5, longitude: 127 });
});

test.each(['-33.9, -70.6', '−33,9 −70,6', '33.9° S, 70.6° W'])('parses %j as negative', (text) => {
  expect(parseCoordinates(text).coordinates).toEqual({ latitude: -33.9, longitude: -70.6 });
});

test.each([
  ['the library', 'format'],
  ['37.5', 'format'],
  ['37,5', 'format'],
  ['-37,5', 'format'],
  ['127.0, 37.5', 'latitudeRange'],
  ['37.5, 181', 'longitudeRange'],
])('refuses %j with the error %s', (text, error) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: null, error });
});
