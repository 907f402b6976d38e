/** A phone keeps each screen's focus by itself. */
export function useKeptFocus(): void {}
