import type * as api from '@oddjobs/core/api/safety';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse } from '@oddjobs/core/errors';
import type { Insertable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import type { Reports } from '../../platform/database/tables';
import { readMessage } from '../chat/messages';
import { readSettings } from '../helpers/settings';
import { findOwnMatch } from '../matching/match';
import { findAsParty } from '../requests/request';
import { findAcquaintance } from './acquaintance';

type Evidence = Pick<Insertable<Reports>, 'authorId' | 'requestId' | 'matchId' | 'content' | 'photoUrls'>;

const listOf = (photoUrl: string | null) => (photoUrl ? [photoUrl] : []);

/** What is reported, as it stands now. A user can report only what they can see. */
async function gatherEvidence(db: Database, userId: string, subject: api.ReportSubject): Promise<Evidence> {
  switch (subject.kind) {
    case 'person': {
      const { id, name, photoUrl } = await findAcquaintance(db, userId, subject.id);
      const { bio } = await readSettings(db, id);
      return { authorId: id, content: `${name}\n${bio}`, photoUrls: listOf(photoUrl) };
    }
    case 'request': {
      const { id, customerId, title, description, photoUrls } = await findAsParty(db, subject.id, userId);
      return { authorId: customerId, requestId: id, content: `${title}\n${description}`, photoUrls };
    }
    case 'message': {
      const { id: matchId, requestId } = await findOwnMatch(db, subject.matchId, userId);
      const { senderId, text, photoUrl } = await readMessage(db, userId, matchId, subject.id);
      return { authorId: senderId, requestId, matchId, content: text ?? '', photoUrls: listOf(photoUrl) };
    }
    case 'review': {
      const review = await db
        .selectFrom('reviews')
        .selectAll()
        .where('id', '=', subject.id)
        .executeTakeFirst();
      if (!review || review.removedAt) refuse('notFound');
      const content = `${'★'.repeat(review.stars)}\n${review.comment}`;
      return { authorId: review.authorId, requestId: review.requestId, content, photoUrls: [] };
    }
  }
}

export async function fileReport(
  { db, clock, rates }: Context,
  reporterId: string,
  { subject, ...report }: Body<typeof api.report>,
) {
  // Looked for first, as what was reported may since have been blocked or taken down.
  const earlier = await db
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ reporterId, key: report.key }))
    .executeTakeFirst();
  if (earlier) return earlier;

  await rates.count('reportsByAccount', reporterId);
  const evidence = await gatherEvidence(db, reporterId, subject);
  if (evidence.authorId === reporterId) refuse('notAllowed');

  return db
    .insertInto('reports')
    .values({
      ...report,
      ...evidence,
      reporterId,
      kind: subject.kind,
      subjectId: subject.id,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.columns(['reporterId', 'key']).doUpdateSet({ key: report.key }))
    .returning('id')
    .executeTakeFirstOrThrow();
}
