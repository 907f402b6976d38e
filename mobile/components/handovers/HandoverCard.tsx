import {
  canAddToHandover,
  checkHandover,
  describeHandoverEntry,
  describeHandoverFacts,
  describeHandoverSeal,
  HANDOVER_LABELS,
  handoverFacts,
  type HandoverDirection,
  type HandoverFacts,
  type Rental,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NotLoaded, YardCard, YardLink, YardSheet, YardText, YardValueRow } from '@/components/ui';
import { useHandovers } from '@/hooks/handovers';
import { AddToHandover } from './AddToHandover';
import { HandoverPhotos } from './HandoverPhotos';
import { Signature } from './Signature';

function Facts({ facts }: { facts: HandoverFacts }): ReactElement {
  const [showsTerms, setShowsTerms] = useState(false);
  return (
    <>
      {describeHandoverFacts(facts).map(([label, value]) => (
        <YardValueRow key={label} label={label} value={value} />
      ))}
      {!!(facts.signature || facts.terms) && (
        <View className="flex-row flex-wrap items-center justify-between">
          {!!facts.terms && (
            <YardLink label="Terms as signed" onPress={() => setShowsTerms(true)} />
          )}
          {!!facts.signature && (
            <View className="w-32">
              <Signature path={facts.signature} />
            </View>
          )}
        </View>
      )}
      <YardSheet open={showsTerms} title="Terms as signed" onClose={() => setShowsTerms(false)}>
        <YardText>{facts.terms}</YardText>
      </YardSheet>
    </>
  );
}

export function HandoverCard({
  rental,
  direction,
}: {
  rental: Rental;
  direction: HandoverDirection;
}): ReactElement {
  const query = useHandovers(rental.id);
  const handovers = query.data;
  const record = handovers?.[direction];
  const facts = record && handoverFacts(record);
  return (
    <YardCard className="p-4">
      <YardText variant="strong">{`At ${HANDOVER_LABELS[direction].toLowerCase()}`}</YardText>
      {!record && <NotLoaded state={query} />}
      {facts && <Facts facts={facts} />}
      <HandoverPhotos rentalId={rental.id} direction={direction} />
      {handovers?.[direction].entries
        .filter(({ note }) => note)
        .map((entry) => (
          <View key={entry.position}>
            <YardText>{entry.note}</YardText>
            <YardText variant="caption">
              {describeHandoverEntry(entry, handovers.timeZone)}
            </YardText>
          </View>
        ))}
      {!!record?.entries.length && (
        <YardText variant="caption" color={checkHandover(record) === 'broken' ? 'red' : 'muted'}>
          {describeHandoverSeal(record)}
        </YardText>
      )}
      {rental.sides.includes('owner') && canAddToHandover(direction, rental) && (
        <AddToHandover rental={rental} direction={direction} />
      )}
    </YardCard>
  );
}
