import { useCallback } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const types: ScannedObjectType[] = ['qr'];

/** iOS reads QR codes by itself. */
export function useCodeOutput(
  onCodes: (texts: string[]) => void,
): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) =>
      onCodes(objects.filter(isScannedCode).flatMap(code => code.value ?? [])),
    [onCodes],
  );
  return useObjectOutput({ types, onObjectsScanned });
}
