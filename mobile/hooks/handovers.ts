import {
  HANDOVER_LIMITS,
  handoverDocument,
  isSealedPhoto,
  machineTitle,
  photoEntries,
  type HandoverDirection,
  type HandoverNoteRequest,
  type HandoverRecord,
  type MoneyDocument,
  type PhotoEntry,
  type Rental,
  type RentalHandovers,
} from '@rigyard/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { addHandoverNote, fetchHandoverPhoto, fetchHandovers } from '@/api/handovers';
import { ApiFailure } from '@/lib/server/failure';
import { KEYS } from '@/store/queue/settle';
import { useQueueStore } from '@/store/queue/store';
import { useRecord, type Loaded } from './use-record';
import { useWrite, type Write } from './use-write';

const CHANGED_PHOTO = new ApiFailure({
  code: 'invalid',
  message: 'This photo is not the one that was sealed.',
});
const KEEP_PHOTO_MS = 5 * 60_000;

export const useHandovers = (rentalId = ''): Loaded<RentalHandovers> =>
  useRecord(KEYS.handovers(rentalId), () => fetchHandovers(rentalId), { enabled: !!rentalId });

/** A private photo needs the token, which neither a browser's image nor a printer sends. */
async function photoAsData(rentalId: string, entry: PhotoEntry, isSmall: boolean): Promise<string> {
  const bytes = new Uint8Array(await fetchHandoverPhoto(rentalId, entry.photoId, isSmall));
  if (!isSmall && !isSealedPhoto(entry, bytes)) throw CHANGED_PHOTO;
  return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

export const useHandoverPhoto = (
  rentalId: string,
  entry: PhotoEntry,
  isSmall: boolean,
): UseQueryResult<string> =>
  useQuery({
    // Not under the account's key, or photos would push records out of the stored cache.
    queryKey: ['handover-photo', entry.photoId, isSmall],
    queryFn: () => photoAsData(rentalId, entry, isSmall),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: KEEP_PHOTO_MS,
  });

/** The addresses of its photos that are still on this device. */
export const useWaitingPhotos = (
  rentalId: string | undefined,
  direction: HandoverDirection,
): string[] =>
  useQueueStore(
    useShallow(({ items, photoUris }) =>
      items.flatMap((item) =>
        item.kind === 'addHandoverPhoto' &&
        item.rentalId === rentalId &&
        item.direction === direction
          ? (photoUris[item.photo] ?? [])
          : [],
      ),
    ),
  );

export function usePhotoRoom(rentalId: string | undefined, direction: HandoverDirection): number {
  const sent = useHandovers(rentalId).data?.[direction].photos ?? [];
  const waiting = useWaitingPhotos(rentalId, direction);
  return HANDOVER_LIMITS.photos - sent.length - waiting.length;
}

export const useHandoverDocument = (
  rental: Rental,
): UseMutationResult<MoneyDocument, ApiFailure, RentalHandovers> =>
  useMutation({
    networkMode: 'always',
    async mutationFn(handovers: RentalHandovers) {
      const sources = new Map<string, string>();
      for (const entry of photoEntries([...handovers.out.entries, ...handovers.back.entries]))
        sources.set(entry.photoId, await photoAsData(rental.id, entry, true));
      const title = machineTitle({ name: rental.machineName, unitNumber: rental.unitNumber });
      return handoverDocument(rental, [{ title, handovers }], (id) => ({ small: sources.get(id) }));
    },
  });

export const useAddHandoverNote = ({
  id,
  machineName,
}: Rental): Write<HandoverNoteRequest, HandoverRecord> =>
  useWrite({
    what: `Adding the note on ${machineName}`,
    request: (request) => addHandoverNote(id, request),
    shown: null,
    touches: [KEYS.handovers(id)],
  });
