import { chunk, range } from 'es-toolkit';
import { createDice } from './dice';

export const categories = ['yard', 'moving', 'repairs'];

export function createWorldDice(seed) {
  const { between, pick, whole } = createDice(seed);
  const hex = () =>
    whole(0, 2 ** 32 - 1)
      .toString(16)
      .padStart(8, '0');
  return {
    between,
    pick,
    id: () => `${hex()}-0000-4000-8000-0000${hex()}`,
    /** A town: crowded in the middle, and thinning out to about 80 km. */
    around({ lat, lng }) {
      const [degrees, bearing] = [0.75 * between(0, 1) ** 3, between(0, 2 * Math.PI)];
      return { lat: lat + degrees * Math.cos(bearing), lng: lng + degrees * Math.sin(bearing) };
    },
  };
}

function randomHelper(dice, centre, customerIds) {
  const { between, pick } = dice;
  const job = (statuses) => ({
    id: dice.id(),
    customerId: pick(customerIds),
    categoryId: pick(categories),
    status: pick(statuses),
  });
  return {
    id: dice.id(),
    ...dice.around(centre),
    radiusKm: pick([1, 2, 3, 5, 5, 8, 12, 25]),
    categories: [...new Set([pick(categories), pick(categories)])],
    ratingAvg: pick([0, 5, between(1, 5), between(3, 5)]),
    jobsCompleted: pick([0, 1, 4, 12, 30, 49, 50, 51, 400]),
    active: between(0, 1) < 0.9,
    blockedWith: between(0, 1) < 0.2 ? [pick(customerIds)] : [],
    jobs: [
      ...range(pick([0, 0, 0, 0, 0, 0, 0, 0, 2, 3])).map(() => job(['Booked', 'Arrived', 'InProgress'])),
      ...range(between(0, 1) < 0.06 ? 2 : 0).map(() => ({
        ...job(['Completed', 'Completed', 'Cancelled']),
        stars: pick([undefined, 1, 3, 4, 5]),
      })),
    ],
  };
}

/** One helper in ten has a twin with the same home and record, so that scores tie. */
export const randomHelpers = (dice, count, centre, customerIds) =>
  range(count).flatMap((index) => {
    const helper = randomHelper(dice, centre, customerIds);
    return index % 10 === 0 ? [helper, { ...helper, id: dice.id(), jobs: [] }] : helper;
  });

/** Writes rows directly, since the API would take minutes to make a town. */
export async function storeHelpers({ db, clock }, helpers) {
  const createdAt = clock.now();
  const insert = async (table, things, toRow) => {
    for (const some of chunk(things, 1000)) await db.insertInto(table).values(some.map(toRow)).execute();
  };
  const jobs = helpers.flatMap(({ id, jobs }) => jobs.map((job) => ({ ...job, helperId: id })));
  const reviewed = jobs.filter(({ status, stars }) => status === 'Completed' && stars);
  const pairs = helpers.flatMap(({ id, blockedWith }) => blockedWith.map((other) => [id, other].sort()));
  const blank = (value, ...columns) => Object.fromEntries(columns.map((column) => [column, value]));

  await insert('users', helpers, ({ id }) => ({
    id,
    email: id,
    isHelper: true,
    createdAt,
    ...blank('', 'name', 'phone', 'passwordHash'),
  }));
  await insert('helperProfiles', helpers, ({ id, lat, lng, jobs, blockedWith, ...profile }) => ({
    ...profile,
    userId: id,
    homeLat: lat,
    homeLng: lng,
    onboardingStep: 4,
  }));
  await insert('blocks', pairs, ([blockerId, blockedId]) => ({ blockerId, blockedId, createdAt }));
  await insert('requests', jobs, ({ helperId, stars, ...job }) => ({
    ...job,
    ...blank(0, 'lat', 'lng', 'areaLat', 'areaLng', 'postedLat', 'postedLng'),
    ...blank('', 'title', 'description', 'locality', 'addressText'),
    ...blank(createdAt, 'createdAt', 'nearbyAt'),
    key: job.id,
    bookedHelperId: helperId,
    budgetPaise: 1,
    photoUrls: [],
  }));

  const forReviewed = (table, toRow) =>
    insert(table, reviewed, (job) => ({ requestId: job.id, createdAt, ...toRow(job) }));
  const pair = ({ id, customerId, helperId }) => ({ id, customerId, helperId });
  await forReviewed('matches', (job) => ({ ...pair(job), origin: 'ranked', score: 0, reasons: [] }));
  await forReviewed('orders', (job) => ({
    ...pair(job),
    key: job.id,
    kind: 'tip',
    amountPaise: 1,
    feePaise: 0,
  }));
  await forReviewed('bookings', ({ id }) => ({ matchId: id, orderId: id, pricePaise: 1, doorCode: '' }));
  await forReviewed('reviews', ({ id, customerId, helperId, stars }) => ({
    key: id,
    authorId: customerId,
    helperId,
    stars,
    comment: '',
    editableUntil: createdAt,
  }));
}
