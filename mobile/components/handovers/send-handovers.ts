import type { Rental } from '@rigyard/core';
import { get } from 'react-hook-form';
import { router } from '@/lib/navigation';
import { saveWithHandoverPhotos, type HandoverPhotos } from '@/store/queue/handover-photos';

/** One `HandoverFields` of a form. */
type Place<Saved> = Omit<HandoverPhotos<Saved>, 'uris'> & { at: string };

/** Those under a `ChosenRentalsField`. */
export const placesOfChosen = (
  chosen: { rentalId: string }[],
  rentals: Rental[],
  direction: Place<unknown>['direction'],
): Place<unknown>[] =>
  chosen.map(({ rentalId }, index) => ({
    at: `rentals.${index}.`,
    direction,
    rentalOf: () => rentals.find(({ id }) => id === rentalId),
  }));

/** Saves a form, then does what its request has no place for: queues the photos, and opens work orders. */
export async function sendHandovers<Saved>(
  values: object,
  places: Place<NoInfer<Saved>>[],
  save: () => Promise<Saved>,
): Promise<Saved> {
  const groups = places.map((place) => ({
    ...place,
    uris: get(values, `${place.at}photos`, []) as string[],
  }));
  const saved = await saveWithHandoverPhotos(groups, save);
  for (const { at, rentalOf } of places) {
    if (!get(values, `${at}needsWork`)) continue;
    const description = encodeURIComponent(get(values, `${at}condition`, ''));
    router.push(
      `/work-orders/new?machineId=${rentalOf(saved)?.machineId}&description=${description}`,
    );
  }
  return saved;
}
