import { photoName } from '@rigyard/core';
import { isOnDevice, type QueueItem } from '../store/queue/items';
import type { Request } from './transport';

function routeOf(item: QueueItem): Request {
  const machine = `/machines/${item.machineId}`;
  switch (item.kind) {
    case 'createMachine': {
      const { fields, machineId: id, readOn, confirmMeter } = item;
      const path = `/businesses/${item.businessId}/machines`;
      return { method: 'POST', path, body: { ...fields, id, readOn, confirmMeter } };
    }
    case 'updateMachine': {
      const { fields, base, confirmMeter } = item;
      const readOn = 'hourMeter' in fields ? item.readOn : undefined;
      return { method: 'PATCH', path: machine, body: { ...fields, base, readOn, confirmMeter } };
    }
    case 'deleteMachine':
      return { method: 'DELETE', path: machine };
    case 'createRecord': {
      const { fields, recordId: id, confirmMeter } = item;
      const path = `${machine}/maintenance`;
      return { method: 'POST', path, body: { ...fields, id, confirmMeter } };
    }
    case 'updateRecord': {
      const { fields, base, confirmMeter } = item;
      const path = `/maintenance/${item.recordId}`;
      return { method: 'PATCH', path, body: { ...fields, base, confirmMeter } };
    }
    case 'deleteRecord':
      return { method: 'DELETE', path: `/maintenance/${item.recordId}` };
    case 'addPhoto':
      return { method: 'POST', path: `${machine}/photos` };
    case 'removePhoto':
      return { method: 'DELETE', path: `${machine}/photos/${photoName(item.photo)}` };
    case 'orderPhotos': {
      const photos = item.photos.filter((photo) => !isOnDevice(photo));
      return { method: 'PUT', path: `${machine}/photos`, body: { photos } };
    }
  }
}

/** The request for a queued edit. The caller adds the token, and the file of a new photo. */
export const requestFor = (item: QueueItem): Request => ({ ...routeOf(item), key: item.key });
