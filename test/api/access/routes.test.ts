import { sortBy, uniq } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { tasksDone } from '../../support/checks';
import { openSocket } from '../../support/socket';
import { channelOf } from '../services/support';
import { newOutcasts } from './cast';
import { documentedRoutes, inputFor, routeOf, send, serverWithEveryRoute, written } from './routes';
import { everybody, jobRules, moments, otherRules, rules, signedOut } from './rules';
import { createStage } from './scene';
import { findSecrets } from './secrets';
import { spentBy } from './valid-input';

const server = await serverWithEveryRoute();
const stage = createStage(server);
const outcasts = await newOutcasts(server);

/** A stranger does not even learn that the thing exists. */
function refusalFor(who) {
  if (signedOut.includes(who)) return 401;
  return who === 'stranger' ? 404 : expect.toBeOneOf([403, 404, 409]);
}

async function attempt(rule, moment, who) {
  const scene = await stage.at(moment);
  const request = written(routeOf(rule), await inputFor(rule, scene, who));
  const { status, text } = await send(outcasts[who] ?? scene.users[who], request);
  // An answer is judged by the job as the call left it, so that cancelling already takes the address back.
  const job = status < 300 && request.method !== 'GET' ? await stage.readJob() : scene.job;
  return { outcome: status < 300 ? 'ok' : status, secrets: findSecrets(text, who, scene, job) };
}

async function tryAsEverybody(rule, moment) {
  const may = (who) => rules[rule][who]?.includes(moment) ?? false;
  const spent = spentBy(routeOf(rule));
  const [outcomes, expected, secrets] = [{}, {}, []];

  // The rightful come last, and their success shows that the others were refused for who they are.
  for (const who of sortBy(everybody, [may])) {
    const answer = await attempt(rule, moment, who);
    outcomes[who] = answer.outcome;
    expected[who] = may(who) ? 'ok' : refusalFor(who);
    secrets.push(...answer.secrets);
    if (answer.outcome === 'ok' && spent === 'job') await stage.discard('job');
  }
  if (spent === 'cast') await stage.discard('cast');

  expect(outcomes).toEqual(expected);
  expect(secrets.filter(({ isLeak }) => isLeak)).toEqual([]);
}

test('every route in the OpenAPI document has a rule, and says truly whether it needs sign-in', async () => {
  const documented = Object.entries(await documentedRoutes(server));
  const ruled = uniq(Object.keys(rules).map(routeOf));
  expect(
    Object.fromEntries(documented.map(([route, { security }]) => [route, security?.length === 0])),
  ).toEqual(Object.fromEntries(ruled.map((route) => [route, 'nobody' in rules[route]])));
});

describe.for(moments)('when the job is %s', (moment) => {
  beforeAll(() => stage.discard('cast'));

  test.for(Object.keys(jobRules))('%s', (rule) => tryAsEverybody(rule, moment));

  test('the search finds what the booked helper is meant to get', async () => {
    const { secrets } = await attempt('GET /requests/{requestId}', moment, 'booked');
    const face = ["customer's surname", "customer's photo"];
    const all = ['address', 'latitude', 'longitude', 'door code', ...face, "customer's phone"];
    expect(secrets.map(({ name }) => name)).toEqual(
      { Open: [], Completed: face, Cancelled: face }[moment] ?? all,
    );
  });

  test('no push holds a secret, since other companies carry it and a locked phone shows it', async () => {
    const scene = await stage.at(moment);
    await server.sweep();
    await tasksDone(server);
    const phones = Object.values(scene.users).map(({ pushToken }) => pushToken);
    const pushes = server.push.sent.filter(({ to }) => phones.includes(to));
    const text = JSON.stringify(pushes.map(({ title, body, data }) => [title, body, data]));

    expect(text).toContain('Asha');
    expect(pushes.map(({ to }) => to)).not.toContain(scene.users.stranger.pushToken);
    expect(findSecrets(text, 'nobody', scene, scene.job)).toEqual([]);
  });

  test("a thread's channel opens for its two people alone", async () => {
    const { users, threads } = await stage.at(moment);
    const channel = await channelOf(users.customer, threads.booked.matchId);
    const admitted = [];
    for (const [who, { token }] of Object.entries(users)) {
      const socket = await openSocket(server.url, token);
      if ((await socket.subscribe(channel)).type === 'subscribed') admitted.push(who);
      socket.close();
    }
    expect(admitted).toEqual(['customer', 'booked']);
  });
});

describe('whatever the job', () => {
  beforeAll(() => stage.discard('cast'));

  test.for(Object.keys(otherRules))('%s', (rule) => tryAsEverybody(rule, 'Completed'));
});
