import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { Linking, Platform } from 'react-native';
import MapView, { Circle, UrlTile } from 'react-native-maps';

import { createPlaceMap } from './createPlaceMap';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: jest.fn(({ children }) => <View>{children}</View>),
    Circle: jest.fn(() => null),
    Marker: jest.fn(() => null),
    UrlTile: jest.fn(() => null),
  };
});

const tileServerMock = new MockAdapter(axios);
const PlaceMap = createPlaceMap({ mapboxToken: 'test-token', googleMapsApiKey: 'test-key' });
const pin = { latitude: 37.5, longitude: 127 };

function renderMap(props = {}) {
  render(<PlaceMap center={pin} pin={pin} radiusMeters={150} onError={jest.fn()} {...props} />);
}

beforeEach(() => {
  tileServerMock.onGet().reply(200);
});

test('has no map without a Mapbox token', () => {
  expect(createPlaceMap({ googleMapsApiKey: 'test-key' })).toBeNull();
});

test('requires the Google Maps key on Android only', () => {
  expect(createPlaceMap({ mapboxToken: 'test-token' }) === null).toBe(Platform.OS === 'android');
});

test('requests Mapbox tiles of the size that it draws', () => {
  renderMap();
  const { urlTemplate, tileSize } = UrlTile.mock.lastCall[0];
  expect(urlTemplate).toContain(`/tiles/${tileSize}/{z}/{x}/{y}@2x?access_token=test-token`);
});

test('draws the radius around the pin', () => {
  renderMap();
  expect(Circle.mock.lastCall[0]).toMatchObject({ center: pin, radius: 150 });
});

test('reports the pressed coordinates', () => {
  const onPinChange = jest.fn();
  renderMap({ onPinChange });
  MapView.mock.lastCall[0].onPress({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPinChange).toHaveBeenCalledWith({ latitude: 1, longitude: 2 });
});

test('reports an error when the token is refused', async () => {
  tileServerMock.onGet().reply(401);
  const onError = jest.fn();
  renderMap({ onError });
  await waitFor(() => expect(onError).toHaveBeenCalled());
});

test('links to the attribution', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderMap();
  fireEvent.press(screen.getByRole('link', { name: '© OpenStreetMap' }));
  expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
