import type { Context } from '../../context';
import { transact } from '../../platform/transaction';
import { lockUser } from '../accounts/users';
import { copyRequest } from '../requests/copy';
import { createRequest, findPosted, type NewRequest } from '../requests/create';
import type { JobRequest } from '../requests/request';
import { fillMatches } from './match-request';
import { readMatches } from './views';

const withMatches = async (context: Context, userId: string, request: Pick<JobRequest, 'id' | 'status'>) => ({
  ...request,
  matches: await readMatches(context, userId, request.id),
});

export async function postRequest(context: Context, userId: string, fields: NewRequest) {
  const posted = await transact(context, async (tx) => {
    await lockUser(tx, userId);
    const repeated = await findPosted(tx.db, userId, fields);
    if (repeated) return repeated;

    const request = await createRequest(tx, userId, fields);
    await fillMatches(tx, request);
    return request;
  });
  return withMatches(context, userId, posted);
}

export async function repostRequest(context: Context, userId: string, requestId: string, key: string) {
  const repeated = await findPosted(context.db, userId, { key });
  return repeated
    ? withMatches(context, userId, repeated)
    : postRequest(context, userId, await copyRequest(context, userId, requestId, key));
}
