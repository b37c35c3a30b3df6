import type { Pictures } from '@/client/photos/ports';

export const discardPicture = (uri: string) => URL.revokeObjectURL(uri);

export const pictures: Pictures = {
  async toJpeg(uri, longestSide) {
    // Decoding turns the pixels upright, and a canvas holds only pixels.
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale) || 1,
      Math.round(bitmap.height * scale) || 1,
    );
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
  // A browser keeps no copy of a photo, and gives a page no way to clear another site's images.
  clearLeftovers: async () => undefined,
  clearImageCaches: async () => undefined,
};
