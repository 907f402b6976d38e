/**
 * The link that last reached a phone, and never a browser. The router knows its address only once
 * that screen is shown, which signing in comes before.
 */
export const lastLink: { href?: string } = {};
