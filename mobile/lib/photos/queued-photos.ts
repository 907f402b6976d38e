import { Directory, File, Paths } from 'expo-file-system';

// The picker's files are in the cache folder, which the system may empty at any time.
const folderOf = (userId: string): Directory =>
  new Directory(Paths.document, 'queued-photos', userId);

const fileOf = (userId: string, name: string): File => new File(folderOf(userId), name);

export async function keepPhoto(userId: string, name: string, uri: string): Promise<void> {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(fileOf(userId, name));
}

/** An address to show or upload the photo from. It holds for this run of the app only. */
export async function keptPhotoUri(userId: string, name: string): Promise<string | undefined> {
  const file = fileOf(userId, name);
  return file.exists ? file.uri : undefined;
}

export async function dropPhoto(userId: string, name: string): Promise<void> {
  const file = fileOf(userId, name);
  if (file.exists) file.delete();
}

export async function dropAllPhotos(userId: string): Promise<void> {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
