import { describeDue, topicOf, type DueItem } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SheetButton } from '@/components/actions/SheetButton';
import { BareWriteButton, WriteOutcome } from '@/components/actions/WriteButton';
import { AddDocumentForm } from '@/components/machine-documents/AddDocumentForm';
import { YardButton, YardCard, YardGrid, YardText } from '@/components/ui';
import { usePlannedWork } from '@/hooks/service-plans';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { dueColor } from './due-color';
import { dueDetail } from './due-words';

interface RowProps {
  machineId: string;
  item: DueItem;
}

function WorkActions({ machineId, item }: RowProps): ReactElement {
  const order = usePlannedWork(machineId, item);
  const { type, planId } = item;
  return (
    <>
      <WriteOutcome write={order} />
      <YardGrid>
        <BareWriteButton
          small
          variant="outline"
          label="Work order"
          write={order}
          onDone={({ id }) => router.push(`/work-orders/${id}`)}
        />
        <YardButton
          small
          variant="outline"
          label="Record"
          onPress={() =>
            router.push({ pathname: '/maintenance/new', params: { machineId, type, planId } })
          }
        />
      </YardGrid>
    </>
  );
}

function DueActions({ machineId, item }: RowProps): ReactElement {
  const { documentId: renewsId, name, required } = item;
  if (!renewsId) return <WorkActions machineId={machineId} item={item} />;
  return (
    <SheetButton small variant="outline" label="Renew">
      {(close) => (
        <AddDocumentForm
          machineId={machineId}
          values={{ name, required, renewsId }}
          onDone={close}
        />
      )}
    </SheetButton>
  );
}

export function DueRow({ machineId, item }: RowProps): ReactElement {
  const canAct = useBusiness().can('machines.manage') && (item.overdue || item.dueSoon);
  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <YardText variant="strong" color={dueColor(item)}>
          {describeDue(item)}
        </YardText>
        <YardText variant="caption">{dueDetail(item)}</YardText>
      </View>
      {canAct && <DueActions key={machineId + topicOf(item)} machineId={machineId} item={item} />}
    </View>
  );
}

interface Props {
  machineId: string;
  items: DueItem[];
}

export function DueCard({ machineId, items }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <YardCard className="gap-4">
      {items.map((item) => (
        <DueRow key={topicOf(item)} machineId={machineId} item={item} />
      ))}
    </YardCard>
  );
}
