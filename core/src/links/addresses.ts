/** The server draws the pages below this path. They are no part of the app. */
export const LINK_PAGES = '/s';

export const LINK_SCRIPT = 'verify.js';

export const LINK_CLOSED =
  'This link does not open anything. Ask the business that sent it to you for a new one.';
