/** Phones decode barcodes in the camera itself, so there is nothing to load. */
export async function prepareBarcodeDecoder(): Promise<void> {}
