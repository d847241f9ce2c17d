import type { Actor } from '@oddjobs/core/job-flow';
import { statuses } from '@oddjobs/core/texts/en/statuses';
import type { Database } from '../../platform/database/database';
import { selectAudit } from '../records/audit-page';
import { Section } from '../ui/parts';
import { countOf, formatMoment } from '../ui/words';

interface Moment {
  createdAt: Date;
  what: string;
  /** In the words of whoever did it. */
  said?: string;
}

const actors: Record<Actor, string> = {
  customer: 'by the customer',
  helper: 'by the helper',
  timer: 'when its time ran out',
  operator: 'by an operator',
};

async function listMoments(db: Database, requestId: string): Promise<Moment[]> {
  const [events, bookings, disputes, deeds, reviews] = await Promise.all([
    db.selectFrom('requestEvents').selectAll().where('requestId', '=', requestId).orderBy('status').execute(),
    db.selectFrom('bookings').select('workDoneAt').where('requestId', '=', requestId).execute(),
    db.selectFrom('disputes').selectAll().where('requestId', '=', requestId).execute(),
    selectAudit(db).where('requestId', '=', requestId).execute(),
    db.selectFrom('reviews').selectAll().where('requestId', '=', requestId).execute(),
  ]);
  return [
    ...deeds.map((deed) => ({ ...deed, what: `${deed.operatorName} · ${deed.summary}`, said: deed.reason })),
    ...events.map(({ createdAt, status, actor }) => ({
      createdAt,
      what: `${status === 'Open' ? 'Posted' : `Marked ${statuses[status]}`} ${actors[actor]}`,
    })),
    ...bookings.flatMap(({ workDoneAt }) =>
      workDoneAt ? { createdAt: workDoneAt, what: 'The helper said that the work is done' } : [],
    ),
    ...disputes.map(({ createdAt, openedBy, reason }) => ({
      createdAt,
      what: `Disputed ${actors[openedBy]}`,
      said: reason,
    })),
    ...reviews.map(({ createdAt, stars, comment }) => ({
      createdAt,
      what: `Reviewed with ${countOf(stars, 'star')}`,
      said: comment,
    })),
  ].sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
}

export const showTimeline = async (db: Database, requestId: string) => (
  <Section title="Timeline">
    <ol class="timeline">
      {(await listMoments(db, requestId)).map(({ createdAt, what, said }) => (
        <li>
          {what} <small>{formatMoment(createdAt)}</small>
          {said && <blockquote class="written">{said}</blockquote>}
        </li>
      ))}
    </ol>
  </Section>
);
