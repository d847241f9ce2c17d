import { markNotificationsRead } from '@oddjobs/core/api/notifications';
import { becomeHelper } from '../people/errands';
import { signUp, type Person } from '../people/person';
import type { StandIns } from '../stand-ins/parts';
import { disputedJob, jobPaidByTransfer, reviewedJob } from './jobs';
import { centre, customers, DEMO_PASSWORD, emailOf, helpers } from './neighbourhood';
import { drawPortrait } from './pictures';

const BETWEEN_JOBS_MS = 3 * 24 * 60 * 60_000;
const KM_PER_DEGREE = 110;

/** Lives the neighbourhood's last few weeks through the API, and leaves the clock at today. */
export async function seedDemo(serverUrl: string, clock: StandIns['clock']) {
  clock.advance(-BETWEEN_JOBS_MS * helpers.flatMap(({ reviews }) => reviews).length);
  const people = new Map<string, Person>();

  async function meet(name: string) {
    const details = {
      name: `${name} (demo)`,
      email: emailOf(name),
      password: DEMO_PASSWORD,
      phone: String(9_000_000_000 + people.size),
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
      const review = reviews[turn];
      if (!review) break;
      const customer = await meet(customerName);
      const amountPaise = (4 + index + 2 * turn) * 100_00;
      await reviewedJob({ customer, helper, categoryId: categories[0], amountPaise }, ...review);
      clock.advance(BETWEEN_JOBS_MS);
    }
  }

  // Two things wait for the operator.
  const helper = await meet('Imran Pasha');
  await disputedJob(
    { customer: await meet('Vikram Menon'), helper, categoryId: 'repairs', amountPaise: 450_00 },
    'The tap still drips.',
  );
  await jobPaidByTransfer(
    { customer: await meet('Farah Siddiqui'), helper, categoryId: 'assembly', amountPaise: 1200_00 },
    '412345678901',
  );

  for (const person of people.values()) await person.call(markNotificationsRead, { body: {} });
}
