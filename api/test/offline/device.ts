import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createTransport } from '../../../mobile/api/transport';
import { EditQueue } from '../../../mobile/store/queue/engine';
import { requestFor } from '../../../mobile/store/queue/handlers';
import { readItem } from '../../../mobile/store/queue/stored-items';

/** A photo can be told from the others by its width, after the server has re-encoded it. */
export const photoOf = (width: number) => `queued-${width}.jpg`;

async function formWith(photo: string) {
  const width = Number(/\d+/.exec(photo)[0]);
  const jpeg = await sharp({ create: { width, height: 8, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** The app's own queue and transport, on a disk that outlives restarts. */
export function deviceOf(server: { url: string }, owner, disk = new Map<string, string>()) {
  const transport = createTransport(`${server.url}/api/v1`);
  const stored = () => [...disk.values()].map((text) => readItem(text));

  const device = {
    disk,
    /** What the cache would know of the photos that have been sent. */
    addresses: new Map<string, string>(),
    queue: undefined as EditQueue,
    beforeSend: () => {},
    /** The app dies after this many more writes to its disk, and stays dead until restarted. */
    writesLeft: Infinity,
    items: () => stored().sort((a, b) => a.place - b.place),

    async restart() {
      await device.queue?.close();
      device.writesLeft = Infinity;
      const write = async (change: () => unknown) => {
        if (device.writesLeft-- <= 0) throw new Error('The app was killed');
        change();
      };
      device.queue = new EditQueue({
        load: async () => stored(),
        put: (item) => write(() => disk.set(item.id, JSON.stringify(item))),
        remove: (item) => write(() => disk.delete(item.id)),
        async send(item) {
          device.beforeSend();
          const body = item.kind === 'addPhoto' && { body: await formWith(item.photo) };
          return transport({ ...requestFor(item), ...body, token: owner.token });
        },
        newId: randomUUID,
        inOneTab: (work) => work(),
        onChange() {},
        onSent(item, answer: { photos: string[] }) {
          if (item.kind === 'addPhoto') device.addresses.set(item.photo, answer.photos.at(-1));
        },
        onProgress() {},
      });
      await device.queue.load();
    },

    edit: (machineId: string, edit) =>
      device.queue.add({
        businessId: owner.business.id,
        machineId,
        machineName: 'Digger',
        currency: 'USD',
        ...edit,
      }),
  };
  return device;
}
