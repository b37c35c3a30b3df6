import { Directory, Paths, type File } from 'expo-file-system';

/** The folders of the system's cache that can hold a user's pictures. Expo's modules name the first three. */
const PRIVATE = ['Camera', 'ImagePicker', 'ImageManipulator', 'Unfinished', 'Shared'] as const;

export function removeIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export function cacheFolder(name: (typeof PRIVATE)[number]): Directory {
  const folder = new Directory(Paths.cache, name);
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

export async function clearCacheFolders() {
  for (const name of PRIVATE) removeIfPresent(new Directory(Paths.cache, name));
}
