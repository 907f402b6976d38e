import { photoName, PHOTOS_PATH } from '@rigyard/core';

/** The record that a file belongs to. */
export interface Owner {
  kind: AttachmentKind;
  id: string;
}

export interface KindRules {
  /** Served without a token, so its address is the secret. */
  isPublic: boolean;
  takesPdf: boolean;
}

export const ATTACHMENT_KINDS = {
  logo: { isPublic: true, takesPdf: false },
  machine_photo: { isPublic: true, takesPdf: false },
  maintenance_photo: { isPublic: true, takesPdf: false },
  handover_photo: { isPublic: false, takesPdf: false },
  machine_document: { isPublic: false, takesPdf: true },
} satisfies Record<string, KindRules>;

export type AttachmentKind = keyof typeof ATTACHMENT_KINDS;

export const EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };

export type MediaType = keyof typeof EXTENSIONS;

/** Below DATA_DIR. */
export const FOLDERS = { public: 'photos', private: 'files' };

/** Where an attachment lies, below DATA_DIR. */
export interface Paths {
  path: string;
  /** A PDF has none. */
  thumbnailPath: string | null;
}

export interface Measures {
  /** The thumbnail's included. */
  bytes: number;
  /** Of the file as stored, in hexadecimal. */
  sha256: string;
}

export interface Attachment extends Paths, Measures {
  id: string;
  mediaType: MediaType;
}

export const filesOf = ({ path, thumbnailPath }: Paths): string[] =>
  thumbnailPath ? [path, thumbnailPath] : [path];

/** Of a public attachment. */
export const publicUrlOf = ({ path }: Pick<Paths, 'path'>): string =>
  `${PHOTOS_PATH}${photoName(path)}`;
