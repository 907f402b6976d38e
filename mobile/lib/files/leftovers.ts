import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where the pickers, the resizer and the printer leave their copies. */
const LIBRARY_FOLDERS = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Erases the photos that were shown, and the files that were picked, exported or printed. */
export async function eraseLeftovers(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (LIBRARY_FOLDERS.includes(entry.name) || /\.(csv|pdf|jpeg)$/.test(entry.name))
      entry.delete();
  }
  await Image.clearDiskCache();
}
