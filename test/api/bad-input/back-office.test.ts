import { randomUUID } from 'node:crypto';
import { addOperator } from '@oddjobs/server/backoffice/operators/accounts';
import { readBooks } from '@oddjobs/server/features/money/books';
import { uniqBy } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { account, busyDay } from '../../support/busy-day';
import { tasksDone } from '../../support/checks';
import { newOperator } from '../../support/operator';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { jobPath, userPath } from '../backoffice/support';
import { keptLog } from '../services/support';
import { forPoisons, partsOf, spoiled } from './spoil';

const { log, lines } = keptLog('error');
const server = await serverForFile({ log });
const operator = await newOperator(server);

await addOperator(server.db, { ...account, name: 'Meera Nair' });
const openJob = await jobAt(server, 'Open');
await operator.act(userPath(openJob.helper), 'giveBadge');
await operator.act(userPath(openJob.helper), 'suspend');
const paths = [...(await busyDay(server)), jobPath(openJob), userPath(openJob.helper)];
const pages = await Promise.all(paths.map((path) => operator.open(path)));

const ID = /[\da-f-]{36}/;

/** One piece of code reads these, so they are spoiled in one form. */
const IN_EVERY_FORM = ['key', 'intent', 'formToken', 'reason'];

/** What an operator would type where a form is blank. */
const typed = {
  reason: 'Agreed on the phone',
  share: '300',
  amount: '550',
  reference: '612345678901',
  holderName: 'Asha Rao',
  upiId: 'asha@okbank',
  email: operator.email,
  password: operator.password,
  next: '/backoffice/jobs',
};

async function expectAnswer(url, form) {
  const headers = { cookie: operator.cookie(), 'content-type': 'application/x-www-form-urlencoded' };
  const response = await fetch(server.url + url, {
    method: form ? 'POST' : 'GET',
    headers,
    body: form,
    redirect: 'manual',
  });
  const html = await response.text();
  expect(response.status, `${url} ${form}`.slice(0, 500)).toBeOneOf([200, 303, 400, 403, 404, 409, 413, 431]);
  expect(html).not.toContain('<b><b>');
}

afterEach(async () => {
  await tasksDone(server);
  expect(lines.splice(0)).toEqual([]);
});

test('each kind of page takes or refuses a spoiled id, filter, search or cursor', async () => {
  const links = pages.flatMap(({ document }) => document.querySelectorAll('a[href^="/backoffice"]'));
  const paging = `cursor=2999-01-01T00:00:00.000Z_${randomUUID()}&limit=20&done=${randomUUID()}`;
  const addresses = [
    ...paths,
    ...links.map((link) => link.getAttribute('href')),
    `/backoffice/jobs?${paging}`,
  ];
  const targets = addresses.flatMap((address) => {
    const { pathname, searchParams } = new URL(address, server.url);
    const route = `GET ${pathname.replace(ID, '{id}')}`;
    const input = { params: { id: ID.exec(pathname)?.[0] }, query: Object.fromEntries(searchParams) };
    return partsOf(route, input).map((part) => ({ kind: route.replace(ID, ''), route, input, part }));
  });

  for (const { kind, route, input, part } of uniqBy(targets, ({ kind, part }) => kind + part))
    await forPoisons(kind, input, part, (poison) => expectAnswer(spoiled(route, input, part, poison).url));
});

test('each form takes or refuses a spoiled field', async () => {
  const forms = pages.flatMap(({ path, forms }) => forms.map((form) => ({ path, form })));
  const kinds = uniqBy(
    forms.filter(({ form }) => form.intent || 'password' in form),
    ({ form }) => form.intent,
  );
  expect(kinds.length).toBeGreaterThan(15);

  for (const [index, { path, form }] of kinds.entries()) {
    const query = Object.fromEntries(
      Object.entries(form).map(([name, value]) => [name, value || (typed[name] ?? '')]),
    );
    const sendSpoiled = (part, poison) => {
      const { url } = spoiled('POST /', { query: { ...query, key: randomUUID() } }, part, poison);
      return expectAnswer(path, url.slice('/?'.length));
    };
    for (const name of Object.keys(query).filter((name) => index === 0 || !IN_EVERY_FORM.includes(name))) {
      await forPoisons(String(form.intent), { query }, `query.${name}`, async (poison) => {
        if (!form.intent) await server.db.deleteFrom('rateLimits').execute();
        await sendSpoiled(`query.${name}`, poison);
      });
    }
    // This one is valid, and goes on into notifications, mail and the audit log.
    await sendSpoiled('query.reason', encodeURIComponent('<b><b> \'"\\ $1 {{name}} \u202e😀\r\n=1+1'));
  }
  expect((await readBooks(server.context)).balanced).toBe(true);
});
