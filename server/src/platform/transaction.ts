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
  /** For a prompt to read again. It also runs if the commit's answer is lost, since the rows may be there. */
  afterCommitAttempt(effect: () => void): void;
};

export async function transact<Context extends Scope, Result>(
  context: Context,
  action: (tx: InTransaction<Context>) => Promise<Result>,
) {
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void) => void effects.push(effect);
  let prompts: typeof effects = [];
  const result = await context.db
    .transaction()
    .execute(async (db) => {
      const asked: typeof effects = [];
      const afterCommitAttempt = (prompt: () => void) => void asked.push(prompt);
      const done = await action({
        ...context,
        db,
        now: context.clock.now(),
        afterCommit,
        afterCommitAttempt,
      });
      prompts = asked;
      return done;
    })
    .finally(() => prompts.forEach((prompt) => prompt()));
  for (const effect of effects) effect();
  return result;
}

/** For an answer made of several queries, so that a commit between two of them cannot make it disagree. */
export const inOneSnapshot = <Context extends Scope, Result>(
  context: Context,
  read: (snapshot: Context) => Promise<Result>,
) =>
  context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => read({ ...context, db }));
