import type { SCREENS } from '@/app/routes';

type Screens = typeof SCREENS;

/** An address as the table has it, such as `/invoices/:id`. */
export type Path = Exclude<keyof Screens, '*'>;

type Filled<Text> = Text extends `${infer Start}:${string}/${infer Rest}`
  ? `${Start}${string}/${Filled<Rest>}`
  : Text extends `${infer Start}:${string}`
    ? `${Start}${string}`
    : Text & string;

type NamesIn<Text> = Text extends `${string}:${infer Name}/${infer Rest}`
  ? Name | NamesIn<Rest>
  : Text extends `${string}:${infer Name}`
    ? Name
    : never;

type QueryName<At extends Path> = Extract<
  Screens[At],
  { query: readonly string[] }
>['query'][number];

export type Query<At extends Path = Path> = Partial<Record<QueryName<At>, string>>;

export type Params<At extends Path> = Record<NamesIn<At>, string> & Query<At>;

type HrefTo<At extends Path> =
  | Filled<At>
  | `${Filled<At>}?${QueryName<At>}=${string}`
  | { pathname: Filled<At>; params: Query<At> };

export type Href = { [At in Path]: HrefTo<At> }[Path];

type Match<Given, At extends Path = Path> = At extends unknown
  ? Exclude<Extract<Given, HrefTo<At>>, `${Filled<At>}/${string}`>
  : never;

/**
 * `Href` alone lets a parameter swallow slashes, and so would take `/invoices/1/misspelt`.
 * This is never a union: crossing two unions of addresses costs the compiler gigabytes.
 */
export type Known<Given> = Href extends Given
  ? unknown
  : [Match<Given>] extends [never]
    ? never
    : unknown;

export function toAddress(href: Href): string {
  if (typeof href === 'string') return href;
  const query = Object.entries<string | undefined>(href.params).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `${href.pathname}?${query.join('&')}`;
}

// Web and Expo Go links name a host, and Expo Go's own part ends at `/--`.
const BEFORE_ADDRESS = /^(?:(?:https?|exps?):\/\/[^/?#]*(?:\/--(?=[/?]|$))?|[\w.+-]+:)?\/*/i;

/** The address in a link from outside: the system's, a label's or a notification's. */
export const addressIn = (link: string): Href =>
  link.replace(BEFORE_ADDRESS, '/').replace(/#.*/, '') as Href;
