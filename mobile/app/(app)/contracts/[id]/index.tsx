import type { ReactElement } from 'react';
import { ContractOverview } from '@/components/contracts/ContractOverview';
import { mainStepOf } from '@/components/contracts/ContractSteps';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { isYardSide } from '@/components/rentals/rental-words';
import { YardButton, YardScreen } from '@/components/ui';
import { useContract } from '@/hooks/contracts';
import { router, useParams } from '@/lib/navigation';

export default function ContractScreen(): ReactElement {
  const { id } = useParams<'/contracts/:id'>();
  const query = useContract(id);
  const contract = query.data;
  if (!contract) return <PendingScreen title="Contract" back="/rentals" query={query} />;
  const isOwner = contract.sides.includes('owner');
  return (
    <YardScreen
      title={isYardSide(contract) ? contract.customerName : contract.businessName}
      eyebrow={`Contract ${contract.number}`}
      back={isYardSide(contract) ? '/contracts' : '/rentals/outgoing'}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      actions={
        isOwner && (
          <YardButton
            small
            variant="outline"
            icon="create-outline"
            label="Edit or add charges"
            onPress={() => router.push(`/contracts/${id}/edit`)}
          />
        )
      }
      footer={isOwner && mainStepOf({ contract, query })}
    >
      <ContractOverview contract={contract} query={query} />
    </YardScreen>
  );
}
