import { sql, type Compilable, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely';
import type { DB } from './tables';

/** Stands for each value while the query is built. */
export type Slots<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Slot {
  constructor(readonly name: PropertyKey) {}
}

/** Statement names by their SQL. */
export const statementNames = new Map<string, string>();

/** For hot queries: Kysely compiles it once, and each connection parses and plans it once. */
export function prepared<Values extends object, Row>(
  build: (db: Kysely<DB>, slots: Slots<Values>) => Compilable<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;

  return async (db: Kysely<DB>, values: Values) => {
    if (!compiled) {
      const slots = new Proxy({} as Slots<Values>, { get: (_, name) => sql.val(new Slot(name)) });
      compiled = build(db, slots).compile();
      if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `q${statementNames.size}`);
    }
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    const { query, queryId } = compiled;
    return (await db.executeQuery<Row>({ query, queryId, sql: compiled.sql, parameters })).rows;
  };
}
