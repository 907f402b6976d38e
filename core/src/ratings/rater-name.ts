/** "Maria Garcia" is shown as "Maria G.". An email or phone typed as a name is never shown. */
export function publicName(displayName: string | null): string {
  const [first, ...others] = (displayName ?? '')
    .split(/\s+/)
    .filter((word) => /^\p{L}/u.test(word) && !/[@\p{Nd}]/u.test(word));
  if (!first) return 'A renter';
  const [initial] = others.at(-1) ?? '';
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}
