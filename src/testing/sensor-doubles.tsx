import { useEffect } from 'react';
import { View } from 'react-native';
import { hardware } from './device';

const DENIED = { code: 1, PERMISSION_DENIED: 1, TIMEOUT: 3 };
let lastId = 0;

export const geolocation = {
  setRNConfiguration() {},
  requestAuthorization() {},
  getCurrentPosition(_onPosition, onError) {
    if (!hardware.allowsLocation) {
      Promise.resolve(DENIED).then(onError);
    }
  },
  // Like the real one, a watch says nothing of a refusal that came before it.
  watchPosition(onPosition) {
    const id = ++lastId;
    const report = () => {
      const { place, allowsLocation, watchers } = hardware;
      if (place && allowsLocation && watchers.has(id)) {
        const { lat, lng, accuracyM = 10, ageMs = 0, mocked = false } = place;
        onPosition({
          coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
          timestamp: Date.now() - ageMs,
          mocked,
        });
      }
    };
    hardware.watchers.set(id, report);
    Promise.resolve().then(report);
    return id;
  },
  clearWatch: id => hardware.watchers.delete(id),
};

export const androidPermissions = {
  checkPermission: async () => hardware.allowsLocation,
  requestMultiplePermissions: async names =>
    Object.fromEntries(
      names.map(name => [name, hardware.allowsLocation ? 'granted' : 'denied']),
    ),
};

function Camera({ outputs: [output], isActive, onStarted, torchMode }) {
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useEffect(() => onStarted(), []);
  useEffect(() => {
    if (isActive) {
      hardware.scanners.add(output);
    }
    return () => {
      hardware.scanners.delete(output);
    };
  }, [isActive, output]);
  return <View testID="camera" {...{ torchMode }} />;
}

export const visionCamera = {
  Camera,
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => hardware.camera !== 'denied',
    createDeviceFactory: async () => ({
      getDefaultCamera: () =>
        hardware.camera === 'missing' ? undefined : { hasTorch: true },
    }),
  },
  isScannedCode: object => 'value' in object,
  useObjectOutput:
    ({ onObjectsScanned }) =>
    value =>
      onObjectsScanned([{ value }]),
};

export const barcodeScanner = {
  useBarcodeScannerOutput:
    ({ onBarcodeScanned }) =>
    rawValue =>
      onBarcodeScanned([{ rawValue }]),
};

function pick(count) {
  const assets = Array.from({ length: count }, () => ({
    uri: `file:///tmp/picked-${++lastId}.heic`,
  }));
  return count === 0 ? { didCancel: true } : { assets };
}

export const imagePicker = {
  launchCamera: async () => pick(Math.min(1, hardware.photosToPick)),
  launchImageLibrary: async () => pick(hardware.photosToPick),
};

export const imageResizer = {
  createResizedImage: async (uri, width) => ({
    uri: uri.replace('.heic', '.jpg'),
    width,
    height: width * 0.75,
  }),
};
