import { formatInstant, formatMoney, shortSeal, type HistoryCheck } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  YardConfirmSheet,
  YardDivider,
  YardIcon,
  YardNotice,
  YardRow,
  YardSheet,
  YardText,
} from '@/components/ui';
import { useAcceptLoss, type CheckedInvoice } from '@/hooks/invoices';
import { seenSealOf, type Seen, type SeenSeal } from '@/lib/money/seen-seals';

const MISMATCH = 'History does not match';
const MOST_PROBLEMS = 4;

/** What this device made of a sealed history. */
export interface Verdict {
  /** Of the invoice, receipt or customer. */
  id: string;
  timeZone: string;
  check: HistoryCheck;
  seen?: Seen;
  /** What the device would remember of the history that is shown. */
  standing?: SeenSeal;
}

export const verdictOn = ({ invoice, check, seen }: CheckedInvoice): Verdict => ({
  id: invoice.id,
  timeZone: invoice.timeZone,
  check,
  seen,
  standing: seenSealOf(invoice),
});

function describeSeenSeal({ seal, number, balance, currency }: SeenSeal): string {
  const standing =
    currency &&
    balance !== undefined &&
    `, when ${number} stood at ${formatMoney(balance, currency)}`;
  return `seal ${shortSeal(seal)}${standing || ''}`;
}

export function HistoryVerified({ timeZone, check, seen }: Verdict): ReactElement | null {
  const [isExplained, setIsExplained] = useState(false);
  if (check.status !== 'verified') return null;
  const { seal } = check;
  return (
    <View className="-mb-2 gap-2">
      <YardDivider />
      <YardRow
        plain
        left={<YardIcon name="shield-checkmark" color="green" />}
        title="History verified"
        subtitle={`Seal ${shortSeal(seal)}`}
        onPress={() => setIsExplained(true)}
      />
      <YardSheet open={isExplained} title="About the seal" onClose={() => setIsExplained(false)}>
        <YardText>
          Each entry of the history seals all that came before it. This device has worked out every
          seal and every total again, and they agree.
        </YardText>
        <YardText>
          The business and the customer see the same seal. If yours match, you are looking at the
          same record. This device remembers it, and warns you if it ever disappears.
        </YardText>
        <YardText selectable variant="caption" tabular>
          {seal.replace(/(.{8})(?!$)/g, '$1 ')}
        </YardText>
        {seen?.lost && (
          <YardNotice
            tone="amber"
            message={
              `This device once saw ${describeSeenSeal(seen.lost)}. You accepted a history ` +
              `without it on ${formatInstant(seen.lost.acceptedAt, timeZone)}.`
            }
          />
        )}
      </YardSheet>
    </View>
  );
}

interface LossProps {
  id: string;
  lastSeen: SeenSeal;
  shown?: SeenSeal;
  /** The whole invoice is gone, and not only an entry. */
  isGone?: boolean;
}

/** Only a person can tell a restored backup from a rewrite, so the warning stays until they say. */
export function HistoryLoss({ id, lastSeen, shown, isGone }: LossProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const accept = useAcceptLoss(id);
  const loss = isGone
    ? 'This invoice was verified here before, and now it is gone.'
    : 'An entry that was seen here before is gone.';
  return (
    <>
      <YardNotice
        tone="red"
        title={MISMATCH}
        message={
          `${loss} This device last saw ${describeSeenSeal(lastSeen)}.\n` +
          'Either the server was restored from an older backup, or the record was rewritten. ' +
          'Ask whoever runs the server.'
        }
        action={{ label: 'It was a restored backup', onPress: () => setIsAsking(true) }}
      />
      <YardConfirmSheet
        danger
        open={isAsking}
        title="Accept the record as it is?"
        message={
          'The warning goes, on this device only. Nothing that was lost comes back: compare with ' +
          'your receipts, and see that whatever is missing is recorded again.'
        }
        confirmLabel="Accept"
        onConfirm={() => accept(shown)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** A history that fails its own seals or sums cannot be accepted. */
export function HistoryWarning({ id, check, seen, standing }: Verdict): ReactElement | null {
  if (check.status === 'replaced' && seen?.last) {
    return <HistoryLoss id={id} lastSeen={seen.last} shown={standing} />;
  }
  if (check.status === 'needs_update') {
    return (
      <YardNotice
        tone="amber"
        title="Update the app"
        message="Part of this history was made by a newer Rigyard, so this app cannot check it or show all of it."
      />
    );
  }
  if (check.status !== 'broken') return null;
  const advice =
    'Do not rely on these figures until you have compared them with a printed copy. ' +
    'Tell whoever runs the server.';
  const message = [...check.problems.slice(0, MOST_PROBLEMS), advice].join('\n');
  return <YardNotice tone="red" title={MISMATCH} message={message} />;
}
