import { refuse } from '@oddjobs/core/errors';
import type { Selectable } from 'kysely';
import type { Tx } from '../../context';
import { lockAnyUser } from '../../features/accounts/users';
import { advance } from '../../features/jobs/advance';
import { signalChange } from '../../features/notifications/notify';
import { discardPhotos } from '../../features/photos/uploads';
import { lockRequest } from '../../features/requests/request';
import { recalculateRating } from '../../features/reviews/rating';
import type { ReportKind, Reports } from '../../platform/database/tables';

interface TakeDown {
  effect: string;
  remove: (tx: Tx, report: Selectable<Reports>, note: string) => Promise<void>;
}

export const takeDowns: Record<ReportKind, TakeDown> = {
  person: {
    effect: 'Removes the photo and bio that they have now. To stop them using the app, suspend them.',
    async remove(tx, { subjectId }) {
      const { photoUrl } = await lockAnyUser(tx, subjectId);
      await tx.db.updateTable('users').set({ photoUrl: null }).where('id', '=', subjectId).execute();
      await tx.db.updateTable('helperProfiles').set({ bio: '' }).where('userId', '=', subjectId).execute();
      if (photoUrl) await discardPhotos(tx, { url: photoUrl });
    },
  },

  request: {
    effect: 'Removes its title, description and photos, and cancels it if it is still Open.',
    async remove(tx, { subjectId }, note) {
      const request = await lockRequest(tx, subjectId);
      if (request.status === 'Open')
        await advance(tx, request, { actor: 'operator', action: 'cancel', note });
      await tx.db
        .updateTable('requests')
        .set({ title: '', description: '', photoUrls: [] })
        .where('id', '=', subjectId)
        .execute();
      await discardPhotos(tx, { subjectId });
      signalChange(tx, subjectId, [request.customerId, request.bookedHelperId ?? []].flat());
    },
  },

  message: {
    effect: 'Removes its text and photo. Both people see that a message was removed.',
    async remove(tx, { subjectId: messageId, matchId, photoUrls }) {
      const thread = await tx.db
        .updateTable('messages')
        .from('matches')
        .set({ text: null, photoUrl: null })
        .whereRef('matches.id', '=', 'matchId')
        .where('matchId', '=', matchId)
        .where('messages.id', '=', messageId)
        .returning(['channel', 'matchId'])
        .executeTakeFirstOrThrow();
      for (const url of photoUrls) await discardPhotos(tx, { url });
      tx.afterCommit(() => tx.signals.publish(thread.channel, { type: 'message', ...thread, messageId }));
    },
  },

  review: {
    effect: "Removes the review, and works out the helper's rating without it.",
    async remove(tx, { subjectId, requestId }) {
      await lockRequest(tx, requestId ?? refuse('notFound'));
      const { helperId } = await tx.db
        .updateTable('reviews')
        .set({ comment: '', removedAt: tx.now })
        .where('id', '=', subjectId)
        .returning('helperId')
        .executeTakeFirstOrThrow();
      await recalculateRating(tx, helperId);
    },
  },
};
