import * as api from '@oddjobs/core/api/jobs';
import * as payments from '@oddjobs/core/api/payments';
import type { Feature, Tx } from '../../context';
import { findOwnOrder } from '../../payments/orders';
import { inOneSnapshot, transact } from '../../platform/transaction';
import { arrive, correctPin, openDispute, reportWorkDone, takeStep } from './actions';
import { lockOwnJob, type OwnJob } from './booking';
import { readJob } from './job-view';
import { confirmOrder, orderBooking, orderTip } from './ordering';
import { answerProposal, proposeTime } from './rescheduling';
import { jobTimers } from './timers';

interface JobCall {
  userId: string;
  params: { requestId: string };
}

export const jobs: Feature = {
  routes(route, context) {
    /** Runs an action on the locked job, and answers with the job as that leaves it. */
    const act = ({ userId, params }: JobCall, action: (tx: Tx, job: OwnJob) => Promise<void>) =>
      transact(context, async (tx) => {
        await action(tx, await lockOwnJob(tx, params.requestId, userId));
        return readJob(tx, userId, params.requestId);
      });

    route(api.getJob, ({ userId, params }) =>
      inOneSnapshot(context, (snapshot) => readJob(snapshot, userId, params.requestId)),
    );
    route(api.arrive, (call) => act(call, (tx, job) => arrive(tx, job, call.body)));
    route(api.startJob, (call) => act(call, takeStep('start')));
    route(api.reportWorkDone, (call) => act(call, reportWorkDone));
    route(api.completeJob, (call) => act(call, takeStep('complete')));
    route(api.cancelJob, (call) => act(call, takeStep('cancel')));
    route(api.correctPin, (call) => act(call, (tx, job) => correctPin(tx, job, call.body)));
    route(api.openDispute, (call) => act(call, (tx, job) => openDispute(tx, job, call.body)));
    route(api.proposeTime, (call) => act(call, (tx, job) => proposeTime(tx, job, call.body)));
    route(api.answerTimeProposal, (call) => act(call, (tx, job) => answerProposal(tx, job, call.body)));

    route(payments.createBookingOrder, ({ userId, params, body }) =>
      orderBooking(context, userId, params.offerId, body.key),
    );
    route(payments.createTipOrder, ({ userId, params, body }) =>
      orderTip(context, userId, params.requestId, body),
    );
    route(payments.getOrder, ({ userId, params }) => findOwnOrder(context.db, userId, params.orderId));
    route(payments.confirmOrder, ({ userId, params }) => confirmOrder(context, userId, params.orderId));
  },
  sweeps: jobTimers,
};
