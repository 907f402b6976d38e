import { thumbnailOf, type MachineCategory } from '@rigyard/core';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, ScrollView, View, type LayoutRectangle } from 'react-native';
import { YardIconButton, YardMachinePhoto, YardText } from '@/components/ui';

/** A mouse cannot swipe, so a browser gets arrows too. */
const HAS_MOUSE = Platform.OS === 'web';

interface Props {
  photos: readonly string[];
  name: string;
  category: MachineCategory;
  fit: 'cover' | 'contain';
  start?: number;
  onOpen?: (index: number) => void;
}

/** Fills its parent with photos to swipe through. */
export function PhotoPager({
  photos,
  name,
  category,
  fit,
  start = 0,
  onOpen,
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [reached, setReached] = useState(start);
  const index = Math.min(reached, photos.length - 1);
  const show = (page: number, animated = true): void =>
    scroller.current?.scrollTo({ x: page * (frame?.width ?? 0), animated });
  const step = (by: number): void => show((index + by + photos.length) % photos.length);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {frame && frame.width > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onContentSizeChange={() => show(index, false)}
          onScroll={({ nativeEvent }) =>
            setReached(Math.max(0, Math.round(nativeEvent.contentOffset.x / frame.width)))
          }
        >
          {photos.map((photo, page) => {
            const label = `${name}, photo ${page + 1} of ${photos.length}`;
            const image = (
              <View key={photo} style={{ width: frame.width, height: frame.height }}>
                <YardMachinePhoto
                  uri={Math.abs(page - index) > 1 ? thumbnailOf(photo) : photo}
                  // The small copy is often on the device already, from the list.
                  preview={thumbnailOf(photo)}
                  category={category}
                  fit={fit}
                  label={label}
                  className="flex-1"
                />
              </View>
            );
            if (!onOpen) return image;
            return (
              <Pressable
                key={photo}
                role="button"
                aria-label={`Open ${label}`}
                className="active:opacity-80"
                onPress={() => onOpen(page)}
              >
                {image}
              </Pressable>
            );
          })}
        </ScrollView>
      )}
      {photos.length > 1 && (
        <View className="absolute bottom-3 right-3 flex-row items-center rounded-full bg-canvas/80">
          {HAS_MOUSE && (
            <YardIconButton
              plain
              icon="chevron-back"
              label="Previous photo"
              onPress={() => step(-1)}
            />
          )}
          <YardText
            variant="caption"
            color="ink"
            tabular
            className={HAS_MOUSE ? '' : 'px-3 py-1.5'}
          >
            {index + 1} / {photos.length}
          </YardText>
          {HAS_MOUSE && (
            <YardIconButton
              plain
              icon="chevron-forward"
              label="Next photo"
              onPress={() => step(1)}
            />
          )}
        </View>
      )}
    </View>
  );
}
