import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import 'react-native-gesture-handler/jestSetup';

// Only native modules are replaced. Routes, hooks, the cache and the queue are the real ones.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The real sheet waits for a layout and an animation, neither of which happens in Jest.
jest.mock('@gorhom/bottom-sheet', () => {
  const renderChildren = ({ children }) => children;
  return {
    BottomSheetModalProvider: renderChildren,
    BottomSheetModal: renderChildren,
    BottomSheetScrollView: renderChildren,
  };
});

globalThis.WebSocket = class DisconnectedWebSocket {
  close() {}
};

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
