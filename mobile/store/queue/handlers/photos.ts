import { orderPhotos, photoName } from '@rigyard/core';
import { isOnDevice, type ItemOf, type PhotoRef } from '../items';
import type { Handler, Handlers } from './handler';

type Kind = 'addPhoto' | 'removePhoto' | 'orderPhotos';

const pathOf = ({ machineId, recordId }: ItemOf<Kind>): string =>
  recordId ? `/maintenance/${recordId}/photos` : `/machines/${machineId}/photos`;

/** Changes the photos of the record that the item names, or else of its machine. */
const changing = <Item extends ItemOf<Kind>>(
  change: (photos: PhotoRef[], item: Item) => PhotoRef[],
): Pick<Handler<Item>, 'machineAfter' | 'recordAfter'> => ({
  machineAfter: (machine, item) =>
    machine && !item.recordId ? { ...machine, photos: change(machine.photos, item) } : machine,
  recordAfter: (record, item) => record && { ...record, photos: change(record.photos, item) },
});

export const PHOTO_HANDLERS: Handlers<Kind> = {
  addPhoto: {
    title: 'New photo',
    effect: 'changes',
    shape: { photo: 'string' },
    request: (item) => ({ method: 'POST', path: pathOf(item) }),
    upload: ({ photo }) => photo,
    ...changing<ItemOf<'addPhoto'>>((photos, { photo }) => [...photos, photo]),
  },

  removePhoto: {
    title: 'Remove photo',
    effect: 'removes',
    shape: { photo: 'string' },
    request: (item) => ({ method: 'DELETE', path: `${pathOf(item)}/${photoName(item.photo)}` }),
    ...changing<ItemOf<'removePhoto'>>((photos, { photo }) =>
      photos.filter((other) => other !== photo),
    ),
  },

  orderPhotos: {
    title: 'Photo order',
    effect: 'changes',
    shape: { photos: 'object' },
    request: (item) => ({
      method: 'PUT',
      path: pathOf(item),
      body: { photos: item.photos.filter((photo) => !isOnDevice(photo)) },
    }),
    ...changing<ItemOf<'orderPhotos'>>((photos, item) => orderPhotos(photos, item.photos)),
  },
};
