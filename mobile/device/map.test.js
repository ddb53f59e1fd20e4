import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';
import { map } from './map.js';

jest.mock('expo', () => ({ isRunningInExpoGo: () => true }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: jest.fn(() => null) }));

const COORDINATE = { latitude: 13.75, longitude: 100.5 };

/** Returns the positions that `onPress` receives for `nativeEvent`. */
function pressMap(nativeEvent) {
  const onPress = jest.fn();
  render(
    <map.MapView center={{ lat: 0, lng: 0 }} zoom={12} pins={[]} areas={[]} onPress={onPress} />,
  );
  NativeMapView.mock.lastCall[0].onPress({ nativeEvent });
  return onPress.mock.calls.flat();
}

test('Expo Go has a map on Android only', () => {
  expect(map.isAvailable).toBe(Platform.OS === 'android');
});

test('a tap reports its position', () => {
  expect(pressMap({ coordinate: COORDINATE })).toEqual([{ lat: 13.75, lng: 100.5 }]);
});

test('a tap on a marker is not a tap on the map', () => {
  expect(pressMap({ action: 'marker-press', coordinate: COORDINATE })).toEqual([]);
});
