import { bytesToHex, randomBytes } from '@noble/hashes/utils';

// `crypto.randomUUID` is missing from a page served over plain HTTP, as on a yard's own network.
export const newId = (): string =>
  bytesToHex(randomBytes(15)).replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
