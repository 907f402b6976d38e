import type { ReactNode } from 'react';
import type { Color } from '@/constants/theme';
import type { Href } from '@/lib/navigation';

type Words<Item> = (item: Item) => string | false | null | undefined;

export interface Column<Item, Sort extends string = string> {
  title: string;
  /** Its place in a phone's row, where details share a line. Without one, only the table shows it. */
  place?: 'title' | 'detail' | 'status' | 'figure';
  text?: Words<Item>;
  /** In place of `text`, for a status. */
  chips?: (item: Item) => ReactNode;
  /** A second line, in the table. */
  under?: Words<Item>;
  /** The words for a phone's row, which has no headings to explain `text`. */
  inRow?: Words<Item>;
  color?: (item: Item) => Color | undefined;
  /** Aligned right, and never cut short. A figure is, unless it says otherwise. */
  numeric?: boolean;
  /** Its share of the table's width. The usual is 1. */
  share?: number;
  /** Left out of a table that is short of room. */
  optional?: boolean;
  sort?: Sort;
}

/** Rows are drawn again whenever it changes, so keep it in a constant or a memo. */
export interface Table<Item, Sort extends string = string> {
  /** Names the table for a screen reader. */
  label: string;
  columns: Column<Item, Sort>[];
  /** Undefined for a record that this person cannot open. */
  hrefOf: (item: Item) => Href | undefined;
  /** `className` gives its size and corners. */
  thumbnail?: (item: Item, className: string) => ReactNode;
}

export const isNumeric = <Item>({ numeric, place }: Column<Item>): boolean =>
  numeric ?? place === 'figure';

export const titleOf = <Item>({ columns }: Table<Item>, item: Item): string =>
  columns.find(({ place }) => place === 'title')?.text?.(item) || '';
