import type { ReactElement } from 'react';
import { EditContractForm } from '@/components/contracts/EditContractForm';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { useContract } from '@/hooks/contracts';
import { useKeptRecord } from '@/hooks/use-kept-record';
import { useParams } from '@/lib/navigation';

function EditContractScreen(): ReactElement {
  const query = useKeptRecord(useContract(useParams<'/contracts/:id/edit'>().id));
  return query.data ? (
    <EditContractForm contract={query.data} />
  ) : (
    <PendingScreen title="Edit contract" back="/contracts" query={query} />
  );
}

export default withPermission('rentals.manage', EditContractScreen);
