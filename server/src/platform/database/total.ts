import { sql, type Expression, type SqlBool } from 'kysely';

/** A column's sum, which is zero over no rows. */
export const total = (column: Expression<number | null>, filter: Expression<SqlBool> = sql.lit(true)) =>
  sql<number>`coalesce(sum(${column}) filter (where ${filter}), 0)`;
