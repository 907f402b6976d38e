import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { send } from '@/api/client';
import { ApiFailure, OFFLINE } from '@/lib/server/failure';
import { newId } from '@/lib/device/new-id';
import { inOneTab, onStoredElsewhere } from '@/lib/storage/other-tabs';
import { dropAllPhotos, dropPhoto, keptPhotoUri } from '@/lib/photos/queued-photos';
import { keysUnder, removeUnder, writeDurably } from '@/lib/storage/stored';
import { uploadForm } from '@/lib/server/upload-form';
import { useConnectionStore } from '../connection';
import { refetchTouched } from '../query-client';
import { VIEWS_OF } from '../query-keys';
import { businessOf, userIdOf, useSessionStore } from '../session';
import { inCurrency } from './currency';
import { EditQueue } from './engine';
import { isDeletion, requestFor, uploadOf } from './handlers';
import type { PhotoRef, QueueItem } from './items';
import { settle } from './settle';
import { readItem } from './stored-items';

interface QueueState {
  items: QueueItem[];
  /** Stored items that this app cannot read. They are left as they are, for one that can. */
  unreadable: number;
  /** Where each queued photo can be shown from. It outlives the upload, for a form still open. */
  photoUris: Record<PhotoRef, string>;
  upload: { itemId: string; progress: number } | null;
}

const EMPTY: QueueState = { items: [], unreadable: 0, photoUris: {}, upload: null };

export const useQueueStore = create<QueueState>(() => EMPTY);

const QUEUE_PREFIX = 'rigyard/queue/';

const prefixOf = (userId: string): string => `${QUEUE_PREFIX}${userId}/`;

/** With no prefix, the unsent work of every account on this device. */
export async function readQueue(
  prefix = QUEUE_PREFIX,
): Promise<Pick<QueueState, 'items' | 'unreadable'>> {
  const rows = await AsyncStorage.multiGet(await keysUnder(prefix));
  const texts = rows.flatMap(([, text]) => text ?? []);
  const items = texts.flatMap((text) => readItem(text) ?? []);
  return { items, unreadable: texts.length - items.length };
}

const SIGNED_OUT = new ApiFailure({ code: 'unauthenticated', message: 'Sign in to continue.' });
const PHOTO_GONE = new ApiFailure({
  code: 'invalid',
  message: 'This photo is no longer on the device. Add it again.',
});

async function sendItem(userId: string, item: QueueItem): Promise<unknown> {
  const session = useSessionStore.getState();
  if (userIdOf(session) !== userId) throw SIGNED_OUT;
  // A deletion that never left can be undone for certain.
  if (isDeletion(item) && useConnectionStore.getState().isOffline) throw OFFLINE;
  const request = { ...requestFor(item), token: session.token };
  const photo = uploadOf(item);
  if (!photo) return send(request);

  const uri = useQueueStore.getState().photoUris[photo];
  if (!uri) throw PHOTO_GONE;
  const onProgress = (progress: number): void =>
    useQueueStore.setState({ upload: { itemId: item.id, progress } });
  try {
    const body = await uploadForm({ uri, name: 'photo.jpg', type: 'image/jpeg' });
    return await send({ ...request, body, onProgress });
  } finally {
    useQueueStore.setState({ upload: null });
  }
}

async function show(userId: string, items: QueueItem[]): Promise<void> {
  let { photoUris } = useQueueStore.getState();
  for (const photo of items.map(uploadOf)) {
    if (!photo || photoUris[photo]) continue;
    const uri = await keptPhotoUri(userId, photo);
    if (uri) photoUris = { ...photoUris, [photo]: uri };
  }
  useQueueStore.setState((shown) => ({ items: replaceEqualDeep(shown.items, items), photoUris }));
}

function createQueue(userId: string): EditQueue {
  const prefix = prefixOf(userId);
  return new EditQueue({
    async load() {
      const { items, unreadable } = await readQueue(prefix);
      useQueueStore.setState({ unreadable });
      return items.map((item) => inCurrency(item, businessOf(item.businessId)?.currency));
    },
    put: (item) => writeDurably(prefix + item.id, item),
    async remove(item) {
      await AsyncStorage.removeItem(prefix + item.id);
      const photo = uploadOf(item);
      if (photo) await dropPhoto(userId, photo);
    },
    send: (item) => sendItem(userId, item),
    newId,
    inOneTab: (work) => inOneTab(prefix, work),
    onChange: (items) => show(userId, items),
    onSent: (item, answer) => settle(userId, item, answer),
    onProgress: () => void refetchTouched(VIEWS_OF.machines),
  });
}

interface Opened {
  userId: string;
  queue: EditQueue;
}

let opened: (Opened & { stopWatching: () => void }) | undefined;

export function openedQueue(): Opened {
  if (!opened) throw SIGNED_OUT;
  return opened;
}

export const flushQueue = async (): Promise<void> => opened?.queue.flush();

/** Also brings the other side of each clash up to date. */
export const recheckQueue = async (): Promise<void> => opened?.queue.recheck();

export async function openQueue(userId: string): Promise<void> {
  const queue = createQueue(userId);
  const stopWatching = onStoredElsewhere(prefixOf(userId), async () => {
    const before = useQueueStore.getState().items.length;
    await queue.load();
    // Fewer items: the other tab has sent some. More: it may be closed before it can.
    await (useQueueStore.getState().items.length < before
      ? refetchTouched(VIEWS_OF.machines)
      : queue.flush());
  });
  opened = { userId, queue, stopWatching };
  await queue.load();
}

export async function closeQueue(): Promise<void> {
  const closing = opened;
  opened = undefined;
  closing?.stopWatching();
  await closing?.queue.close();
  useQueueStore.setState(EMPTY);
}

export async function eraseQueue(userId: string): Promise<void> {
  await removeUnder(prefixOf(userId));
  await dropAllPhotos(userId);
}
