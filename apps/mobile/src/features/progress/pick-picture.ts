import { launchImageLibraryAsync } from 'expo-image-picker';

export interface Shot {
  uri: string;
  /** When a picture from the gallery says that it was made. */
  madeAt?: Date;
}

/** The system's picker needs no permission, and shows the app only the picture that was chosen. */
export async function pickPicture(now: Date): Promise<Shot | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images', exif: true })).assets ?? [];
  if (!asset) return null;
  // A phone gives the camera's local time. A browser gives only the file's date.
  const stamp: unknown = asset.exif?.DateTimeOriginal;
  const madeAt =
    typeof stamp === 'string'
      ? new Date(stamp.replace(/:(\d\d):(\d\d) /, '-$1-$2T'))
      : new Date(asset.file?.lastModified ?? NaN);
  return { uri: asset.uri, ...(madeAt.getTime() > 0 && madeAt < now && { madeAt }) };
}
