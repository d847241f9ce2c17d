import { windowed } from 'es-toolkit';
import { sql } from 'kysely';

/**
 * A table with the `low` and `high` of each gap between these edges, in their order. A lateral join to it reads
 * one band at a time, so a limit is met without sorting, or even finding, the rows of the later ones.
 */
export function bandsBetween(edges: number[]) {
  const values = windowed(edges, 2).map(
    (pair) => sql`(${sql.lit(Math.min(...pair))}::float8, ${sql.lit(Math.max(...pair))}::float8)`,
  );
  return sql<{ low: number; high: number }>`(values ${sql.join(values)})`.as<'band'>(sql`band (low, high)`);
}
