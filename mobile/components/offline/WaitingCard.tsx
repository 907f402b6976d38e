import { formatInstant } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast, YardCard, YardLink, YardMachinePhoto, YardText } from '@/components/ui';
import type { Waiting } from '@/hooks/waiting';
import { deviceTimeZone } from '@/lib/device/locale';
import { copyText } from '@/lib/device/share';
import { handlerOf, isDeletion } from '@/store/queue/handlers';
import { theirsOf } from '@/store/queue/rules';
import { editLines } from './describe';
import { RefusalActions } from './RefusalActions';
import { UndoDelete } from './UndoDelete';
import { UnsentChip } from './UnsentChip';

export function WaitingCard({ waiting }: { waiting: Waiting }): ReactElement {
  const { item, isHeld, photoUri } = waiting;
  const { refusal } = item;
  const reasons = Object.values(refusal?.fields ?? {});
  const { title } = handlerOf(item);
  const words = editLines(item, []);

  async function copy(): Promise<void> {
    const isCopied = await copyText([item.machineName, title, ...words].join('\n'));
    toast(isCopied ? 'Copied' : 'Select the text to copy it');
  }

  return (
    <YardCard className="gap-3">
      <View className="flex-row items-start gap-3">
        {photoUri && (
          <YardMachinePhoto uri={photoUri} category="other" className="h-14 w-14 rounded-xl" />
        )}
        <View className="flex-1 gap-1">
          <YardText variant="strong" numberOfLines={2}>
            {item.machineName}
          </YardText>
          <YardText variant="caption">{title}</YardText>
        </View>
        <UnsentChip unsent={refusal ? 'refused' : 'pending'} />
      </View>
      {editLines(item, Object.keys(theirsOf(item))).map((line) => (
        <YardText key={line} selectable>
          {line}
        </YardText>
      ))}
      <YardText variant="caption">
        Made {formatInstant(item.queuedAt, deviceTimeZone())}
        {isHeld && '. It waits for an earlier change that was not saved.'}
      </YardText>
      {refusal && (
        <>
          <YardText color="red">
            {reasons.length > 0 ? reasons.join(' ') : refusal.message}
          </YardText>
          <RefusalActions key={item.key + JSON.stringify(refusal)} {...waiting} />
          {words.length > 0 && (
            <YardLink label="Copy the details" className="-mb-2 self-start" onPress={copy} />
          )}
        </>
      )}
      {!refusal && isDeletion(item) && <UndoDelete key={item.id} item={item} />}
    </YardCard>
  );
}
