import { prepareZXingModule } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { decodeFrame } from './decode-frame';

const OVERRIDES = { locateFile: () => wasmUrl };

/** As much of the Barcode Detection API as expo-camera uses. */
class BarcodeDetector {
  async detect(frame: ImageBitmap) {
    const reads = await decodeFrame((scale) => {
      const [width, height] = [frame.width * scale, frame.height * scale];
      const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(frame, 0, 0, width, height);
      return context.getImageData(0, 0, width, height);
    });
    return reads.map((read) => ({ ...read, boundingBox: new DOMRectReadOnly() }));
  }
}

/** In a browser with no decoder, expo-camera would fetch one from a CDN. Ours comes with the app, and works offline. */
export async function prepareBarcodeDecoder(): Promise<void> {
  if ('BarcodeDetector' in globalThis) return;
  await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  Object.assign(globalThis, { BarcodeDetector });
}
