import * as z from 'zod';
import { categoryIds } from '../categories';
import { problem } from './problems';

export const id = z.guid().toLowerCase();

export const key = id.describe(
  'A UUID that the caller makes before its first try. A repeat does nothing twice.',
);

/** An ISO 8601 string on the wire and a Date on the server. */
export const instant = z.codec(z.iso.datetime({ offset: true, ...problem('timeInvalid') }), z.date(), {
  decode: (iso) => new Date(iso),
  encode: (date) => date.toISOString(),
});

const degrees = (limit: number) =>
  z
    .number(problem('locationRequired'))
    .min(-limit, problem('pointInvalid'))
    .max(limit, problem('pointInvalid'));

export const point = z.object({ lat: degrees(90), lng: degrees(180) });

export const categoryId = z.enum(categoryIds, problem('categoryRequired'));

/** A number in a query string. Unlike `z.coerce`, this does not take an empty value for zero. */
export const queryNumber = (rule: z.ZodType<number, number>) =>
  z
    .union([z.number(), z.string().trim().min(1)])
    .transform(Number)
    .pipe(rule);
