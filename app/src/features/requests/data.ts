import { getJob } from '@oddjobs/core/api/jobs';
import { listRequestMatches, postRequest } from '@oddjobs/core/api/matching';
import { listMyRequests } from '@oddjobs/core/api/requests';
import type { Client } from '@oddjobs/core/client';
import type { Input } from '@oddjobs/core/endpoint';
import { codeOf } from '../../api/failure';
import { useWrite, type WriteOptions } from '../../api/use-write';
import { contentOf, type Draft, type DraftForm } from './draft';

/** The request that a try whose answer was lost made of this draft, if any. */
export async function findPosted(call: Client, { album }: Draft) {
  if (!album?.submitted) return undefined;
  return call(getJob, { params: { requestId: album.requestId } }).catch((failure: unknown) => {
    if (codeOf(failure) !== 'notFound') throw failure;
    return undefined;
  });
}

export const editedSinceSubmit = (draft: Draft) => draft.album?.submitted !== contentOf(draft);

interface Posted {
  requestId: string;
  /** It is an earlier version of the draft that got through. */
  withoutEdits: boolean;
}

/** The matches come in the same answer, so Matching opens with them. */
export const usePostRequest = (form: DraftForm, options: WriteOptions<Posted>) =>
  useWrite(async ({ call, refresh }, body: Input<typeof postRequest>['body'], content: string) => {
    const draft = form.getValues();
    const earlier = draft.album?.submitted !== content && (await findPosted(call, draft));
    if (earlier) return { requestId: earlier.id, withoutEdits: true };

    form.setValue('album.submitted', content);
    const { id, matches } = await call(postRequest, { body });
    await refresh.put(listRequestMatches, matches, { params: { requestId: id } });
    void refresh.reads(listMyRequests);
    // The toast's Retry sends what was submitted, whatever has been typed since.
    return { requestId: id, withoutEdits: editedSinceSubmit(form.getValues()) };
  }, options);
