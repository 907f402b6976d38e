/** Where someone was heading when they had to sign in first. */
export const returnAddress: { href: string | null } = { href: null };
