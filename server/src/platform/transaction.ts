import type { Clock } from './clock';
import type { Database } from './database/database';

interface Scope {
  db: Database;
  clock: Clock;
}

/** A context whose `db` is one transaction. */
export type InTransaction<Context extends Scope = Scope> = Context & {
  /** One reading of the clock for the whole action. */
  now: Date;
  /** For what must not be seen before the rows are, and must not happen if they roll back. */
  afterCommit(effect: () => void): void;
};

export async function transact<Context extends Scope, Result>(
  context: Context,
  action: (tx: InTransaction<Context>) => Promise<Result>,
) {
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void) => void effects.push(effect);
  const result = await context.db
    .transaction()
    .execute((db) => action({ ...context, db, now: context.clock.now(), afterCommit }));
  for (const effect of effects) effect();
  return result;
}
