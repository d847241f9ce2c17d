import { randomUUID } from 'node:crypto';
import { addOperator } from '@oddjobs/server/backoffice/operators/accounts';
import type { Database } from '@oddjobs/server/platform/database/database';
import { parse, type HTMLElement } from 'node-html-parser';

type Fields = Record<string, string>;

interface Sending {
  form?: Fields;
  headers?: Fields;
}

export const OPERATOR_PASSWORD = 'ledgers before lunch';

const wordsOf = (element: HTMLElement | null) => element?.structuredText.replace(/\s+/g, ' ').trim();

/** What a browser would send for a form that nobody has touched. */
const valuesOf = (form: HTMLElement): Fields =>
  Object.fromEntries(
    form
      .querySelectorAll('input, textarea')
      .map((control) => [control.getAttribute('name') ?? '', control.getAttribute('value') ?? control.text]),
  );

async function readPage(response: Response, path: string) {
  const html = await response.text();
  const document = parse(html);
  const forms = document.querySelectorAll('form[method="post"]').map(valuesOf);
  return {
    path,
    status: response.status,
    headers: response.headers,
    html,
    document,
    text: wordsOf(document.querySelector('main')),
    /** What the page says of the form that led to it. */
    outcome: wordsOf(document.querySelector('[role="status"], [role="alert"]')),
    forms,
    intents: forms.flatMap(({ intent }) => intent ?? []),
    /** The address of the first link whose text has these words. */
    link: (words: string) =>
      document
        .querySelectorAll('main a')
        .find((link) => link.text.includes(words))
        ?.getAttribute('href'),
  };
}

/** Uses the back office over HTTP as a browser would. Paths start with /backoffice. */
export function browse(serverUrl: string, cookie = '') {
  async function send(path: string, { form, headers }: Sending = {}) {
    const response = await fetch(serverUrl + path, {
      redirect: 'manual',
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
      headers: { cookie, ...(form && { origin: serverUrl }), ...headers },
    });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    return response;
  }

  async function open(path: string, request?: Sending): ReturnType<typeof readPage> {
    const response = await send(path, request);
    const page = await readPage(response, path);
    const next = response.headers.get('location');
    return next ? open(next) : page;
  }

  /** One of a page's forms, filled in. Sending it again is a double submit, and so a safe retry. */
  async function fill(path: string, intent: string, fields: Fields = {}) {
    const page = await open(path);
    const form = page.forms.find((values) => values.intent === intent);
    if (!form) throw new Error(`${path} (${page.status}) offers no ${intent}, only [${page.intents.join()}]`);
    return { ...form, reason: form.reason || 'Agreed on the phone', ...fields };
  }

  return {
    send,
    open,
    fill,
    cookie: () => cookie,
    signIn: (form: Fields) => open('/backoffice/sign-in', { form }),
    /** Fills a form in, sends it and gives the page that follows. Throws if it is refused. */
    async act(path: string, intent: string, fields?: Fields) {
      const page = await open(path, { form: await fill(path, intent, fields) });
      if (!page.outcome?.startsWith('Done.')) throw new Error(`${intent} (${page.status}): ${page.outcome}`);
      return page;
    },
  };
}

/** A new operator, signed in. */
export async function newOperator(server: { url: string; db: Database }) {
  const account = { name: 'Meera Nair', email: `${randomUUID()}@example.com`, password: OPERATOR_PASSWORD };
  await addOperator(server.db, account);
  const operator = { ...account, ...browse(server.url) };
  await operator.signIn(account);
  return operator;
}
