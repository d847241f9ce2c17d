import type { ComponentChildren } from 'preact';
import { useVisit } from './visit';

interface TableProps<Row> {
  rows: Row[];
  /** Each heading, with its cell. On a phone a row stacks, and its cells carry their headings. */
  columns: Record<string, (row: Row) => ComponentChildren>;
  /** The headings of the columns that line up on the right. */
  figures?: string[];
  empty?: string;
}

export function Table<Row>({ rows, columns, figures = [], empty }: TableProps<Row>) {
  if (rows.length === 0) return <p class="empty">{empty}</p>;
  const classOf = (heading: string) => (figures.includes(heading) ? 'figure' : undefined);
  return (
    <table>
      <thead>
        <tr>
          {Object.keys(columns).map((heading) => (
            <th class={classOf(heading)}>{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr>
            {Object.entries(columns).map(([heading, cell]) => (
              <td class={classOf(heading)} data-heading={heading}>
                {cell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function Pager({ nextCursor, name = 'cursor' }: { nextCursor: string | null; name?: string }) {
  const { path, query } = useVisit();
  if (!query[name] && !nextCursor) return null;
  return (
    <nav class="choices" aria-label="Pages">
      {query[name] && <a href={path}>First page</a>}
      {nextCursor && (
        <a href={`${path}?${name}=${nextCursor}`} rel="next">
          Next page
        </a>
      )}
    </nav>
  );
}
