import type { Business } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { FieldNote, YardButton } from '@/components/ui';
import { useRemoveLogo, useSetLogo } from '@/hooks/businesses';
import { Picture } from '@/lib/device/picture';
import { pickPhotos, type PickedPhotos } from '@/lib/photos/pick-photos';
import { absoluteUrl } from '@/lib/server/server-url';

/** On white, as it is printed. */
function Logo({ uri }: { uri: string }): ReactElement {
  return (
    <View className="rounded-control bg-ink p-4">
      <View className="h-16">
        <Picture uri={uri} label="Logo" fit="contain" />
      </View>
    </View>
  );
}

export function LogoCard({ business: { id, logoUrl } }: { business: Business }): ReactElement {
  const [picked, setPicked] = useState<PickedPhotos>();
  const [isRemoving, setIsRemoving] = useState(false);
  const uri = picked?.uris[0];
  const button = { small: true, variant: 'outline', className: 'grow' } as const;
  return (
    <>
      {logoUrl && <Logo uri={absoluteUrl(logoUrl)} />}
      <View className="flex-row flex-wrap gap-3">
        <YardButton
          {...button}
          icon="image-outline"
          label={logoUrl ? 'Change logo' : 'Add a logo'}
          onPress={() => void pickPhotos('library', 1).then(setPicked)}
        />
        {logoUrl && <YardButton {...button} label="Remove" onPress={() => setIsRemoving(true)} />}
      </View>
      <FieldNote error={picked?.problems[0]} />
      <WriteSheet
        open={!!uri}
        title="Use this logo?"
        message="It goes on the documents that you send from now on."
        confirmLabel="Use logo"
        write={useSetLogo(id)}
        input={uri}
        onClose={() => setPicked(undefined)}
      >
        {uri && <Logo uri={uri} />}
      </WriteSheet>
      <WriteSheet
        danger
        open={isRemoving}
        title="Remove the logo?"
        message="Invoices already sent keep it."
        confirmLabel="Remove logo"
        write={useRemoveLogo(id)}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}
