import type { Job } from '@oddjobs/core/api/jobs';
import { requestFields } from '@oddjobs/core/api/requests';
import { reject } from '@oddjobs/core/fields/problems';
import { formatRupees } from '@oddjobs/core/money';
import { windowProblem } from '@oddjobs/core/time';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { typedPrice } from '../offers/terms';
import { pickedPoint } from '../places/place';
import type { TimeWindow } from './time-windows';

export interface DraftPhoto {
  key: string;
  /** A local copy that outlives a restart. */
  uri: string;
  /** Set once it is uploaded. */
  url?: string;
}

/** The id that the server issued for the request, and when it will sweep the uploads made under it. */
interface Album {
  requestId: string;
  expiresAt: string;
  /** The draft's `contentOf` at the last try at posting it. */
  submitted?: string;
}

const { title, description, categoryId, photoUrls, addressText } = requestFields.shape;

const futureWindow = (now: () => Date) =>
  z
    .custom<TimeWindow>()
    .transform((window, context) => {
      const times = {
        preferredStart: new Date(window.preferredStart),
        preferredEnd: new Date(window.preferredEnd),
      };
      const fault = windowProblem(times, now());
      return fault ? reject(context, fault.problem) : window;
    })
    .nullable();

/** Checks a draft, and turns it into the body that posts it. */
export const draftForm = (now: () => Date) =>
  z
    .object({
      key: z.string(),
      album: z.custom<Album>().nullable(),
      title,
      description,
      categoryId: z.string().pipe(categoryId),
      photos: z
        .custom<DraftPhoto[]>()
        .transform((photos) => photos.flatMap(({ url }) => url ?? []))
        .pipe(photoUrls),
      location: pickedPoint,
      addressText,
      budgetPaise: typedPrice,
      window: futureWindow(now),
    })
    .transform(({ album, photos, location, window, ...fields }, context) => ({
      ...fields,
      ...location,
      ...window,
      id: album?.requestId ?? reject(context, 'photoNotUploaded'),
      photoUrls: photos,
    }));

export type Draft = z.input<ReturnType<typeof draftForm>>;
type ReadyDraft = z.output<ReturnType<typeof draftForm>>;
export type DraftForm = UseFormReturn<Draft, unknown, ReadyDraft>;

export const contentOf = (draft: Draft) => JSON.stringify({ ...draft, album: null });

export const draftPhoto = (uri: string): DraftPhoto => ({ key: crypto.randomUUID(), uri });

/** Blank, or filled in from a job to book again. */
export const newDraft = (past?: Job, categoryId = past?.categoryId): Draft => ({
  key: crypto.randomUUID(),
  album: null,
  title: past?.title ?? '',
  description: past?.description ?? '',
  categoryId: categoryId ?? '',
  photos: [],
  location: past ? { lat: past.lat, lng: past.lng } : null,
  addressText: past?.addressText ?? '',
  budgetPaise: past?.booking ? formatRupees(past.booking.payment.amountPaise).replace('₹', '') : '',
  window: null,
});

/** For when the server has swept a draft's uploads: its photos are then sent again. */
export const withoutUploads = (draft: Draft): Draft => ({
  ...draft,
  album: null,
  photos: draft.photos.map(({ uri }) => draftPhoto(uri)),
});
