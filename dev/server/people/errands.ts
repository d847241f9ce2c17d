import { randomUUID } from 'node:crypto';
import * as helpers from '@oddjobs/core/api/helpers';
import { postRequest } from '@oddjobs/core/api/matching';
import { makeOffer } from '@oddjobs/core/api/offers';
import { confirmOrder, createBookingOrder } from '@oddjobs/core/api/payments';
import { createAvatarUpload, createRequestUpload } from '@oddjobs/core/api/photos';
import type { CategoryId } from '@oddjobs/core/categories';
import type { Input } from '@oddjobs/core/endpoint';
import type { Point } from '@oddjobs/core/geo';
import type { Person } from './person';

// What takes a person several calls.

type Caller = Omit<Person, 'send'>;

interface HelperDetails {
  photo: Buffer;
  bio: string;
  categories: CategoryId[];
  home: Point;
  radiusKm: number;
}

export async function becomeHelper(
  person: Caller,
  { photo, bio, categories, home, radiusKm }: HelperDetails,
) {
  const { uploadUrl } = await person.call(createAvatarUpload, { body: { key: randomUUID() } });
  await person.upload(uploadUrl, photo);
  await person.call(helpers.saveHelperAbout, { body: { photoUrl: uploadUrl, bio, adultConfirmed: true } });
  await person.call(helpers.saveHelperCategories, { body: { categories } });
  await person.call(helpers.saveHelperArea, { body: { ...home, radiusKm } });
  const details = {
    method: 'upi',
    holderName: person.name,
    upiId: `${person.phone.slice(-10)}@example`,
  } as const;
  await person.call(helpers.saveHelperPayout, { body: { key: randomUUID(), details } });
}

type RequestDetails = Omit<Input<typeof postRequest>['body'], 'key' | 'id' | 'photoUrls'> & { photo: Buffer };

/** Uploads the photo, and gives the body that would post the request. */
export async function draftRequest(customer: Caller, { photo, ...fields }: RequestDetails) {
  const { uploadUrl, requestId } = await customer.call(createRequestUpload, { body: { key: randomUUID() } });
  await customer.upload(uploadUrl, photo);
  return { ...fields, key: randomUUID(), id: requestId, photoUrls: [uploadUrl] };
}

export const post = async (customer: Caller, details: RequestDetails) =>
  customer.call(postRequest, { body: await draftRequest(customer, details) });

export const offer = (helper: Caller, matchId: string, terms: Omit<Input<typeof makeOffer>['body'], 'key'>) =>
  helper.call(makeOffer, { params: { matchId }, body: { key: randomUUID(), ...terms } });

export const accept = (customer: Caller, offerId: string) =>
  customer.call(createBookingOrder, { params: { offerId }, body: { key: randomUUID() } });

export async function fund(customer: Caller, offerId: string) {
  const order = await accept(customer, offerId);
  return customer.call(confirmOrder, { params: { orderId: order.id } });
}
