import { orderPhotos, photoName } from '@rigyard/core';
import { isOnDevice } from '../items';
import type { Handlers } from './handler';

export const PHOTO_HANDLERS: Handlers<'addPhoto' | 'removePhoto' | 'orderPhotos'> = {
  addPhoto: {
    title: 'New photo',
    effect: 'changes',
    shape: { photo: 'string' },
    request: ({ machineId }) => ({ method: 'POST', path: `/machines/${machineId}/photos` }),
    upload: ({ photo }) => photo,
    machineAfter: (machine, { photo }) =>
      machine && { ...machine, photos: [...machine.photos, photo] },
  },

  removePhoto: {
    title: 'Remove photo',
    effect: 'removes',
    shape: { photo: 'string' },
    request: ({ machineId, photo }) => ({
      method: 'DELETE',
      path: `/machines/${machineId}/photos/${photoName(photo)}`,
    }),
    machineAfter: (machine, { photo }) =>
      machine && { ...machine, photos: machine.photos.filter((other) => other !== photo) },
  },

  orderPhotos: {
    title: 'Photo order',
    effect: 'changes',
    shape: { photos: 'object' },
    request: ({ machineId, photos }) => ({
      method: 'PUT',
      path: `/machines/${machineId}/photos`,
      body: { photos: photos.filter((photo) => !isOnDevice(photo)) },
    }),
    machineAfter: (machine, { photos }) =>
      machine && { ...machine, photos: orderPhotos(machine.photos, photos) },
  },
};
