interface Command {
  description: string;
  argument?: string;
}

/** Commands that change nobody's records. Their work is in `tasks.ts`, which is slow to load. */
export const REPORTS = {
  verify: {
    description: "check every invoice's history, figures and number, and all that is derived",
  },
  rebuild: {
    description:
      'work out totals, rating tallies, rental flags and machine status again, then verify',
  },
  businesses: { description: 'list the businesses, with their usage' },
  reports: { description: 'list the ratings and replies that people have reported' },
  acts: { description: 'list what operators have done' },
} satisfies Record<string, Command>;

/** Commands that change something. Each takes `--reason`, and is recorded. */
export const ACTS = {
  'close-sign-ups': { description: 'let only invited email addresses sign up' },
  'open-sign-ups': { description: 'let anyone sign up' },
  'suspend-account': { argument: '<email|phone|id>', description: 'shut an account out' },
  'restore-account': { argument: '<email|phone|id>', description: 'let it in again' },
  'suspend-business': {
    argument: '<name|id>',
    description: 'take a business off the marketplace, and make it read-only',
  },
  'restore-business': { argument: '<name|id>', description: 'let it trade again' },
  'take-down-listing': {
    argument: '<address|id>',
    description: 'keep a machine off the marketplace',
  },
  'restore-listing': { argument: '<address|id>', description: 'let it be listed again' },
  'hide-rating': { argument: '<id>', description: 'take a rating out of all lists and averages' },
  'restore-rating': { argument: '<id>', description: 'put it back' },
  'hide-reply': { argument: '<id>', description: 'hide the reply to the rating with this id' },
  'restore-reply': { argument: '<id>', description: 'show it again' },
  'dismiss-reports': {
    argument: '<id>',
    description: "close a rating's reports, and hide nothing",
  },
  'reset-password': {
    argument: '<email>',
    description: 'give an account a new password, print it, and end its sign-ins',
  },
  'end-trial': {
    description: 'reverse all test card payments, so that the database can start live',
  },
} satisfies Record<string, Command>;

export const COMMANDS = Object.entries({ ...REPORTS, ...ACTS }) as [Task['name'], Command][];

/** A command's work, which runs in whichever process has the database. */
export interface Task {
  name: keyof typeof REPORTS | keyof typeof ACTS;
  argument: string;
  reason: string;
  by: string;
}

export interface Outcome {
  ok: boolean;
  lines: string[];
}

export const isAct = (name: Task['name']): name is keyof typeof ACTS => name in ACTS;
