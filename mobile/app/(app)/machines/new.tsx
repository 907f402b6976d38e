import { machineTitle } from '@rigyard/core';
import type { ReactElement } from 'react';
import { BLANK_MACHINE, valuesLike } from '@/components/machines/form-values';
import { MachineForm } from '@/components/machines/MachineForm';
import { withPermission } from '@/components/navigation/withPermission';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { createMachine, useMachine } from '@/hooks/machines';
import { useBusiness } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

function NewMachineScreen(): ReactElement | null {
  const { like } = useParams<'/machines/new'>();
  const original = useMachine(like);
  const { business } = useBusiness();
  if (!business) return null;
  if (like && !original.data)
    return <PendingScreen back="/machines" title="New machine" query={original} />;
  return (
    <MachineForm
      title="New machine"
      eyebrow={original.data ? `Like ${machineTitle(original.data)}` : business.name}
      back="/machines"
      currency={business.currency}
      values={original.data ? valuesLike(original.data) : BLANK_MACHINE}
      onSave={async (fields, photos) =>
        router.replace(`/machines/${await createMachine(fields, photos)}`)
      }
    />
  );
}

export default withPermission('machines.manage', NewMachineScreen);
