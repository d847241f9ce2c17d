import { refuse } from '@oddjobs/core/errors';
import { id } from '@oddjobs/core/fields/common';
import { pageQuery, type PageQuery } from '@oddjobs/core/fields/page';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import * as z from 'zod';
import type { Context } from '../context';
import { sendHtml } from '../platform/http/html';
import { perform, read, type Action, type Typed } from './action';
import { explain, type Refusal } from './refusal';
import { VisitContext } from './ui/visit';

interface Address {
  /** Of the job, user or other thing in the path. */
  id: string;
  query: Typed;
  paging: PageQuery;
}

export interface Page {
  path: string;
  /** Their forms post to the page's own address, so that a refused one comes back in its place. */
  actions?: Action[];
  show: (context: Context, address: Address) => Promise<VNode>;
}

const typedFields = z.record(z.string(), z.string().catch('')).catch({});

export const typedIn = (input: unknown): Typed => typedFields.parse({ ...(input as object) });

export const idIn = ({ params }: FastifyRequest) =>
  z.object({ id: id.default('') }).safeParse(params).data?.id ?? refuse('notFound');

export function sendPage(
  reply: FastifyReply,
  page: VNode,
  outcome: { refusal?: Refusal; done?: string } = {},
) {
  const { operator, url, query, body } = reply.request;
  const visit = { ...outcome, operator, path: pathOf(url), query: typedIn(query), typed: typedIn(body) };
  return sendHtml(
    reply.code(outcome.refusal?.status ?? 200),
    <VisitContext value={visit}>{page}</VisitContext>,
  );
}

const pathOf = (url: string) => url.replace(/\?.*/s, '');

async function summaryOf({ db }: Context, key: string | undefined) {
  if (!key) return undefined;
  const entry = await db.selectFrom('auditLog').select('summary').where('id', '=', key).executeTakeFirst();
  return entry?.summary;
}

export function servePage(http: FastifyInstance, context: Context, { path, actions, show }: Page) {
  const showFor = (request: FastifyRequest) =>
    show(context, {
      id: idIn(request),
      query: typedIn(request.query),
      paging: read(pageQuery, request.query),
    });

  http.get(path, async (request, reply) => {
    const done = await summaryOf(context, id.safeParse(typedIn(request.query).done).data);
    return sendPage(reply, await showFor(request), { done });
  });

  if (!actions) return;
  http.post(path, async (request, reply) => {
    try {
      const typed = typedIn(request.body);
      const operator = request.operator ?? refuse('signInRequired');
      const action = actions.find(({ name }) => name === typed.intent) ?? refuse('invalidInput');
      const done = await perform(context, operator.id, action, typed);
      const query = new URLSearchParams({ ...typedIn(request.query), done }).toString();
      return await reply.redirect(`${pathOf(request.url)}?${query}`, 303);
    } catch (error) {
      const refusal = explain(error, request.log);
      return sendPage(reply, await showFor(request), { refusal });
    }
  });
}
