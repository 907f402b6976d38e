import { formatInstant, joined, type BusinessMailKind, type MailRecord } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MailChip } from '@/components/notifications/MailStatus';
import { YardButton, YardText } from '@/components/ui';

const KINDS: Record<BusinessMailKind, string> = {
  invitation: 'Invitation',
  invoice: 'Invoice',
  receipt: 'Receipt',
  creditNote: 'Credit note',
  statement: 'Statement',
  reminder: 'Reminder',
};

const SHOWN_AT_FIRST = 3;

export function MailList({
  mails,
  timeZone,
}: {
  mails: MailRecord[];
  timeZone: string;
}): ReactElement {
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {mails.slice(0, most).map((mail) => (
        <View key={mail.id} className="gap-1 border-t border-line pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <YardText variant="strong">{KINDS[mail.kind]}</YardText>
            <MailChip mail={mail} />
          </View>
          <YardText variant="caption">
            {joined(mail.to, formatInstant(mail.createdAt, timeZone), mail.problem)}
          </YardText>
        </View>
      ))}
      {mails.length > most && (
        <YardButton
          small
          variant="outline"
          label="Earlier mail"
          onPress={() => setMost(Infinity)}
        />
      )}
    </>
  );
}
