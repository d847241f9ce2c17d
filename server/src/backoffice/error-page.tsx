import type { FastifyReply, FastifyRequest } from 'fastify';
import { SignInPage } from './operators/sign-in-page';
import { sendPage } from './page';
import { paths } from './paths';
import { explain } from './refusal';
import { Layout } from './ui/layout';

export function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = explain(error, request.log);
  const page =
    refusal.status === 401 ? (
      <SignInPage next={request.url} />
    ) : (
      <Layout
        title={refusal.status === 404 ? 'Not found' : 'That did not work'}
        lead={<a href={paths.today}>Back to Today</a>}
      />
    );
  return sendPage(reply, page, { refusal });
}
