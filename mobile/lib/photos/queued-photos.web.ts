import { clear, createStore, del, get, set, type UseStore } from 'idb-keyval';

const storeOf = (userId: string): UseStore => createStore(`rigyard-photos-${userId}`, 'photos');

// Bytes, since Safari cannot store a Blob in a private window.
export async function keepPhoto(userId: string, name: string, uri: string): Promise<void> {
  await set(name, await (await fetch(uri)).arrayBuffer(), storeOf(userId));
}

export async function keptPhotoUri(userId: string, name: string): Promise<string | undefined> {
  const bytes = await get<ArrayBuffer>(name, storeOf(userId));
  return bytes && URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}

export const dropPhoto = (userId: string, name: string): Promise<void> =>
  del(name, storeOf(userId));

export const dropAllPhotos = (userId: string): Promise<void> => clear(storeOf(userId));
