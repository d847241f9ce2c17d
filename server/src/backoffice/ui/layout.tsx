import type { ComponentChildren } from 'preact';
import { Html } from '../../platform/http/html';
import { paths } from '../paths';
import { Form } from './form';
import { useVisit } from './visit';

const sections = {
  Today: paths.today,
  Jobs: paths.jobs,
  Users: paths.users,
  Payouts: paths.payouts,
  Crashes: paths.crashes,
  Audit: paths.audit,
};

function Masthead() {
  const { operator, path, query } = useVisit();
  const current = Object.values(sections).findLast((href) => path.startsWith(href));
  return (
    <header class="masthead">
      <a class="brand" href={paths.today}>
        Odd Jobs <span>Back office</span>
      </a>
      {operator && (
        <>
          <form role="search" action={paths.search}>
            <input
              type="search"
              name="q"
              value={query.q}
              aria-label="Find a user or a job"
              placeholder="Name, phone, job or reference"
              required
            />
            <button>Search</button>
          </form>
          <nav aria-label="Sections">
            {Object.entries(sections).map(([name, href]) => (
              <a
                href={href}
                aria-current={href === current && (href === path ? 'page' : href !== paths.today)}
              >
                {name}
              </a>
            ))}
          </nav>
          <Form action={paths.signOut} class="sign-out">
            <span>{operator.name}</span>
            <button>Sign out</button>
          </Form>
        </>
      )}
    </header>
  );
}

function Outcome() {
  const { done, refusal, typed } = useVisit();
  if (done) {
    return (
      <p class="notice good" role="status">
        <strong>Done.</strong> {done}.
      </p>
    );
  }
  // When it is not a field that is wrong, the form itself may be gone from the page.
  const mayBeLost = refusal && Object.keys(refusal.fields).length === 0 && typed.reason;
  return (
    refusal && (
      <div class="notice danger" role="alert">
        <strong>{refusal.message}.</strong>
        {mayBeLost && <p class="written">You wrote: {typed.reason}</p>}
      </div>
    )
  );
}

interface LayoutProps {
  title: string;
  lead?: ComponentChildren;
  /** What needs a decision. It stands beside the page, or below it on a phone. */
  aside?: ComponentChildren;
  children?: ComponentChildren;
}

export const Layout = ({ title, lead, aside, children }: LayoutProps) => (
  <Html language="en" title={`${title} · Odd Jobs back office`}>
    <Masthead />
    <main class={useVisit().operator ? undefined : 'slim'}>
      <Outcome />
      <h1>{title}</h1>
      {lead && <p class="lead">{lead}</p>}
      {aside ? (
        <div class="with-aside">
          <a href="#actions">Go to the actions</a>
          <div>{children}</div>
          <section id="actions" class="panel" aria-label="Actions">
            {aside}
          </section>
        </div>
      ) : (
        children
      )}
    </main>
  </Html>
);
