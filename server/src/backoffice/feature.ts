import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { refuse } from '@oddjobs/core/errors';
import type { FastifyInstance } from 'fastify';
import type { Context, Feature } from '../context';
import { sendErrorPage } from './error-page';
import { chatPage } from './jobs/chat';
import { jobPage } from './jobs/job-page';
import { jobsPage } from './jobs/jobs-page';
import { serveBatchFile } from './money/batch-file';
import { batchPage } from './money/batch-page';
import { orderPage } from './money/order-page';
import { payoutsPage } from './money/payouts-page';
import { refundPage } from './money/refund-page';
import { serveGate } from './operators/gate';
import { sweepSessions } from './operators/sessions';
import { servePage } from './page';
import { paths, ROOT } from './paths';
import { servePhotos } from './photos';
import { auditPage } from './records/audit-page';
import { crashesPage } from './records/crashes-page';
import { reportPage } from './reports/report-page';
import { searchPage } from './search/search-page';
import { queuePages } from './today/queue-pages';
import { todayPage } from './today/today-page';
import { foldTallies } from './today/trends';
import { userPage } from './users/user-page';
import { usersPage } from './users/users-page';

const pages = [
  todayPage,
  ...queuePages,
  searchPage,
  jobsPage,
  jobPage,
  chatPage,
  usersPage,
  userPage,
  reportPage,
  orderPage,
  refundPage,
  payoutsPage,
  batchPage,
  crashesPage,
  auditPage,
];

const headers = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'self'; script-src 'none'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
  // Under no-referrer, a browser would hide the Origin of our own forms too.
  'referrer-policy': 'same-origin',
};

async function serve(http: FastifyInstance, context: Context) {
  http.addHook('onRoute', (route) => void (route.schema = { hide: true }));
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  http.setErrorHandler(sendErrorPage);
  http.removeAllContentTypeParsers();
  await http.register(formBody);
  await http.register(cookie);

  serveGate(http, context);
  for (const page of pages) servePage(http, context, page);
  servePhotos(http, context);
  serveBatchFile(http, context);
  http.get(`${ROOT}/`, (_request, reply) => reply.redirect(paths.today));
  http.get(`${ROOT}/*`, () => refuse('notFound'));
}

export const backOffice: Feature = {
  routes(_route, context, http) {
    // In a scope of its own, so that its cookies, forms and error pages never touch the API.
    void http.register((scope) => serve(scope, context));
  },
  tasks: { sendMail: ({ mailer }, mail) => mailer.send(mail) },
  sweeps: [sweepSessions, foldTallies],
};
