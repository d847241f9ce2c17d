import { refuse } from '@oddjobs/core/errors';
import { findStep, jobFlow, type Action, type Actor, type Status } from '@oddjobs/core/job-flow';
import { sql } from 'kysely';
import type { Tx } from '../../context';

/** The row of the job's flow that allows this, or a refusal that says whether it is the person or the moment. */
export function requireStep(actor: Actor, action: Action, status: Status) {
  const isEverAllowed = jobFlow.some((step) => step.action === action && step.by.includes(actor));
  return findStep(actor, action, status) ?? refuse(isEverAllowed ? 'wrongState' : 'notAllowed');
}

export const addToTimeline = ({ db, now }: Tx, requestId: string, status: Status, actor: Actor) =>
  db.insertInto('requestEvents').values({ requestId, status, actor, createdAt: now }).execute();

/** Spelled out in the SQL, since a prepared statement can use a partial index only for constants. */
export const statusIn = (statuses: readonly Status[]) =>
  sql<boolean>`status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
