import {
  describeHandoverEntry,
  HANDOVER_LABELS,
  photoEntries,
  type HandoverKey,
  type PhotoEntry,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  YardError,
  YardFullScreen,
  YardMachinePhoto,
  YardPressable,
  YardText,
} from '@/components/ui';
import { useHandoverPhoto, useHandovers, useWaitingPhotos } from '@/hooks/handovers';

export const PHOTO_TILE = 'h-24 w-24 rounded-xl';

interface PhotoProps {
  rentalId: string;
  entry: PhotoEntry;
  label: string;
  caption: string;
}

function WholePhoto({ rentalId, entry, label, caption }: PhotoProps): ReactElement {
  const { data, error } = useHandoverPhoto(rentalId, entry, false);
  return (
    <>
      <YardMachinePhoto
        uri={data}
        label={label}
        category="other"
        fit="contain"
        className="flex-1"
      />
      <View className="gap-3 p-6">
        <YardError error={error} />
        <YardText variant="caption">{`Added by ${caption}${data ? '. It matches its seal.' : ''}`}</YardText>
      </View>
    </>
  );
}

function SealedPhoto(photo: PhotoProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const small = useHandoverPhoto(photo.rentalId, photo.entry, true).data;
  return (
    <>
      <YardPressable label={photo.label} onPress={() => setIsOpen(true)}>
        <YardMachinePhoto uri={small} category="other" className={PHOTO_TILE} />
      </YardPressable>
      {isOpen && (
        <YardFullScreen title={photo.label} onClose={() => setIsOpen(false)}>
          <WholePhoto {...photo} />
        </YardFullScreen>
      )}
    </>
  );
}

/** Those on the server, then those that wait on this device. */
export function HandoverPhotos({ rentalId, direction }: HandoverKey): ReactElement | null {
  const handovers = useHandovers(rentalId).data;
  const waiting = useWaitingPhotos(rentalId, direction);
  const sealed = photoEntries(handovers?.[direction].entries ?? []);
  if (sealed.length + waiting.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {handovers &&
        sealed.map((entry, index) => (
          <SealedPhoto
            key={entry.photoId}
            rentalId={rentalId}
            entry={entry}
            label={`${HANDOVER_LABELS[direction]} photo ${index + 1}`}
            caption={describeHandoverEntry(entry, handovers.timeZone)}
          />
        ))}
      {waiting.map((uri) => (
        <View key={uri} className="items-center gap-1">
          <YardMachinePhoto uri={uri} category="other" className={PHOTO_TILE} />
          <YardText variant="caption" color="amber">
            Not sent yet
          </YardText>
        </View>
      ))}
    </View>
  );
}
