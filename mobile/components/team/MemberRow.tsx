import { dayIn, formatDay, joined, ROLE_LABELS, type Membership } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MailChip } from '@/components/notifications/MailStatus';
import { YardCard, YardChip, YardIcon, YardText } from '@/components/ui';
import { deviceTimeZone } from '@/lib/device/locale';

interface Props {
  member: Membership;
  isMe: boolean;
  onPress?: () => void;
}

export const nameOf = ({ displayName, inviteEmail }: Membership): string =>
  displayName ?? inviteEmail ?? '';

function InvitationChip({ expiresAt }: { expiresAt: string }): ReactElement {
  if (new Date(expiresAt) <= new Date()) return <YardChip tone="red" label="Invitation expired" />;
  const lastDay = formatDay(dayIn(deviceTimeZone(), expiresAt), 'D MMM');
  return <YardChip tone="amber" label={`Invited, until ${lastDay}`} />;
}

export function MemberRow({ member, isMe, onPress }: Props): ReactElement {
  const { displayName, email, phone, role, inviteExpiresAt, inviteMail } = member;
  return (
    <YardCard onPress={onPress} className="grow flex-row items-center gap-3 p-4">
      <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-raised">
        {displayName ? (
          <YardText variant="strong">{[...displayName][0]?.toUpperCase()}</YardText>
        ) : (
          <YardIcon name="mail-outline" size={18} color="muted" />
        )}
      </View>
      <View className="flex-1 gap-1">
        <YardText variant="strong" numberOfLines={2}>
          {isMe ? `${nameOf(member)} (you)` : nameOf(member)}
        </YardText>
        <YardText variant="caption" numberOfLines={1}>
          {joined(ROLE_LABELS[role], email ?? phone)}
        </YardText>
        {!!inviteExpiresAt && <InvitationChip expiresAt={inviteExpiresAt} />}
        {inviteMail && <MailChip mail={inviteMail} />}
      </View>
      {onPress && <YardIcon name="chevron-forward" size={18} color="faint" />}
    </YardCard>
  );
}
