import { MAX_PHOTOS, PHOTOS_PATH } from '@rigyard/core';
import { ApiFailure } from '@/lib/server/failure';
import { newId } from '@/lib/device/new-id';
import { dropPhoto, keepPhoto } from '@/lib/photos/queued-photos';
import { uploadOf } from './handlers';
import { devicePhoto, type PhotoOwner, type PhotoRef, type Subject } from './items';
import { openedQueue, useQueueStore } from './store';
import { enqueue, NO_ROOM } from './submit';

const TOO_MANY = new ApiFailure({
  code: 'wrong_state',
  message: `A machine can have at most ${MAX_PHOTOS} photos.`,
});

/** Undefined for a photo that has only just been picked. */
function knownRef(uri: string): PhotoRef | undefined {
  if (uri.includes(PHOTOS_PATH)) return uri.slice(uri.indexOf(PHOTOS_PATH));
  return Object.entries(useQueueStore.getState().photoUris).find(([, own]) => own === uri)?.[0];
}

async function queuePhotoEdits(
  subject: Subject & PhotoOwner,
  before: PhotoRef[],
  after: PhotoRef[],
): Promise<void> {
  for (const photo of before.filter((ref) => !after.includes(ref))) {
    const refused = useQueueStore
      .getState()
      .items.find((item) => uploadOf(item) === photo && item.refusal);
    if (refused) await openedQueue().queue.discard(refused.id);
    else await enqueue({ ...subject, kind: 'removePhoto', photo });
  }
  const added = after.filter((ref) => !before.includes(ref));
  for (const photo of added) await enqueue({ ...subject, kind: 'addPhoto', photo });
  const unordered = [...before.filter((ref) => after.includes(ref)), ...added];
  if (unordered.join() !== after.join()) {
    await enqueue({ ...subject, kind: 'orderPhotos', photos: after });
  }
}

/**
 * Copies picked photos to lasting storage before `save` runs, so that a save either keeps
 * everything or leaves the form as it was.
 */
export async function keepingPhotos<Saved>(
  uris: readonly string[],
  save: () => Promise<Saved>,
): Promise<{ saved: Saved; kept: PhotoRef[] }> {
  const { userId } = openedQueue();
  const kept: PhotoRef[] = [];
  try {
    for (const uri of uris) {
      const photo = devicePhoto(newId());
      kept.push(photo);
      await keepPhoto(userId, photo, uri).catch(() => Promise.reject(NO_ROOM));
    }
    return { saved: await save(), kept };
  } catch (error) {
    await Promise.allSettled(kept.map((photo) => dropPhoto(userId, photo)));
    throw error;
  }
}

/** Turns the photos that were seen into those wanted. */
export async function savePhotos<Saved>(
  subject: Subject & PhotoOwner,
  seen: readonly string[],
  wanted: readonly string[],
  saveFields?: () => Promise<Saved>,
): Promise<Saved | undefined> {
  if (wanted.length > Math.max(MAX_PHOTOS, seen.length)) throw TOO_MANY;
  const refOf = (uri: string): PhotoRef => knownRef(uri) ?? uri;
  const picked = wanted.filter((uri) => !seen.includes(uri) && !knownRef(uri));
  const { saved, kept } = await keepingPhotos(picked, async () => saveFields?.());
  const after = wanted.map((uri) => (picked.includes(uri) && kept.shift()) || refOf(uri));
  await queuePhotoEdits(subject, seen.map(refOf), after);
  return saved;
}
