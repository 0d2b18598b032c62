import { act } from '@testing-library/react-native';

interface Place {
  lat: number;
  lng: number;
  accuracyM?: number;
  ageMs?: number;
  mocked?: boolean;
}

const untouched = () => ({
  place: undefined as Place | undefined,
  allowsLocation: true,
  camera: 'present' as 'present' | 'denied' | 'missing',
  photosToPick: 1,
});

/** What the doubles in native-edge.ts answer from. */
export const hardware = {
  ...untouched(),
  watchers: new Map<number, () => void>(),
  scanners: new Set<(text: string) => void>(),
  reset: () => Object.assign(hardware, untouched()),
};

/** The phone in a component test. */
export const device = {
  moveTo(place: Place) {
    hardware.place = place;
    act(() => hardware.watchers.forEach(report => report()));
  },
  denyLocation() {
    hardware.allowsLocation = false;
  },
  /** One camera frame that holds this QR code. */
  showCode(text: string) {
    act(() => hardware.scanners.forEach(report => report(text)));
  },
  denyCamera() {
    hardware.camera = 'denied';
  },
  removeCamera() {
    hardware.camera = 'missing';
  },
  /** How many photos the person picks from now on; 0 cancels. */
  nextPhotos(count: number) {
    hardware.photosToPick = count;
  },
};
