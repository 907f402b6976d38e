import type { YardProfile } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TrackRecordCard } from '@/components/ratings/TrackRecord';
import { toast, YardCard, YardRow, YardSection, YardText } from '@/components/ui';
import { call } from '@/lib/device/contact';
import { Picture } from '@/lib/device/picture';
import { absoluteUrl } from '@/lib/server/server-url';

export function OwnerLogo({ url }: { url: string }): ReactElement {
  return (
    <View className="h-11 w-16 overflow-hidden rounded-xl bg-ink">
      <Picture uri={absoluteUrl(url)} label="Logo" fit="contain" />
    </View>
  );
}

/** What a yard's page and its listings both say of it. Each part is left out while it is empty. */
export function OwnerDetails({ yard }: { yard: YardProfile }): ReactElement {
  const { trackRecord, phone, address, terms } = yard;
  return (
    <>
      {trackRecord && <TrackRecordCard record={trackRecord} />}
      {!!(phone || address) && (
        <YardSection title="Contact">
          <YardCard>
            {!!phone && (
              <YardRow
                plain
                icon="call-outline"
                title={phone}
                onPress={() => void call(phone).catch(() => toast('This device cannot make calls'))}
              />
            )}
            {!!address && <YardText selectable>{address}</YardText>}
          </YardCard>
        </YardSection>
      )}
      {!!terms && (
        <YardSection title="Terms">
          <YardCard>
            <YardText selectable color="muted">
              {terms}
            </YardText>
          </YardCard>
        </YardSection>
      )}
    </>
  );
}
