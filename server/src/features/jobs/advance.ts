import type { Action, Actor } from '@oddjobs/core/job-flow';
import type { Tx } from '../../context';
import { findOrder } from '../../payments/orders';
import { notify, signalChange } from '../notifications/notify';
import type { JobRequest } from '../requests/request';
import { addToTimeline, requireStep } from '../requests/status';
import { findBooking } from './booking';
import { consequences } from './consequences';

interface Move {
  actor: Actor;
  action: Action;
  /** The operator's reason, which both people are told. */
  note?: string;
  /** The helper's part of a split. */
  sharePaise?: number;
}

async function moveMoney(
  tx: Tx,
  request: JobRequest,
  money: 'hold' | 'release' | 'refund',
  sharePaise?: number,
) {
  const { orderId } = await findBooking(tx.db, request.id);
  const order = await tx.gateway[money](tx, await findOrder(tx.db, orderId), sharePaise);
  if (order.refundedPaise > 0) {
    await notify(tx, {
      userId: order.customerId,
      kind: 'refunded',
      requestId: request.id,
      amountPaise: order.refundedPaise,
    });
  }
  return order;
}

/** The one way that a locked job changes status: by a row of the job's flow, with that row's money. */
export async function advance(tx: Tx, request: JobRequest, { actor, action, note, sharePaise }: Move) {
  const { to: status, money } = requireStep(actor, action, request.status);
  if (!status || status === 'Open') throw new Error(`${action} does not advance a job`);

  await tx.db
    .updateTable('requests')
    .set({ status, expiresAt: null, rematchAt: null })
    .where('id', '=', request.id)
    .execute();
  await addToTimeline(tx, request.id, status, actor);
  const order = money && (await moveMoney(tx, request, money, sharePaise));
  await consequences[status](tx, request, { actor, note, order });
  signalChange(tx, request.id, [request.customerId, request.bookedHelperId ?? []].flat());
}
