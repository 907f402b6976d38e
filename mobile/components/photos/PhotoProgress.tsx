import type { MachineCategory } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardBar, YardButton, YardMachinePhoto, YardText } from '@/components/ui';
import { usePhotoUpload } from '@/hooks/machines';

interface Props {
  uri: string;
  number: number;
  category: MachineCategory;
}

/** Draws nothing once the photo is on the server. */
export function PhotoProgress({ uri, number, category }: Props): ReactElement | null {
  const upload = usePhotoUpload(uri);
  if (!upload) return null;
  const { progress, problem, retry } = upload;
  const percent = Math.round((progress ?? 0) * 100);
  const state = progress === null ? 'is waiting to upload' : `is uploading, ${percent}%`;
  return (
    <View className="flex-row items-center gap-3">
      <YardMachinePhoto uri={uri} category={category} className="h-12 w-12 rounded-xl" />
      <View className="flex-1 gap-2">
        <YardText variant="caption" color={problem ? 'red' : 'muted'}>
          Photo {number} {problem ? `was not saved. ${problem}` : state}
        </YardText>
        {!problem && (
          <View role="progressbar" aria-label={`Upload of photo ${number}`} aria-valuenow={percent}>
            <YardBar share={progress ?? 0} />
          </View>
        )}
      </View>
      {progress === null && <YardButton small variant="outline" label="Retry" onPress={retry} />}
    </View>
  );
}
