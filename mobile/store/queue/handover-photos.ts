import type { HandoverDirection, Rental } from '@rigyard/core';
import { keepingPhotos } from './photo-edits';
import { enqueue } from './submit';

/** Photos whose rental may exist only once the check-out is saved. */
export interface HandoverPhotos<Saved> {
  uris: string[];
  direction: HandoverDirection;
  rentalOf: (saved: Saved) => Rental | undefined;
}

export async function saveWithHandoverPhotos<Saved>(
  groups: HandoverPhotos<Saved>[],
  save: () => Promise<Saved>,
): Promise<Saved> {
  const { saved, kept } = await keepingPhotos(
    groups.flatMap(({ uris }) => uris),
    save,
  );
  for (const { uris, direction, rentalOf } of groups) {
    const [photos, rental] = [kept.splice(0, uris.length), rentalOf(saved)];
    if (!rental?.machineId) continue;
    const { id: rentalId, ownerBusinessId: businessId, machineId, machineName, currency } = rental;
    const handover = { businessId, machineId, machineName, currency, rentalId, direction };
    for (const photo of photos) await enqueue({ ...handover, kind: 'addHandoverPhoto', photo });
  }
  return saved;
}
