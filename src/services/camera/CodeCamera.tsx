import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CameraProblem, CodeCameraProps } from './camera.types';
import { useCodeOutput } from './useCodeOutput';

// Given only a position, `Camera` throws where the device has no such camera.
async function findCamera(): Promise<CameraDevice | CameraProblem> {
  const isAllowed =
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await VisionCamera.requestCameraPermission());
  if (!isAllowed) {
    return 'denied';
  }
  const cameras = await VisionCamera.createDeviceFactory();
  return (
    cameras.getDefaultCamera('back') ??
    cameras.getDefaultCamera('front') ??
    'missing'
  );
}

export function CodeCamera({
  torch,
  onReady,
  onProblem,
  onCodes,
}: CodeCameraProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [isInFront, setInFront] = useState(true);
  const [isRunning, setRunning] = useState(false);
  const output = useCodeOutput(onCodes);
  const onError = useCallback(
    (error: unknown) => {
      // Android reports a flashlight request that a newer one, or a pause, overtook.
      if (!String(error).includes('OperationCanceledException')) {
        onProblem('failed');
      }
    },
    [onProblem],
  );

  useEffect(() => {
    findCamera().then(
      found =>
        typeof found === 'string' ? onProblem(found) : setDevice(found),
      onError,
    );
    const subscription = AppState.addEventListener('change', state =>
      setInFront(state === 'active'),
    );
    return () => subscription.remove();
  }, [onProblem, onError]);

  if (!device) {
    return null;
  }
  // Setting the torch fails on a camera that lacks one or is not running.
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isInFront}
      // The default, `device`, would read the motion sensors.
      orientationSource="interface"
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      // Android's default preview cannot be layered, clipped or slid in with a sheet.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}

/** Only the browser has a decoder to load. */
export function warmUpScanner(): void {}
