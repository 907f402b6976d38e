import { INVITATION_DAYS, joinPath, ROLE_LABELS, type Invitation } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardButton, YardNotice, YardText } from '@/components/ui';
import { useHealth } from '@/hooks/use-session';
import { appLink, shareLink } from '@/lib/device/share';

export function InvitationCode({ invitation }: { invitation: Invitation }): ReactElement {
  const { inviteCode, inviteEmail, role } = invitation;
  const isMailed = useHealth()?.mail === 'sent';
  const [isCopied, setIsCopied] = useState(false);

  async function share(): Promise<void> {
    const outcome = await shareLink(appLink(joinPath(inviteCode)), 'Join our team on Rigyard');
    setIsCopied(outcome === 'copied');
  }

  return (
    <>
      <YardText color="muted">
        {isMailed
          ? `It is on its way to ${inviteEmail}. You can also pass it on yourself.`
          : `This server sends no mail, so pass it on to ${inviteEmail} yourself.`}
      </YardText>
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
