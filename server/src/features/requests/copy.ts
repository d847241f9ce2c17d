import { randomUUID } from 'node:crypto';
import { refuse } from '@oddjobs/core/errors';
import { windowProblem } from '@oddjobs/core/time';
import type { Context } from '../../context';
import { copyPhoto } from '../photos/files';
import { issueUpload } from '../photos/uploads';
import type { NewRequest } from './create';
import { findAsParty } from './request';
import { requireStep } from './status';

/** An ended request as a new one to post, with photos of its own and without a time that has passed. */
export async function copyRequest(
  context: Context,
  userId: string,
  requestId: string,
  key: string,
): Promise<NewRequest> {
  const old = await findAsParty(context.db, requestId, userId);
  requireStep(old.role, 'repost', old.status);
  const wasTakenDown = old.photoUrls.length === 0;
  if (wasTakenDown) refuse('notFound');

  const id = randomUUID();
  const photoUrls = [];
  for (const url of old.photoUrls) {
    const { uploadUrl } = await issueUpload(
      context,
      { ownerId: userId, folder: 'requests', subjectId: id },
      randomUUID(),
    );
    await copyPhoto(context, url, uploadUrl);
    photoUrls.push(uploadUrl);
  }

  const { title, description, categoryId, addressText, lat, lng, budgetPaise } = old;
  const noWindow = { preferredStart: null, preferredEnd: null };
  const { preferredStart, preferredEnd } = windowProblem(old, context.clock.now()) ? noWindow : old;
  return {
    id,
    key,
    title,
    description,
    categoryId,
    photoUrls,
    addressText,
    lat,
    lng,
    budgetPaise,
    preferredStart,
    preferredEnd,
  };
}
