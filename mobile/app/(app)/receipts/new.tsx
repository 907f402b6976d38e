import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { ReceiveMoney } from '@/components/receipts/ReceiveMoney';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

function ReceiveMoneyScreen(): ReactElement | null {
  const { business } = useBusiness();
  const { customerId } = useParams<'/receipts/new'>();
  return business && <ReceiveMoney business={business} customerId={customerId} />;
}

export default withPermission('money.manage', ReceiveMoneyScreen);
