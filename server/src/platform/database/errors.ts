import { ApiError } from '@oddjobs/core/errors';
import pg from 'pg';

/** SQLSTATEs of a lost connection, a deadlock, a lack of resources, a timeout or a shutdown. */
const PASSING_FAULT = /^(08|25P03|40|53|55P03|57)/;

/** Whether trying again may work. An error that PostgreSQL did not send means that it was not reached. */
export const isOutage = (error: unknown) =>
  !(error instanceof pg.DatabaseError) ||
  PASSING_FAULT.test(error.code ?? '') ||
  // A newer server's migration has changed the columns of a statement that this connection prepared.
  error.routine === 'RevalidateCachedQuery';

export function rethrowOutage(cause: unknown): never {
  throw Object.assign(new ApiError('unavailable'), { cause });
}

export const violates = (error: unknown, constraint: string) =>
  error instanceof pg.DatabaseError && error.constraint === constraint;
