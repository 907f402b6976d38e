import { checkModel, RecordPaymentRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { ReceiveMoney } from '@/components/receipts/ReceiveMoney';
import { useBusiness } from '@/hooks/use-session';
import { useParams } from '@/lib/navigation';

function ReceiveMoneyScreen(): ReactElement | null {
  const { business } = useBusiness();
  const { customerId, invoiceId, amount, method, receivedOn, reference } =
    useParams<'/receipts/new'>();
  const typed = checkModel(RecordPaymentRequest, {
    amount: Number(amount),
    method,
    receivedOn,
    reference,
  });
  return (
    business && (
      <ReceiveMoney
        business={business}
        customerId={customerId}
        invoiceId={invoiceId}
        typed={typed.ok ? typed.value : undefined}
      />
    )
  );
}

export default withPermission('money.manage', ReceiveMoneyScreen);
