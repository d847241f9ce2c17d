/** A table's rows: all of them, or those with these values. */
export const rowsOf = (server, table, values = {}) =>
  server.db
    .selectFrom(table)
    .selectAll()
    .where(({ and }) => and(values))
    .execute();
