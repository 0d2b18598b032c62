import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { failureOf, type LocationSource } from './fix';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The default provider uses GPS alone, which is poor indoors.
  locationProvider: 'playServices',
});

const options = {
  enableHighAccuracy: true,
  maximumAge: 10_000,
  timeout: 15_000,
  distanceFilter: 0,
  interval: 3_000,
  fastestInterval: 1_000,
};

const watchPosition: LocationSource['watch'] = (onReading, onFailure) => {
  const id = Geolocation.watchPosition(
    onReading,
    error => onFailure(failureOf(error)),
    options,
  );
  return () => Geolocation.clearWatch(id);
};

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

const android: LocationSource = {
  async ask() {
    const answers = await PermissionsAndroid.requestMultiple([FINE, COARSE]);
    return answers[COARSE] === 'granted';
  },

  watch(onReading, onFailure) {
    let stopped = false;
    let stop: (() => void) | undefined;
    // Play Services throws on the main thread if it is watched without permission.
    PermissionsAndroid.check(COARSE).then(granted => {
      if (stopped) {
        return;
      }
      if (granted) {
        stop = watchPosition(onReading, onFailure);
      } else {
        onFailure('unasked');
      }
    });
    return () => {
      stopped = true;
      stop?.();
    };
  },
};

const ios: LocationSource = {
  async ask() {
    // Its callbacks run only when the answer changes, so the watch reports it instead.
    Geolocation.requestAuthorization(undefined, () => {});
    return true;
  },

  watch(onReading, onFailure) {
    let stopped = false;
    // Only a single request reports an earlier refusal. It must come first,
    // because the library ends a running watch to serve it.
    Geolocation.getCurrentPosition(
      () => {},
      error => {
        if (!stopped && error.code !== error.TIMEOUT) {
          onFailure(failureOf(error));
        }
      },
      options,
    );
    const stop = watchPosition(onReading, onFailure);
    return () => {
      stopped = true;
      stop();
    };
  },
};

export const locationSource = Platform.OS === 'android' ? android : ios;
