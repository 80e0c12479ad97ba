import { TextInput, View } from 'react-native';

function createFakeFileAdapter() {
  const storedPaths = new Set();
  return {
    storedPaths,
    getSizeBytes: jest.fn(async () => 1000),
    getUri: async (path) => (storedPaths.has(path) ? `file:///documents/${path}` : null),
    copyFile: async (_sourceUri, path) => void storedPaths.add(path),
    downloadFile: async (_source, path) => void storedPaths.add(path),
    buildUploadPart: async (path) => path,
    deleteDirectory: async (directory) =>
      storedPaths.forEach((path) => path.startsWith(`${directory}/`) && storedPaths.delete(path)),
  };
}

function createFakeNotificationAdapter() {
  const scheduled = new Map();
  return {
    scheduled,
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    getPushToken: jest.fn(async () => ({ token: 'device-1', platform: 'ios' })),
    listScheduledIds: async () => [...scheduled.keys()],
    scheduleNotification: async (notification) => void scheduled.set(notification.id, notification),
    cancelNotification: async (id) => void scheduled.delete(id),
    subscribeToTaps: jest.fn(() => () => {}),
  };
}

export function createFakeAdapters() {
  const secureItems = new Map();
  return {
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    files: createFakeFileAdapter(),
    notifications: createFakeNotificationAdapter(),
    camera: {
      getPermission: jest.fn(async () => 'granted'),
      QrScanner: (props) => <View testID="scanner" {...props} />,
    },
    openSystemSettings: jest.fn(),
    requestGoogleIdToken: null,
    LocationMap: ({ points }) => <View testID="map" points={points} />,
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    SheetTextInput: TextInput,
  };
}
