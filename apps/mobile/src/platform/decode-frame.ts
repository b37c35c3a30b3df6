import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

/** The names that the Barcode Detection API gives them. */
const FORMATS: Record<string, string> = { EAN13: 'ean_13', EAN8: 'ean_8', UPCA: 'upc_a', UPCE: 'upc_e' };
const RETAIL: ReaderOptions = { formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'] };

/** A misread can pass the check digit, so the reads least likely to be wrong are tried first. */
const ATTEMPTS = [
  { scale: 1, options: { ...RETAIL, minLineCount: 4 } },
  { scale: 2, options: RETAIL },
  { scale: 1, options: RETAIL },
];

/** How the web scanner reads one frame. `pixelsAt` draws the frame at a multiple of its size. */
export async function decodeFrame(pixelsAt: (scale: number) => ImageData | Promise<ImageData>) {
  for (const { scale, options } of ATTEMPTS) {
    const reads = await readBarcodes(await pixelsAt(scale), options);
    if (reads.length === 0) continue;
    return reads.map(({ format, text, position: { topLeft, topRight, bottomRight, bottomLeft } }) => ({
      format: FORMATS[format],
      rawValue: text,
      // expo-camera drops a read that equals the last in every field, and we wait for two.
      cornerPoints: [topLeft, topRight, bottomRight, bottomLeft].map(({ x, y }) => ({
        x: x / scale,
        y: y / scale,
      })),
    }));
  }
  return [];
}
