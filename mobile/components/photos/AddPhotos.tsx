import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CameraOff } from '@/components/device/CameraOff';
import { YardButton, YardNotice } from '@/components/ui';
import { claimResumption } from '@/lib/navigation/interruption';
import { toFailure } from '@/lib/server/failure';
import { pickPhotos, type PhotoSource } from '@/lib/photos/pick-photos';

interface Props {
  /** How many more there is room for. */
  room: number;
  onAdd: (uris: string[]) => Promise<void> | void;
  onBusyChange?: (isBusy: boolean) => void;
}

export function AddPhotos({ room, onAdd, onBusyChange }: Props): ReactElement | null {
  const [busy, setBusy] = useState<PhotoSource | null>(null);
  const [isDenied, setIsDenied] = useState(false);
  const [problems, setProblems] = useState<string[]>([]);
  const [lastRoom, setLastRoom] = useState(room);
  if (room !== lastRoom) {
    setLastRoom(room);
    if (room > lastRoom) setProblems([]);
  }

  async function add(source: PhotoSource): Promise<void> {
    setBusy(source);
    onBusyChange?.(true);
    const picked = await pickPhotos(source, room);
    setIsDenied(picked.isDenied);
    setProblems(picked.problems);
    try {
      if (picked.uris.length > 0) await onAdd(picked.uris);
    } catch (error) {
      setProblems([toFailure(error).message]);
    }
    setBusy(null);
    onBusyChange?.(false);
  }

  const resume = useEffectEvent(() => room > 0 && claimResumption() && add('interrupted'));
  useEffect(() => void resume(), []);

  const button = (source: PhotoSource) => ({
    small: true,
    variant: 'outline' as const,
    className: 'grow',
    busy: busy === source,
    disabled: busy !== null,
    onPress: () => void add(source),
  });

  if (room <= 0 && problems.length === 0) return null;
  return (
    <View className="gap-3">
      {room > 0 && (
        <View className="flex-row flex-wrap gap-3">
          <YardButton {...button('camera')} icon="camera-outline" label="Take photo" />
          <YardButton {...button('library')} icon="images-outline" label="Add photos" />
        </View>
      )}
      {isDenied && (
        <CameraOff
          purpose="photograph this machine for your team and renters"
          otherwise="go on without photos"
        />
      )}
      {problems.length > 0 && (
        <YardNotice
          tone="red"
          message={problems.join('\n')}
          action={{ label: 'Dismiss', onPress: () => setProblems([]) }}
        />
      )}
    </View>
  );
}
