import { ApiError, refuse } from '@oddjobs/core/errors';
import { id, key } from '@oddjobs/core/fields/common';
import { fieldProblems } from '@oddjobs/core/fields/problems';
import { text } from '@oddjobs/core/fields/text';
import { lengths } from '@oddjobs/core/limits';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context, Tx } from '../context';
import { transact } from '../platform/transaction';

/** A posted form, as it was typed. */
export type Typed = Partial<Record<string, string>>;

export interface Instruction {
  subjectId: string;
  /** The operator's reason, which the people concerned are told. */
  note: string;
  typed: Typed;
}

/** What the audit log keeps. The log is never erased, so the summary names nobody. */
interface Deed {
  summary: string;
  requestId?: string | null;
  userId?: string | null;
}

/** Something that an operator can do. `run` checks the state, makes the change and tells the people concerned. */
export interface Action {
  name: string;
  label: string;
  isDestructive?: boolean;
  run: (tx: Tx, instruction: Instruction) => Promise<Deed>;
}

export function read<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalidInput', fieldProblems(result.error));
  return result.data;
}

const everyForm = z.object({ key, subjectId: id, reason: text(lengths.reason, 'reasonLength') });

/** The one way that an action runs: with a reason, once for its form, and in one transaction with its log entry. */
export async function perform(context: Context, operatorId: string, action: Action, typed: Typed) {
  const { key, subjectId, reason } = read(everyForm, typed);

  await transact(context, async (tx) => {
    // The second of a double click waits here, and then finds the first one's entry.
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx.db);
    const earlier = await tx.db.selectFrom('auditLog').selectAll().where('id', '=', key).executeTakeFirst();
    if (earlier?.action === action.name && earlier.subjectId === subjectId) return;
    if (earlier) refuse('keyReused');

    const deed = await action.run(tx, { subjectId, note: reason, typed });
    await tx.db
      .insertInto('auditLog')
      .values({ ...deed, id: key, operatorId, action: action.name, subjectId, reason, createdAt: tx.now })
      .execute();
  });
  return key;
}
