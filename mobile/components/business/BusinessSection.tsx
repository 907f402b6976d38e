import { ROLE_LABELS, type Business } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardCard, YardConfirmSheet, YardRow, YardSection } from '@/components/ui';
import { useCloseBusiness, useLeaveBusiness } from '@/hooks/businesses';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

export function BusinessSection(): ReactElement {
  const { business, role, isOnlyOwner, can } = useBusiness();
  // The question keeps its business, since leaving one switches to the next.
  const [asked, setAsked] = useState<{ to: 'leave' | 'close'; business: Business }>();
  const leave = useLeaveBusiness();
  const close = useCloseBusiness();
  const question = { danger: true, open: true, onClose: () => setAsked(undefined) };

  return (
    <YardSection title="Business">
      <YardCard className="gap-2">
        {business && role && (
          <YardRow plain title={business.name} subtitle={`Your role: ${ROLE_LABELS[role]}`} />
        )}
        {business && can('business.manage') && (
          <YardRow
            plain
            title="Business details"
            subtitle={`${business.currency} · ${business.taxRatePct}% tax · address, how to pay`}
            onPress={() => router.push('/business-details')}
          />
        )}
        {can('business.manage') && (
          <YardRow
            plain
            title="Saved charges"
            subtitle="Delivery, fuel, shop labour"
            onPress={() => router.push('/saved-charges')}
          />
        )}
        <YardRow
          plain
          title={business ? 'Set up another business' : 'Set up a business'}
          subtitle={business ? undefined : 'Keep your own machines and rent them out'}
          onPress={() => router.push('/setup')}
        />
        <YardRow plain title="Join a team" onPress={() => router.push('/join')} />
        {business && !isOnlyOwner && (
          <YardRow
            plain
            title="Leave this team"
            onPress={() => setAsked({ to: 'leave', business })}
          />
        )}
        {business && can('business.close') && (
          <YardRow
            plain
            title="Close this business"
            onPress={() => setAsked({ to: 'close', business })}
          />
        )}
      </YardCard>
      {asked?.to === 'leave' && (
        <YardConfirmSheet
          {...question}
          title={`Leave ${asked.business.name}?`}
          message="Your open work orders become unassigned. You need a new invitation to come back."
          confirmLabel="Leave"
          onConfirm={() => leave.run(asked.business.id)}
        />
      )}
      {asked?.to === 'close' && (
        <YardConfirmSheet
          {...question}
          title={`Close ${asked.business.name}?`}
          message="You and the whole team lose its records for good, so export what you must keep first. Customers keep their invoices."
          confirmLabel="Close for good"
          onConfirm={() => close.run(asked.business.id)}
        />
      )}
    </YardSection>
  );
}
