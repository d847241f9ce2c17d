import { refuse } from '@oddjobs/core/errors';
import { currentPassword, email } from '@oddjobs/core/fields/person';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../../context';
import { read } from '../action';
import { sendPage, typedIn } from '../page';
import { paths, ROOT } from '../paths';
import { explain, Refusal } from '../refusal';
import { findOperator, SESSION_SECONDS, signIn, signOut, type Operator } from './sessions';
import { SignInPage } from './sign-in-page';

declare module 'fastify' {
  interface FastifyRequest {
    operator: Operator | null;
  }
}

const COOKIE = 'operator_session';

const credentials = z.object({
  email,
  password: currentPassword,
  next: z
    .string()
    .regex(new RegExp(`^${ROOT}[/?][!-~]*$`))
    .catch(paths.today),
});

/** Browsers send Sec-Fetch-Site only to secure addresses, and Origin with every form. */
function isFromAnotherSite({ headers, host }: FastifyRequest) {
  const site = headers['sec-fetch-site'];
  if (site) return site !== 'same-origin';
  return headers.origin !== undefined && headers.origin.replace(/^https?:\/\//, '') !== host;
}

function refuseForeignForm(request: FastifyRequest): never {
  // Its words are not the operator's, so the page must not offer them back.
  request.body = undefined;
  throw new Refusal('That form is from another site or an earlier sign-in. Open the page again', 403);
}

function setSessionCookie(reply: FastifyReply, token: string) {
  const { protocol, headers } = reply.request;
  // The browser's own word counts too, so that a proxy missing from TRUSTED_PROXIES cannot weaken the cookie.
  const secure = protocol === 'https' || headers.origin?.startsWith('https:');
  reply.setCookie(COOKIE, token, {
    path: ROOT,
    httpOnly: true,
    sameSite: 'lax',
    secure,
    maxAge: SESSION_SECONDS,
  });
}

/** Closes every route of this scope to all but a signed-in operator's own pages, and serves the way in and out. */
export function serveGate(http: FastifyInstance, context: Context) {
  http.decorateRequest('operator', null);

  http.addHook('preHandler', async (request, reply) => {
    const isForm = request.method === 'POST';
    if (isForm && isFromAnotherSite(request)) refuseForeignForm(request);
    if (request.routeOptions.url === paths.signIn) return;

    request.operator = await findOperator(context, request.cookies[COOKIE] ?? '');
    if (!request.operator) {
      if (request.routeOptions.url === paths.signOut) return reply.redirect(paths.signIn, 303);
      if (isForm) refuse('signInRequired');
      return reply.redirect(`${paths.signIn}?next=${encodeURIComponent(request.url)}`, 303);
    }
    if (isForm && typedIn(request.body).formToken !== request.operator.formToken) refuseForeignForm(request);
  });

  http.get(paths.signIn, ({ query }, reply) => sendPage(reply, <SignInPage next={typedIn(query).next} />));

  http.post(paths.signIn, async ({ body, ip, log }, reply) => {
    try {
      const { next, ...given } = read(credentials, typedIn(body));
      setSessionCookie(reply, await signIn(context, ip, given));
      return await reply.redirect(next, 303);
    } catch (error) {
      return sendPage(reply, <SignInPage next={typedIn(body).next} />, { refusal: explain(error, log) });
    }
  });

  http.post(paths.signOut, async ({ cookies }, reply) => {
    await signOut(context, cookies[COOKIE] ?? '');
    return reply.clearCookie(COOKIE, { path: ROOT }).redirect(paths.signIn, 303);
  });
}
