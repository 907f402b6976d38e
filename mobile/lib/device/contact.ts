import { openURL } from 'expo-linking';

/** Dials the first number in the text, without a "(0)" after its country code or an extension. */
export function call(phone: string): Promise<unknown> {
  const [number = ''] = /\+?\d[\d\s().\p{Pd}]*/u.exec(phone.replace(/(\+\d+\s*)\(0\)/, '$1')) ?? [];
  return openURL(`tel:${number.replace(/[^+\d]/g, '')}`);
}

export const writeTo = (email: string): Promise<unknown> =>
  openURL(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
