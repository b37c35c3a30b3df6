import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera's decoder would fetch its wasm from a CDN. Ours is served with the app, so it works offline. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector/ponyfill');
  await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
}

const OVERRIDES = { locateFile: () => wasmUrl };
