import { isDay } from '@rigyard/core';
import type { ReactElement } from 'react';
import { NewHireForm } from '@/components/contracts/NewHireForm';
import { withPermission } from '@/components/navigation/withPermission';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

function NewHireScreen(): ReactElement | null {
  const { customerId, machineId, from } = useParams<'/contracts/new'>();
  const { business } = useBusiness();
  return (
    business && (
      <NewHireForm
        business={business}
        customerId={customerId}
        machineId={machineId}
        from={isDay(from) ? from : undefined}
      />
    )
  );
}

export default withPermission('rentals.manage', NewHireScreen);
