import { thumbnailOf } from '@oddjobs/core/api/photos';
import { isLive, type Status } from '@oddjobs/core/job-flow';
import { statuses } from '@oddjobs/core/texts/en/statuses';
import type { ComponentChildren } from 'preact';
import { paths } from '../paths';
import { jobTitle, userName } from './words';

interface Parent {
  children: ComponentChildren;
}

export const Section = ({ title, more, children }: Parent & { title: string; more?: ComponentChildren }) => (
  <section>
    <header>
      <h2>{title}</h2>
      {more}
    </header>
    {children}
  </section>
);

/** Labelled values. One with nothing to say is left out. */
export const Facts = ({ of }: { of: Record<string, ComponentChildren> }) => (
  <dl class="facts">
    {Object.entries(of)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <div>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
  </dl>
);

export const Tag = ({ tone, children }: Parent & { tone?: 'accent' | 'good' | 'warn' | 'danger' }) => (
  <span class={`tag ${tone ?? ''}`}>{children}</span>
);

export const StatusTag = ({ status }: { status: Status }) => (
  <Tag tone={status === 'Completed' ? 'good' : isLive(status) ? 'accent' : undefined}>{statuses[status]}</Tag>
);

const stateTones = {
  Pending: 'warn',
  Checking: 'warn',
  Sending: 'warn',
  Recorded: 'good',
  Held: 'good',
  Released: 'good',
  Paid: 'good',
  Refunded: undefined,
  Rejected: 'danger',
  Failed: 'danger',
} as const;

/** The state of an order, a transfer or a payout. */
export const StateTag = ({ state }: { state: keyof typeof stateTones }) => (
  <Tag tone={stateTones[state]}>{state}</Tag>
);

export const UserLink = ({ id, name }: { id: string; name: string | null }) => (
  <a href={paths.user(id)}>{userName(name)}</a>
);

export const JobLink = ({ id, title }: { id: string; title: string | null }) => (
  <a href={paths.job(id)}>{jobTitle(title)}</a>
);

export const Photos = ({ urls }: { urls: (string | null)[] }) => (
  <div class="photos">
    {urls.map(
      (url, index) =>
        url && (
          <a href={paths.photo(url)}>
            <img src={paths.photo(thumbnailOf(url))} alt={`Photo ${index + 1}`} loading="lazy" />
          </a>
        ),
    )}
  </div>
);

/** Links that show the same page another way. */
export const Choices = (props: { label: string; current: string; hrefs: Record<string, string> }) => (
  <nav class="choices" aria-label={props.label}>
    {Object.entries(props.hrefs).map(([name, href]) => (
      <a href={href} aria-current={name === props.current}>
        {name}
      </a>
    ))}
  </nav>
);
