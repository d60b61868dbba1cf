// Tests the map adapter's use of react-native-maps.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { canRenderMap, MapView } from '../../adapters/MapView.js';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker', Polyline: 'Polyline' }));

const MARKER = { id: 'port', latitude: 50, longitude: 4, title: 'Port', color: '#0B7A75' };
const ROUTE = [
  { latitude: 40, longitude: 0 },
  { latitude: 45, longitude: 10 },
];

test('fits the region to the markers and the route', () => {
  render(<MapView markers={[MARKER]} route={ROUTE} />);

  expect(screen.UNSAFE_getByType('Map').props.region).toMatchObject({ latitude: 45, longitude: 5 });
});

test('draws the route in routeColor', () => {
  render(<MapView route={ROUTE} routeColor="#123456" />);

  expect(screen.UNSAFE_getByType('Polyline').props).toMatchObject({ coordinates: ROUTE, strokeColor: '#123456' });
});

test('draws no route for a single point', () => {
  render(<MapView route={[ROUTE[0]]} />);

  expect(screen.UNSAFE_queryByType('Polyline')).toBeNull();
});

test('calls onPress of a pressed marker', () => {
  const onPress = jest.fn();
  render(<MapView markers={[{ ...MARKER, onPress }]} />);

  fireEvent.press(screen.UNSAFE_getByType('Marker'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('remounts the map when isDark changes', () => {
  render(<MapView isDark={false} />);
  const lightMap = screen.UNSAFE_getByType('Map');

  screen.rerender(<MapView isDark />);

  expect(screen.UNSAFE_getByType('Map')).not.toBe(lightMap);
  expect(screen.UNSAFE_getByType('Map').props.userInterfaceStyle).toBe('dark');
});

test.each([
  [{ platform: 'ios', isExpoGo: false, hasAndroidMapsKey: false }, true],
  [{ platform: 'android', isExpoGo: true, hasAndroidMapsKey: false }, true],
  [{ platform: 'android', isExpoGo: false, hasAndroidMapsKey: true }, true],
  [{ platform: 'android', isExpoGo: false, hasAndroidMapsKey: false }, false],
])('canRenderMap with %j returns %s', ({ platform, isExpoGo, hasAndroidMapsKey }, expectedValue) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.replaceProperty(Constants, 'expoConfig', { extra: { hasAndroidMapsKey } });
  isRunningInExpoGo.mockReturnValue(isExpoGo);

  expect(canRenderMap()).toBe(expectedValue);
});
