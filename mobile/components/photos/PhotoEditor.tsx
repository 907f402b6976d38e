import { MAX_PHOTOS, thumbnailOf, type MachineCategory } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  YardButton,
  YardIconButton,
  YardMachinePhoto,
  YardPressable,
  YardText,
} from '@/components/ui';
import { AddPhotos } from './AddPhotos';

interface Props {
  photos: readonly string[];
  category: MachineCategory;
  /** The first photo stands for the machine. */
  hasCover?: boolean;
  onChange: (photos: string[]) => void;
  onAdd: (uris: string[]) => void;
  onBusyChange: (isBusy: boolean) => void;
}

/** The wanted photos in order. Nothing is sent until the form is saved. */
export function PhotoEditor({
  photos,
  category,
  hasCover = true,
  onChange,
  ...adding
}: Props): ReactElement {
  const [chosen, setChosen] = useState('');
  const place = photos.indexOf(chosen);
  const others = photos.filter((photo) => photo !== chosen);
  const moveTo = (at: number): void =>
    onChange([...others.slice(0, at), chosen, ...others.slice(at)]);

  return (
    <View className="gap-3">
      {place < 0 ? (
        <View className={`justify-center ${photos.length > 0 ? 'min-h-[44px]' : ''}`}>
          <YardText variant="caption">
            {photos.length === 0
              ? `Up to ${MAX_PHOTOS}. ${hasCover ? 'The first is the cover that renters see.' : 'Renters do not see them.'}`
              : `${photos.length} of ${MAX_PHOTOS}. Tap one to move or remove it.`}
          </YardText>
        </View>
      ) : (
        <View className="flex-row items-center gap-2">
          {photos.length > 1 && (
            <>
              <YardIconButton
                icon="arrow-back"
                label="Move earlier"
                disabled={place === 0}
                onPress={() => moveTo(place - 1)}
              />
              <YardIconButton
                icon="arrow-forward"
                label="Move later"
                disabled={place === others.length}
                onPress={() => moveTo(place + 1)}
              />
            </>
          )}
          <YardButton
            small
            variant="outline"
            className="flex-1"
            label={hasCover ? 'Make cover' : 'Move first'}
            disabled={place === 0}
            onPress={() => moveTo(0)}
          />
          <YardIconButton
            icon="trash-outline"
            label="Remove photo"
            onPress={() => onChange(others)}
          />
        </View>
      )}
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <View key={photo} className="w-1/3 p-1">
              <YardPressable
                label={hasCover && index === 0 ? 'Photo 1, the cover' : `Photo ${index + 1}`}
                selected={photo === chosen}
                onPress={() => setChosen(photo === chosen ? '' : photo)}
                className={`overflow-hidden rounded-control border-2 ${photo === chosen ? 'border-ink' : 'border-line'}`}
              >
                <YardMachinePhoto
                  uri={thumbnailOf(photo)}
                  category={category}
                  className={`aspect-square w-full ${place < 0 || photo === chosen ? 'opacity-100' : 'opacity-50'}`}
                />
                {hasCover && index === 0 && (
                  <View className="absolute bottom-1.5 left-1.5 rounded-full bg-canvas/80 px-2.5 py-1">
                    <YardText variant="label" color="ink">
                      Cover
                    </YardText>
                  </View>
                )}
              </YardPressable>
            </View>
          ))}
        </View>
      )}
      <AddPhotos room={MAX_PHOTOS - photos.length} {...adding} />
    </View>
  );
}
