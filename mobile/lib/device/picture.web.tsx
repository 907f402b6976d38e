import type { ReactElement } from 'react';
import type { PictureProps } from './picture';

export function Picture({ uri, preview, label, fit, onError }: PictureProps): ReactElement {
  const background = preview && `center / ${fit} no-repeat url(${JSON.stringify(preview)})`;
  return (
    <img
      // A recycled row would otherwise show its last photo until the next has come.
      key={uri}
      src={uri}
      alt={label}
      loading="lazy"
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit, background }}
    />
  );
}
