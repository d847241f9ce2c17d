import { randomUUID } from 'node:crypto';
import { sendMessage } from '@oddjobs/core/api/chat';
import { arrive, completeJob, startJob } from '@oddjobs/core/api/jobs';
import { listMyMatches } from '@oddjobs/core/api/matching';
import sharp from 'sharp';
import { becomeHelper, fund, offer, post } from '../../dev/server/people/errands';
import { signUp } from '../../dev/server/people/person';

export const PASSWORD = 'mango season arrives';

export const photo = await sharp({ create: { width: 64, height: 48, channels: 3, background: '#7a9a6b' } })
  .jpeg()
  .toBuffer();

let spots = 0;
let phones = 0;

/** A point in central India over 50 km from any other test's, so that their helpers never meet. */
export function freshSpot() {
  const index = spots++;
  return { lat: 19.0012 + 0.55 * Math.floor(index / 14), lng: 74.5013 + 0.6 * (index % 14) };
}

/** For a test with a database of its own, which then gets the same spots whatever ran before it. */
export function restartSpots() {
  spots = 0;
}

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / 111_195, lng });

export const newCustomer = (server, details = {}) =>
  signUp(server.url, {
    name: 'Asha Rao',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    phone: String(9_812_300_000 + phones++),
    ...details,
  });

export async function newHelper(server, home, { name = 'Ravi Kumar', ...details } = {}) {
  const helper = await newCustomer(server, { name });
  await becomeHelper(helper, {
    photo,
    bio: 'Gardens, mostly.',
    categories: ['yard'],
    home,
    radiusKm: 5,
    ...details,
  });
  return helper;
}

export const yardJob = (spot, details = {}) => ({
  title: 'Tidy the terrace garden',
  description: 'Twenty pots need weeding and fresh soil.',
  categoryId: 'yard',
  addressText: 'Flat 304, Lotus Apartments',
  budgetPaise: 500_00,
  photo,
  ...spot,
  ...details,
});

export const say = (person, matchId, text) =>
  person.call(sendMessage, { params: { matchId }, body: { key: randomUUID(), text } });

const stages = {
  async Open(job) {
    const { id, matches } = await post(job.customer, yardJob(job.spot, job.request));
    return {
      requestId: id,
      params: { requestId: id },
      matchId: matches.find((match) => match.helperId === job.helper.id).id,
    };
  },
  Offered: async (job) => ({
    offerId: (await offer(job.helper, job.matchId, { amountPaise: 500_00, ...job.offer })).id,
  }),
  Booked: async (job) => ({ orderId: (await fund(job.customer, job.offerId)).id }),
  Arrived: async ({ helper, params, spot }) => void (await helper.call(arrive, { params, body: spot })),
  InProgress: async ({ helper, params }) => void (await helper.call(startJob, { params })),
  Completed: async ({ customer, params }) => void (await customer.call(completeJob, { params })),
};

/**
 * A ₹500 Yard job, taken through the API as far as `stage`. `given` may bring the spot, customer or helper,
 * and fields of the `request` or `offer`.
 */
export async function jobAt(server, stage, given = {}) {
  const job = { spot: given.spot ?? freshSpot(), ...given };
  job.customer ??= await newCustomer(server);
  job.helper ??= await newHelper(server, job.spot);
  for (const [name, reach] of Object.entries(stages)) {
    Object.assign(job, await reach(job));
    if (name === stage) return job;
  }
  throw new Error(`No stage is called ${stage}`);
}

/** An Offered job whose `rival` is a second helper, with a match and a ₹600 offer of their own. */
export async function contestedJob(server, { spot = freshSpot(), ...given } = {}) {
  const helper = await newHelper(server, spot, { name: 'Imran Shaikh' });
  const job = await jobAt(server, 'Offered', { spot, ...given });
  const [{ id: matchId }] = (await helper.call(listMyMatches, { query: {} })).items;
  const { id: offerId } = await offer(helper, matchId, { amountPaise: 600_00 });
  return { ...job, rival: { helper, matchId, offerId } };
}
