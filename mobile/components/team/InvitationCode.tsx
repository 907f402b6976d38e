import { INVITATION_DAYS, joinPath, ROLE_LABELS, type Invitation } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MailNotice } from '@/components/notifications/MailStatus';
import { YardButton, YardNotice, YardText } from '@/components/ui';
import { useInvitationMail } from '@/hooks/team';
import { appLink, shareLink } from '@/lib/device/share';

export function InvitationCode({ invitation }: { invitation: Invitation }): ReactElement {
  const { inviteCode, inviteEmail, role } = invitation;
  const mail = useInvitationMail(invitation);
  const [isCopied, setIsCopied] = useState(false);

  async function share(): Promise<void> {
    const outcome = await shareLink(appLink(joinPath(inviteCode)), 'Join our team on Rigyard');
    setIsCopied(outcome === 'copied');
  }

  return (
    <>
      {mail ? (
        <MailNotice mail={mail} otherwise="You can pass it on yourself." />
      ) : (
        <YardText color="muted">{`This server sends no mail, so pass it on to ${inviteEmail} yourself.`}</YardText>
      )}
      <View className="items-center gap-2 rounded-control bg-raised px-2 py-5">
        <YardText variant="label" color="muted">
          Invitation code
        </YardText>
        <YardText selectable variant="heading" className="text-center">
          {inviteCode}
        </YardText>
      </View>
      <YardText variant="caption">
        {`Whoever holds it can join as ${ROLE_LABELS[role].toLowerCase()}, once, within ${INVITATION_DAYS} days. It is not shown again.`}
      </YardText>
      {isCopied && <YardNotice tone="green" message="Link copied" />}
      <YardButton icon="share-outline" label="Share link" onPress={share} />
    </>
  );
}
