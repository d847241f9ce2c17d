import { pass } from '@oddjobs/server/features/matching/closing';
import { rankingQuery, scoreFloors } from '@oddjobs/server/features/matching/ranking';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { post } from '../../../dev/server/people/errands';
import { rankPlainly } from '../../support/plain-matching';
import { categories, createWorldDice, randomHelpers, storeHelpers } from '../../support/random-world';
import { newCustomer, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

async function createTown(name, seed, centre, size) {
  const dice = createWorldDice(seed);
  const customers = await Promise.all(range(4).map(() => newCustomer(server)));
  const helpers = randomHelpers(
    dice,
    size,
    centre,
    customers.map(({ id }) => id),
  );
  await storeHelpers(server, helpers);
  return { name, dice, centre, customers, helpers };
}

const towns = [
  await createTown('Bengaluru', 1, { lat: 12.97, lng: 77.59 }, 2500),
  await createTown('Ludhiana', 2, { lat: 30.9, lng: 75.85 }, 600),
];
await sql`analyze helper_profiles, requests, matches, reviews, blocks`.execute(server.db);

const idsOf = (matches) => matches.map(({ helperId }) => helperId);
const scoresOf = (matches, toValue) =>
  Object.fromEntries(matches.map(({ helperId, score }) => [helperId, toValue(score)]));

async function expectOpenMatches(requestId, expected) {
  const stored = await server.db
    .selectFrom('matches')
    .select(['helperId', 'score'])
    .where('requestId', '=', requestId)
    .where('closedAt', 'is', null)
    .execute();
  expect(scoresOf(stored, Number)).toEqual(scoresOf(expected, (score) => expect.closeTo(score, 10)));
}

/** The cases that a request puts to the test. A town must have them all, or it would prove too little. */
function casesIn(ranking) {
  const best = ranking.slice(0, 5);
  const reaching = (floor) => ranking.filter(({ score, affinity }) => score - 0.2 * affinity >= floor);
  return [
    scoreFloors.find((floor) => reaching(floor).length >= 5) ?? 'fewer than five',
    ...best.map(({ affinity }) => `affinity ${affinity}`),
    ...(best.some(({ score }, place) => score === ranking[place + 1]?.score) ? ['tie'] : []),
  ];
}

test.each(towns)(
  'around $name, matching equals the plain formula',
  async ({ dice, centre, customers, helpers }) => {
    const cases = new Set();
    for (const round of range(120)) {
      const customer = customers[round % customers.length];
      const pastJobs = helpers.flatMap((helper) =>
        helper.jobs
          .filter((job) => job.customerId === customer.id && job.status === 'Completed')
          .map(({ id }) => ({ id, helper })),
      );
      const again = round % 5 === 0 ? dice.pick(pastJobs) : undefined;
      const spot = again ? { lat: again.helper.lat + 0.02, lng: again.helper.lng } : dice.around(centre);
      const request = yardJob(spot, { categoryId: dice.pick(categories), bookAgainFrom: again?.id });

      const ranking = rankPlainly(helpers, { ...request, customerId: customer.id });
      for (const met of casesIn(ranking)) cases.add(met);
      const askedFor = ranking.findIndex(({ helperId }) => helperId === again?.helper.id);
      if (askedFor > 0) {
        ranking.unshift(...ranking.splice(askedFor, 1));
        cases.add('booked again');
      }

      const { id, matches } = await post(customer, request);
      expect(idsOf(matches), `round ${round}`).toEqual(idsOf(ranking.slice(0, 5)));
      await expectOpenMatches(id, ranking.slice(0, 5));

      const passer = round % 3 === 0 && dice.pick(matches);
      if (!passer) continue;
      await pass(server.context, passer.helperId, passer.id);
      await expectOpenMatches(id, ranking.filter(({ helperId }) => helperId !== passer.helperId).slice(0, 5));
    }

    const affinities = ['affinity 0', 'affinity 0.5', 'affinity 1'];
    expect(cases).toEqual(new Set([...scoreFloors, ...affinities, 'fewer than five', 'tie', 'booked again']));
  },
);

test('each score floor is answered from its own index', async () => {
  const [{ customers, centre }] = towns;
  const { id } = await post(customers[0], yardJob(centre));
  const plan = JSON.stringify(
    await rankingQuery(server.db, { requestId: sql.val(id), wanted: sql.val(5) }).explain(),
  );

  for (const floor of scoreFloors) expect(plan).toContain(` helper_reach_${Math.round(floor * 100)} `);
  expect(plan).not.toContain('Seq Scan on helper_profiles');
});
