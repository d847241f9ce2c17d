import { readBooks } from '@oddjobs/server/features/money/books';
import { expect, test } from 'vitest';
import { tasksDone } from '../../support/checks';
import { documentedRoutes, inputFor, send, serverWithEveryRoute } from '../access/routes';
import { jobRules, rules } from '../access/rules';
import { createStage } from '../access/scene';
import { spentBy } from '../access/valid-input';
import { keptLog } from '../services/support';
import { forPoisons, partsOf, spoiled } from './spoil';

const { log, lines } = keptLog('error');
const server = await serverWithEveryRoute({ log });
const stage = createStage(server);
const routes = await documentedRoutes(server);

/** New people take over before any of them has used up their 1,200 calls. */
let calls = 0;
server.http.server.on('request', () => calls++);

const documentedParts = ({ parameters = [], requestBody }) => [
  ...parameters.map(({ name, in: place }) => `${place === 'path' ? 'params' : place}.${name}`),
  ...Object.keys(requestBody?.content['application/json'].schema.properties ?? {}).map(
    (name) => `body.${name}`,
  ),
];

/** Calls a route as someone who may, at a moment when they may, with input that nothing has used up. */
function rightfulCaller(route) {
  const rule = rules[route];
  // Only the customer has a past job to book again.
  const who = ['booked', 'customer', 'stranger']
    .slice(route === 'POST /requests' ? 1 : 0)
    .find((who) => rule[who]);
  const moment = route in jobRules ? rule[who][0] : 'Completed';
  let ready;

  async function prepare() {
    const scene = await stage.at(moment);
    return (ready ??= { person: scene.users[who], input: await inputFor(route, scene, who) });
  }

  async function sendSpoiled(part, poison) {
    if (calls > 1000) {
      await stage.discard('cast');
      [calls, ready] = [0, undefined];
    }
    if (/auth|\/me|upload|reports/.test(route)) await server.db.deleteFrom('rateLimits').execute();
    const { person, input } = await prepare();
    const answer = await send(person, spoiled(route, input, part, poison));
    if (answer.status < 300 && !route.startsWith('GET')) {
      ready = undefined;
      if (spentBy(route) === 'job') await stage.discard('job');
    }
    return answer;
  }
  return { prepare, sendSpoiled };
}

const takesInput = (route) => documentedParts(routes[route]).length > 0 || route.includes('/webhooks/');

test.for(Object.keys(routes).filter(takesInput))('%s takes or refuses each spoiled part', async (route) => {
  const caller = rightfulCaller(route);
  const { input } = await caller.prepare();
  expect(partsOf(route, input)).toEqual(expect.arrayContaining(documentedParts(routes[route])));

  for (const part of partsOf(route, input)) {
    await forPoisons(route, input, part, async (poison) => {
      const { status, text } = await caller.sendSpoiled(part, poison);
      // Neither 401 nor 429 is among these, as they would mean that the input was never looked at.
      expect(status, `${part}: ${text}`).toBeOneOf([200, 204, 400, 403, 404, 409, 413, 431]);
    });
  }
  if (spentBy(route) === 'cast') await stage.discard('cast');
});

test('what was taken broke no task, no timer, no prototype and no book', async () => {
  await server.sweep();
  await tasksDone(server);
  expect(lines).toEqual([]);
  expect({}).not.toHaveProperty('polluted');
  expect((await readBooks(server.context)).balanced).toBe(true);
});
