import { formatMoney, TEST_CARD_NOTE, type Invoice, type Payment } from '@rigyard/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { toast } from '@/components/ui';
import { awaitsRating } from '@/hooks/payments';
import { router } from '@/lib/navigation';

/** Follows a card payment made on this screen to its end, and opens Rate if it completed a rental. */
export function useCardOutcome(invoice: Invoice): (payment: Payment) => void {
  const [followed, follow] = useState<Payment>();
  const latest = invoice.payments.find(({ id }) => id === followed?.id) ?? followed;
  const succeededId = latest?.status === 'succeeded' ? latest.id : undefined;

  const announce = useEffectEvent(async (isStillHere: () => boolean) => {
    if (!latest) return;
    const paid = `${formatMoney(latest.amount, latest.currency)} paid`;
    toast(latest.testCard ? `${paid}. ${TEST_CARD_NOTE}` : paid);
    const { sourceType, sourceId } = invoice;
    if (sourceType !== 'rental' || !sourceId) return;
    if ((await awaitsRating(sourceId)) && isStillHere()) router.push(`/rentals/${sourceId}/rate`);
  });

  useEffect(() => {
    let isHere = true;
    if (succeededId) void announce(() => isHere);
    return () => {
      isHere = false;
    };
  }, [succeededId]);

  return follow;
}
