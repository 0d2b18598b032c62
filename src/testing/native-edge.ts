// Doubles for the libraries with native code, and for nothing above them.
import 'react-native-gesture-handler/jestSetup';
import { hardware } from './device';

beforeEach(() => {
  hardware.reset();
});

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

jest.mock(
  '@react-native-community/geolocation',
  () => require('./sensor-doubles').geolocation,
);
jest.mock(
  'react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid',
  () => require('./sensor-doubles').androidPermissions,
);
jest.mock(
  'react-native-vision-camera',
  () => require('./sensor-doubles').visionCamera,
);
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('./sensor-doubles').barcodeScanner,
);
jest.mock(
  'react-native-image-picker',
  () => require('./sensor-doubles').imagePicker,
);
jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => require('./sensor-doubles').imageResizer,
);

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-encrypted-storage', () => {
  const secrets = new Map();
  return {
    getItem: async key => secrets.get(key) ?? null,
    setItem: async (key, value) => secrets.set(key, value),
    removeItem: async key => secrets.delete(key),
  };
});
jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  const namesIn = folder =>
    [...files.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1));
  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    mkdir: async () => {},
    exists: async path => files.has(path) || namesIn(path).length > 0,
    readdir: async folder => namesIn(folder),
    writeFile: async (path, content) => files.set(path, content),
    unlink: async path => files.delete(path),
    copyFile: async (from, to) => files.set(to, files.get(from)),
  };
});

// Android's pickers are dialogs. A test answers one through `open`'s `onValueChange`.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
