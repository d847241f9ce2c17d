import type { Answer } from '@oddjobs/core/endpoint';
import type { getDevState } from '../../controls';

export function DemoSignIns({ signIns }: Pick<Answer<typeof getDevState>, 'signIns'>) {
  return (
    <section>
      <h2>
        Sign-ins <mark>Demo data: these people are made up</mark>
      </h2>
      <div className="records" tabIndex={0}>
        <table>
          <tbody>
            {signIns.map(({ name, role, email, password }) => (
              <tr key={email}>
                <th scope="row">{name}</th>
                <td>{role}</td>
                <td>
                  <code>{email}</code>
                </td>
                <td>
                  <code>{password}</code>
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </section>
  );
}

interface OutboxProps {
  title: string;
  items: { to: string; title: string; body: string }[];
}

export function Outbox({ title, items }: OutboxProps) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {items.length === 0 ? (
        <p>Nothing yet</p>
      ) : (
        <div className="records" tabIndex={0}>
          {items.toReversed().map((item, index) => (
            <article key={index}>
              <b>{item.title}</b> to {item.to}
              <p>{item.body}</p>
            </article>
          ))}
        </div>
      )}
    </section>
  );
}
