import type { YardProfile } from '@rigyard/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { TrackRecordCard } from '@/components/ratings/TrackRecord';
import { toast, YardCard, YardRow, YardSection, YardText } from '@/components/ui';
import { call } from '@/lib/device/contact';
import { absoluteUrl } from '@/lib/server/server-url';

export function OwnerLogo({ url }: { url: string }): ReactElement {
  return (
    <Image
      source={{ uri: absoluteUrl(url) }}
      accessibilityLabel="Logo"
      contentFit="contain"
      style={{ width: 64, height: 44, borderRadius: 12, backgroundColor: 'white' }}
    />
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
