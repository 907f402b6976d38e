import { IsOneOf } from '../models';
import { PageQuery } from './paging';

export const DIRECTIONS = ['asc', 'desc'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const oppositeOf = (direction: Direction): Direction =>
  direction === 'asc' ? 'desc' : 'asc';

export interface SortRule {
  /** The way it runs when no direction is asked for. */
  direction: Direction;
  label: string;
  /** Its name when it runs the other way, if that is worth offering in a menu. */
  reversed?: string;
}

/** What a list can be sorted by. The first is its usual order. */
export type Sorts<Name extends string> = Record<Name, SortRule>;

export interface ListOrder<Name extends string> {
  sort: Name;
  direction: Direction;
}

export const NEWEST_FIRST: SortRule = {
  direction: 'desc',
  label: 'Newest first',
  reversed: 'Oldest first',
};

export const sortNames = <Name extends string>(sorts: Sorts<Name>): [Name, ...Name[]] =>
  Object.keys(sorts) as [Name, ...Name[]];

/** The order that a query asks for, with what it leaves out filled in. */
export function listOrderOf<Name extends string>(
  sorts: Sorts<Name>,
  { sort = sortNames(sorts)[0], direction = sorts[sort].direction }: Partial<ListOrder<Name>>,
): ListOrder<Name> {
  return { sort, direction };
}

/** Each list adds its own `sort`. */
export class SortedQuery extends PageQuery {
  /** Left out, the sort runs its usual way. */
  @IsOneOf(DIRECTIONS, { optional: true })
  direction?: Direction;
}
