import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

const barcodeFormats: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads QR codes with ML Kit, which is not linked on iOS. */
export function useCodeOutput(
  onCodes: (texts: string[]) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: codes =>
      onCodes(codes.flatMap(code => code.rawValue ?? [])),
    // A frame that cannot be read is followed by another.
    onError: () => {},
  });
}
