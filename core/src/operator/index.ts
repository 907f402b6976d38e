// What people are told of the acts of whoever runs the server.

export const SIGN_UPS_CLOSED =
  'This server is closed to new accounts. If you were invited to a team, sign up with the email address that was invited.';

export const NOT_TRADING =
  'This business is suspended, and cannot take payments in the app. You can still read its invoices.';

const explained =
  (what: string) =>
  (reason: string): string =>
    `${what} ${reason && `The reason given: “${reason.replace(/\.$/, '')}”. `}Ask whoever runs this server to restore it.`;

export const accountSuspendedWords = explained(
  'This account is suspended. Nothing has been deleted.',
);

export const businessSuspendedWords = explained(
  'This business is suspended: it is off the marketplace, and its records can be read but not changed.',
);

export const listingTakenDownWords = explained('This listing has been taken off the marketplace.');
