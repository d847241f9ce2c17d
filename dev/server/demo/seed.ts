import { randomUUID } from 'node:crypto';
import { sendMessage } from '@oddjobs/core/api/chat';
import { arrive, completeJob, startJob } from '@oddjobs/core/api/jobs';
import { markNotificationsRead } from '@oddjobs/core/api/notifications';
import { writeReview } from '@oddjobs/core/api/reviews';
import type { CategoryId } from '@oddjobs/core/categories';
import { becomeHelper, fund, offer, post } from '../people/errands';
import { signUp, type Person } from '../people/person';
import type { StandIns } from '../stand-ins/parts';
import { centre, customers, DEMO_PASSWORD, emailOf, helpers, jobTitles } from './neighbourhood';
import { drawHouse, drawPortrait } from './pictures';

const BETWEEN_JOBS_MS = 3 * 24 * 60 * 60_000;
const KM_PER_DEGREE = 110;

async function finishJob(customer: Person, helper: Person, categoryId: CategoryId, amountPaise: number) {
  const { id: requestId, matches } = await post(customer, {
    ...centre,
    title: jobTitles[categoryId],
    description: 'Demo data: a made-up job, so that there is something to look at.',
    categoryId,
    addressText: '12, Demo Apartments, 5th Cross',
    budgetPaise: amountPaise,
    photo: await drawHouse(),
  });
  const matchId = matches.find(({ helperId }) => helperId === helper.id)?.id ?? '';
  await helper.call(sendMessage, {
    params: { matchId },
    body: { key: randomUUID(), text: 'I can come this afternoon.' },
  });
  await fund(customer, (await offer(helper, matchId, { amountPaise })).id);

  const params = { requestId };
  await helper.call(arrive, { params, body: centre });
  await helper.call(startJob, { params });
  await customer.call(completeJob, { params });
  return params;
}

/** Lives the neighbourhood's last few weeks through the API, and leaves the clock at today. */
export async function seedDemo(serverUrl: string, clock: StandIns['clock']) {
  clock.advance(-BETWEEN_JOBS_MS * helpers.flatMap(({ reviews }) => reviews).length);
  const people = new Map<string, Person>();

  async function meet(name: string) {
    const details = {
      name: `${name} (demo)`,
      email: emailOf(name),
      password: DEMO_PASSWORD,
      phone: `900000000${people.size}`,
    };
    const person = people.get(name) ?? (await signUp(serverUrl, details));
    people.set(name, person);
    return person;
  }

  for (const [index, { name, bio, categories, offsetKm, longHair, reviews }] of helpers.entries()) {
    const helper = await meet(name);
    const home = {
      lat: centre.lat + offsetKm[0] / KM_PER_DEGREE,
      lng: centre.lng + offsetKm[1] / KM_PER_DEGREE,
    };
    const photo = await drawPortrait(index, longHair);
    await becomeHelper(helper, { photo, bio: `${bio} (Demo data.)`, categories, home, radiusKm: 20 });

    for (const [turn, customerName] of customers.entries()) {
      const [stars, comment] = reviews[turn] ?? [];
      if (!stars) break;
      const customer = await meet(customerName);
      const params = await finishJob(customer, helper, categories[0], (4 + index + 2 * turn) * 100_00);
      await customer.call(writeReview, { params, body: { key: randomUUID(), stars, comment } });
      clock.advance(BETWEEN_JOBS_MS);
    }
  }
  for (const person of people.values()) await person.call(markNotificationsRead, { body: {} });
}
