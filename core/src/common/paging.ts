import { IsText, IsWhole } from '../models';
import { LIMITS } from './limits';

export const DEFAULT_PAGE_ROWS = 50;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export class PageQuery {
  @IsWhole({ min: 1, max: LIMITS.pageRows, optional: true })
  limit?: number;

  @IsText({ max: 2000, optional: true })
  cursor?: string;
}
