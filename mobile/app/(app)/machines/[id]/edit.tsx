import { useState, type ReactElement } from 'react';
import { valuesOf } from '@/components/machines/form-values';
import { MachineForm } from '@/components/machines/MachineForm';
import { withPermission } from '@/components/navigation/withPermission';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { updateMachine, useMachine } from '@/hooks/machines';
import { goBack, useParams } from '@/lib/navigation';

function EditMachineScreen(): ReactElement {
  const machine = useMachine(useParams<'/machines/:id/edit'>().id);
  // Edits are told from the machine as the form opened on it, whatever arrives later.
  const [seen, setSeen] = useState(machine.data);
  if (!seen && machine.data) setSeen(machine.data);
  if (!seen) return <PendingScreen back="/machines" title="Edit machine" query={machine} />;

  const back = `/machines/${seen.id}` as const;
  return (
    <MachineForm
      title="Edit machine"
      eyebrow={seen.name}
      back={back}
      currency={seen.currency}
      machine={seen}
      values={valuesOf(seen)}
      onSave={async (fields, photos) => {
        await updateMachine(seen, fields, photos);
        goBack(back);
      }}
    />
  );
}

export default withPermission('machines.manage', EditMachineScreen);
