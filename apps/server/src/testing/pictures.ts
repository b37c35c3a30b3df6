import sharp from 'sharp';

/** 200 by 100 as stored, with a red left half. Its tag turns it a quarter clockwise, so upright the red is on top. */
export const sidewaysPictureWithGps = () =>
  sharp(
    Buffer.from(
      '<svg width="200" height="100"><rect width="200" height="100" fill="blue"/><rect width="100" height="100" fill="red"/></svg>',
    ),
  )
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'TellTale' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">TellTale</x:xmpmeta>')
    .jpeg()
    .toBuffer();

export const UPRIGHT_AND_BARE = { format: 'jpeg', width: 100, height: 200, topIsRed: true, metadata: [] };

export async function describePicture(bytes: Uint8Array) {
  const { format, width, height, ...rest } = await sharp(bytes).metadata();
  const [red, , blue] = await sharp(bytes)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const metadata = (['exif', 'xmp', 'iptc', 'orientation', 'comments'] as const).filter((name) => rest[name]);
  return { format, width, height, topIsRed: red! > blue!, metadata };
}
