import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import { getMapPoint } from '@/domain/scans';

import { SCAN_EVENT } from '../../../test/support/records';
import { createNativeAdapters } from './adapters';
import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: jest.fn(() => null),
  Marker: () => null,
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const point = getMapPoint(SCAN_EVENT);

it('is left out of a build without this platform’s key', () => {
  expect(
    createNativeAdapters({ hasMapsKey: { android: true, ios: true, [Platform.OS]: false } })
      .LocationMap,
  ).toBeNull();
});

it('centres a Google map on the point', () => {
  render(<GoogleMap points={[point]} />);

  expect(MapView.mock.lastCall[0]).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: 40.7231, longitude: -73.9512 },
  });
});

it('draws the accuracy circle', () => {
  render(<GoogleMap points={[point]} />);

  expect(Circle.mock.lastCall[0]).toMatchObject({ center: point, radius: 18 });
});
