import { can, NOTIFICATION_KINDS, type NotificationKind } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { YardCard, YardError, YardQuery, YardSection, YardSwitch, YardText } from '@/components/ui';
import { useNotificationSettings, useUpdateNotificationSettings } from '@/hooks/notifications';
import { useHealth, useMe } from '@/hooks/use-session';
import { KINDS } from './kinds';

export function NotificationToggles(): ReactElement {
  const me = useMe();
  const settings = useNotificationSettings();
  const update = useUpdateNotificationSettings();
  const [saving, setSaving] = useState<Partial<Record<NotificationKind, boolean>>>({});
  const isMailed = useHealth()?.mail === 'sent' && !!me?.user.emailVerified;
  const kinds = NOTIFICATION_KINDS.filter((kind) => {
    const { needs } = KINDS[kind];
    return !needs || me?.memberships.some(({ role }) => can(role, needs));
  });

  async function toggle(kind: NotificationKind, wanted: boolean): Promise<void> {
    setSaving((others) => ({ ...others, [kind]: wanted }));
    // A failure shows below, and the switch goes back.
    await update.run({ [kind]: wanted }).catch(() => {});
    setSaving((others) => ({ ...others, [kind]: undefined }));
  }

  return (
    <YardSection title="Notifications">
      <YardQuery query={settings}>
        {(saved) => (
          <YardCard className="gap-1">
            {kinds.map((kind) => (
              <YardSwitch
                key={kind}
                label={KINDS[kind].label}
                hint={KINDS[kind].hint}
                value={saving[kind] ?? saved[kind]}
                onChange={(wanted) => saving[kind] === undefined && toggle(kind, wanted)}
              />
            ))}
          </YardCard>
        )}
      </YardQuery>
      <YardError error={update.failure} />
      <YardText variant="caption" className="px-1">
        {isMailed ? 'They come in the app and by mail.' : 'They come in the app only, not by mail.'}
      </YardText>
    </YardSection>
  );
}
