import { Directory, Paths, type File } from 'expo-file-system';

export const KEPT_PHOTOS = 'kept-photos';

/** The camera writes to the cache, which the system may empty at any time. */
export const keptPhotos = () => new Directory(Paths.document, KEPT_PHOTOS);

export const sharedFiles = () => new Directory(Paths.cache, 'shared');

/** Where Expo's modules leave the photos that are taken, picked and resized. */
const photoCaches = () =>
  ['Camera', 'ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));

export function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const eraseFiles = () => [keptPhotos(), sharedFiles(), ...photoCaches()].forEach(remove);
