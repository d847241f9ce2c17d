import * as z from 'zod';
import { categoryIds } from '../categories';
import { endpoint } from '../endpoint';
import { bankDetails } from '../fields/bank';
import { categoryId, id, instant, key, point } from '../fields/common';
import { currentPassword } from '../fields/person';
import { problem } from '../fields/problems';
import { text } from '../fields/text';
import { lengths, limits } from '../limits';
import { person } from './accounts';
import { photoUrl } from './photos';

/** The wizard's steps, in order. `onboardingStep` counts those that are done. */
export const onboardingSteps = ['about', 'categories', 'area', 'payout'] as const;

export type OnboardingStep = (typeof onboardingSteps)[number];

export const helperCard = person.extend({
  ratingAvg: z.number(),
  ratingCount: z.int(),
  jobsCompleted: z.int(),
  idChecked: z.boolean(),
});

export type HelperCard = z.input<typeof helperCard>;

const helperSettings = z.object({
  userId: id,
  bio: z.string(),
  adultConfirmed: z.boolean(),
  categories: z.array(categoryId),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeArea: z.string().nullable(),
  radiusKm: z.int(),
  payoutAccountId: id.nullable(),
  payoutMasked: z.string().nullable(),
  onboardingStep: z.int(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  jobsCompleted: z.int(),
  active: z.boolean(),
});

export type HelperSettings = z.input<typeof helperSettings>;

export const getHelperSettings = endpoint({
  method: 'GET',
  path: '/me/helper',
  summary: "The signed-in user's helper settings, as far as the wizard has got",
  response: helperSettings,
});

const saveSetting = <Body extends z.ZodType>(name: OnboardingStep | 'active', summary: string, body: Body) =>
  endpoint({ method: 'PUT', path: `/me/helper/${name}`, summary, body, response: helperSettings });

export const saveHelperAbout = saveSetting(
  'about',
  'Step 1: photo and bio. A user with no birthday confirms being 18 or older',
  z.object({
    photoUrl,
    bio: text(lengths.bio, 'bioRequired', 'bioTooLong'),
    adultConfirmed: z.boolean().default(false),
  }),
);

export const saveHelperCategories = saveSetting(
  'categories',
  'Step 2: the kinds of work',
  z.object({
    categories: z
      .array(categoryId, problem('categoriesRequired'))
      .min(1, problem('categoriesRequired'))
      .max(categoryIds.length)
      .overwrite((chosen) => categoryIds.filter((category) => chosen.includes(category))),
  }),
);

export const saveHelperArea = saveSetting(
  'area',
  'Step 3: home area and radius. The point is snapped to a grid before it is stored',
  point.extend({
    radiusKm: z
      .int(problem('radiusRange'))
      .min(limits.radiusKm.min, problem('radiusRange'))
      .max(limits.radiusKm.max, problem('radiusRange')),
  }),
);

export const saveHelperPayout = saveSetting(
  'payout',
  'Step 4: payout details, which turns helper mode on. Changing them later needs the password',
  z.object({ key, details: bankDetails, password: currentPassword.optional() }),
);

export const setHelperActive = saveSetting(
  'active',
  'Pause or resume work',
  z.object({ active: z.boolean() }),
);

export const getHelperProfile = endpoint({
  method: 'GET',
  path: '/helpers/:helperId',
  summary: "A helper's public profile",
  params: z.object({ helperId: id }),
  response: helperCard.extend({
    bio: z.string(),
    categories: z.array(categoryId),
    starCounts: z.array(z.int()).describe('How many reviews gave one star, two stars, and so on to five.'),
    memberSince: instant,
  }),
});
