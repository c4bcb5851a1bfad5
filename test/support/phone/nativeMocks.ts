// Replaces only the modules that need a device. Everything else, the server included, is real.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The packages' own mocks load several hundred modules for each test file.
jest.mock('react-native-reanimated', () => ({
  View: 'View',
  SlideInDown: { duration: jest.fn() },
  useAnimatedStyle: (getStyle) => getStyle(),
  useSharedValue: (value) => ({ get: () => value }),
}));
jest.mock('react-native-gesture-handler', () => {
  const gesture = { runOnJS: () => gesture, onUpdate: () => gesture, onEnd: () => gesture };
  return { Gesture: { Pan: () => gesture }, GestureDetector: 'View', GestureHandlerRootView: 'View' };
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'chalkline', version: '1.0.0', extra: { serverUrl: process.env.TEST_SERVER_URL } },
  },
}));

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: async (key, value) => void valuesByKey.set(key, value),
    deleteItemAsync: async (key) => void valuesByKey.delete(key),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 100 }),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
