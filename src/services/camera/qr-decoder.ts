import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

export type QrDecoder = (frame: HTMLVideoElement) => Promise<string[]>;

/** A frame any larger only takes longer to read. */
const LONGEST_SIDE = 960;

export async function createQrDecoder(): Promise<QrDecoder> {
  // Left alone, the library would fetch its WebAssembly from a CDN.
  await prepareZXingModule({
    overrides: { locateFile: () => wasmUrl },
    fireImmediately: true,
  });
  const detector = new BarcodeDetector({ formats: ['qr_code'] });
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  // The first reading compiles the decoder, so spend it on nothing.
  await detector.detect(new ImageData(64, 64));

  return async video => {
    const { videoWidth, videoHeight } = video;
    const scale = Math.min(1, LONGEST_SIDE / Math.max(videoWidth, videoHeight));
    const width = Math.round(videoWidth * scale);
    const height = Math.round(videoHeight * scale);
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, { width, height });
    }
    context.drawImage(video, 0, 0, width, height);
    const codes = await detector.detect(
      context.getImageData(0, 0, width, height),
    );
    return codes.map(code => code.rawValue);
  };
}
