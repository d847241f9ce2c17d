import { randomUUID } from 'node:crypto';
import type { postRequest } from '@oddjobs/core/api/matching';
import type { createRequestUpload } from '@oddjobs/core/api/photos';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse, refuseField } from '@oddjobs/core/errors';
import { snapToGrid, type Point } from '@oddjobs/core/geo';
import { limits } from '@oddjobs/core/limits';
import { after, windowProblem } from '@oddjobs/core/time';
import type { Context, Tx } from '../../context';
import type { Database } from '../../platform/database/database';
import { issueUpload, keepPhotos } from '../photos/uploads';
import { localityAt } from '../places/nearest';
import { findAsParty } from './request';
import { addToTimeline, requireStep } from './status';

export type NewRequest = Body<typeof postRequest>;

export async function issueRequestUpload(
  context: Context,
  ownerId: string,
  body: Body<typeof createRequestUpload>,
) {
  const album = { ownerId, folder: 'requests', subjectId: body.requestId ?? randomUUID() } as const;
  if (body.requestId) {
    const first = await context.db
      .selectFrom('uploads')
      .select('url')
      .where((eb) => eb.and(album))
      .executeTakeFirst();
    if (!first) refuse('notFound');
  }
  const { uploadUrl, subjectId } = await issueUpload(context, album, body.key);
  return { uploadUrl, requestId: subjectId };
}

/** The locality comes from the snapped point, so that it tells helpers nothing that the point does not. */
export async function locate(db: Database, { lat, lng }: Point) {
  const area = snapToGrid({ lat, lng });
  const locality = (await localityAt(db, area)) ?? refuseField('lat', 'pointOutsideIndia');
  return { lat, lng, areaLat: area.lat, areaLng: area.lng, locality };
}

/** The request that an earlier try posted, by its key or by the id that its photos carry. */
export const findPosted = (db: Database, customerId: string, either: { key: string; id?: string }) =>
  db
    .selectFrom('requests')
    .select(['id', 'status'])
    .where('customerId', '=', customerId)
    .where((eb) => eb.or({ key: either.key, id: either.id }))
    .executeTakeFirst();

async function helperToBookAgain(db: Database, customerId: string, pastRequestId: string) {
  const past = await findAsParty(db, pastRequestId, customerId);
  requireStep(past.role, 'bookAgain', past.status);
  return past.bookedHelperId;
}

async function requireRoomForRequest(db: Database, customerId: string) {
  const open = await db
    .selectFrom('requests')
    .select('id')
    .where((eb) => eb.and({ customerId, status: 'Open' }))
    .execute();
  if (open.length >= limits.openRequestsPerCustomer) refuse('tooManyOpenRequests');
}

/** Stores a request with the deadlines of one that has no helper. Matching it moves them. */
export async function createRequest(tx: Tx, customerId: string, { bookAgainFrom, ...fields }: NewRequest) {
  const { db, now } = tx;
  const badWindow = windowProblem(fields, now);
  if (badWindow) refuseField(badWindow.field, badWindow.problem);
  await requireRoomForRequest(db, customerId);
  await keepPhotos(
    tx,
    { ownerId: customerId, folder: 'requests', subjectId: fields.id },
    fields.photoUrls,
    'photoUrls',
  );

  const request = await db
    .insertInto('requests')
    .values({
      ...fields,
      ...(await locate(db, fields)),
      customerId,
      postedLat: fields.lat,
      postedLng: fields.lng,
      askedForHelperId: bookAgainFrom && (await helperToBookAgain(db, customerId, bookAgainFrom)),
      createdAt: now,
      nearbyAt: after('beforeNearby', now),
      expiresAt: after('unmatchedRequest', now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addToTimeline(tx, request.id, 'Open', 'customer');
  return request;
}
