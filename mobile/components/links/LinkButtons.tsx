import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { toast, YardButton, YardError, YardText } from '@/components/ui';
import { useCreateLink, useSharing, type Shareable } from '@/hooks/links';
import { copyText, hasShareSheet, openShareSheet } from '@/lib/device/share';
import { SHARING_WORDS } from './sharing-words';

interface Props {
  record: Shareable;
  title: string;
  /** Buttons that go first in the row. */
  children: ReactNode;
}

export function LinkButtons({ record, title, children }: Props): ReactElement {
  const create = useCreateLink(record);
  const linksAreLocal = useSharing(record).data?.linksAreLocal;
  // Safari shares and copies only straight after a tap, so the link is kept for a second one.
  const [url, setUrl] = useState<string>();

  async function handOver(how: (link: string) => Promise<unknown>): Promise<void> {
    const link = url ?? (await create.run({}).catch(() => undefined))?.url;
    if (!link) return;
    setUrl(link);
    await how(link);
  }

  const copy = async (link: string): Promise<void> =>
    toast((await copyText(link)) ? 'Link copied' : 'The link is ready. Tap again to copy it.');
  // A browser also refuses when the person closes its sheet.
  const share = (link: string): Promise<unknown> => openShareSheet(link, title).catch(() => {});

  return (
    <>
      <YardText variant="caption" color={linksAreLocal ? 'amber' : undefined}>
        {linksAreLocal
          ? 'This server has no public address, so its links open only on this computer.'
          : SHARING_WORDS[record.kind].opens}
      </YardText>
      <View className="flex-row flex-wrap gap-2">
        {children}
        {hasShareSheet() && (
          <YardButton
            small
            variant="outline"
            className="grow"
            label="Share"
            onPress={() => handOver(share)}
          />
        )}
        <YardButton
          small
          variant="outline"
          className="grow"
          label="Copy link"
          onPress={() => handOver(copy)}
        />
      </View>
      <YardError error={create.failure} />
      {!!url && (
        <YardText selectable variant="caption">
          {url}
        </YardText>
      )}
    </>
  );
}
