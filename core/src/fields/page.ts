import * as z from 'zod';
import { limits } from '../limits';
import { id, instant, queryNumber } from './common';

export interface Cursor {
  createdAt: Date;
  id: string;
}

export const writeCursor = (row: Cursor) => `${row.createdAt.toISOString()}_${row.id}`;

const cursor = z
  .string()
  .regex(/^2/)
  .describe('The `nextCursor` of the page before.')
  .transform((written) => {
    const [createdAt = '', id = ''] = written.split('_');
    return { createdAt, id };
  })
  .pipe(z.object({ createdAt: instant, id }));

export const pageSize = queryNumber(z.int().min(1).max(limits.pageSize.max)).default(limits.pageSize.default);

export const pageQuery = z.object({ cursor: cursor.optional(), limit: pageSize });

export type PageQuery = z.output<typeof pageQuery>;

/** Part of a list, newest first. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
