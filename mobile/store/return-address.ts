/** Where someone was heading when they had to sign in first. */
export const returnAddress: { href: string | null } = { href: null };

export const isHeadingToJoin = (): boolean => returnAddress.href?.startsWith('/join?') ?? false;

export const isHeadingToRate = (): boolean => returnAddress.href?.startsWith('/rate?') ?? false;
