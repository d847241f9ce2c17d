import { keyed } from '../../support/checks';
import { sendMessage } from '@oddjobs/core/api/chat';

export const jobPath = ({ requestId }) => `/backoffice/jobs/${requestId}`;

export const userPath = ({ id }) => `/backoffice/users/${id}`;

export const auditOf = ({ db }, subjectId) =>
  db.selectFrom('auditLog').selectAll().where('subjectId', '=', subjectId).orderBy('createdAt').execute();

export const say = (person, { matchId }, body) =>
  person.call(sendMessage, { params: { matchId }, body: keyed(body) });
