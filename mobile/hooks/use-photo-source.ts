import { useState } from 'react';
import { useIsOffline } from '@/store/connection';

/** The first address that has not failed. All are tried again when the connection comes back. */
export function usePhotoSource(
  ...uris: (string | null | undefined)[]
): [uri: string | undefined, onError: () => void] {
  const isOffline = useIsOffline();
  const [failed, setFailed] = useState<unknown[]>([]);
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (!isOffline) setFailed([]);
  }
  const uri = uris.find((each) => each && !failed.includes(each)) ?? undefined;
  return [uri, () => setFailed([...failed, uri])];
}
