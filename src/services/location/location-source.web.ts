import { failureOf, type LocationSource } from './fix';

/** A browser prompts when it is watched, so the watch waits to be wanted. */
let mayPrompt = false;

export const locationSource: LocationSource = {
  async ask() {
    mayPrompt = true;
    return true;
  },

  watch(onReading, onFailure) {
    const stopped = new AbortController();
    let watchId: number | undefined;

    const clear = (): void => {
      if (watchId !== undefined) {
        navigator.geolocation.clearWatch(watchId);
      }
    };

    const follow = (state: PermissionState): void => {
      clear();
      if (state === 'prompt' && !mayPrompt) {
        return onFailure('unasked');
      }
      watchId = navigator.geolocation.watchPosition(
        onReading,
        error => {
          const failure = failureOf(error);
          mayPrompt &&= failure !== 'denied';
          onFailure(failure);
        },
        { enableHighAccuracy: true, maximumAge: 10_000 },
      );
    };

    navigator.permissions.query({ name: 'geolocation' }).then(status => {
      if (!stopped.signal.aborted) {
        status.addEventListener('change', () => follow(status.state), {
          signal: stopped.signal,
        });
        follow(status.state);
      }
    });

    return () => {
      stopped.abort();
      clear();
    };
  },
};
