import { refuse } from '@oddjobs/core/errors';
import { typedRupees } from '@oddjobs/core/fields/amount';
import { findStep, type Status } from '@oddjobs/core/job-flow';
import { formatRupees } from '@oddjobs/core/money';
import * as z from 'zod';
import type { Tx } from '../../context';
import { advance } from '../../features/jobs/advance';
import { findBooking } from '../../features/jobs/booking';
import { lockRequest } from '../../features/requests/request';
import { findPayment } from '../../payments/payment';
import { read, type Action, type Instruction } from '../action';
import { fieldRefusal } from '../refusal';

interface Ending extends Omit<Action, 'run'> {
  /** Its row in the job's flow. */
  step: { action: 'complete' | 'cancel'; money?: 'release' | 'refund' };
  readShare?: (tx: Tx, instruction: Instruction) => Promise<number>;
}

async function whereMoneyWent({ db }: Tx, requestId: string) {
  const payment = await findPayment(db, requestId);
  const parts = [
    payment?.releasedPaise && `${formatRupees(payment.releasedPaise)} to the helper`,
    payment?.refundedPaise && `${formatRupees(payment.refundedPaise)} back to the customer`,
  ];
  return parts.filter(Boolean).join(' and ') || 'no money moved';
}

function ending({ step: { action, money }, readShare, ...names }: Ending) {
  // The money counts too, so that cancelling an Open request cannot refund a job that was booked meanwhile.
  const isOffered = (status: Status) => {
    const step = findStep('operator', action, status);
    return step !== undefined && step.money === money;
  };

  const run: Action['run'] = async (tx, instruction) => {
    const job = await lockRequest(tx, instruction.subjectId);
    if (!isOffered(job.status)) refuse('wrongState');
    const sharePaise = await readShare?.(tx, instruction);
    await advance(tx, job, { actor: 'operator', action, note: instruction.note, sharePaise });
    const verb = action === 'complete' ? 'Completed' : 'Cancelled';
    return { summary: `${verb} the job: ${await whereMoneyWent(tx, job.id)}`, requestId: job.id };
  };
  return { ...names, isOffered, run };
}

export const release = ending({
  name: 'release',
  label: 'Release to the helper',
  step: { action: 'complete', money: 'release' },
});

export const split = ending({
  name: 'split',
  label: 'Split the money',
  step: { action: 'complete', money: 'release' },
  async readShare({ db }, { subjectId, typed }) {
    const { share } = read(z.object({ share: typedRupees }), typed);
    const { pricePaise } = await findBooking(db, subjectId);
    if (share > 0 && share < pricePaise) return share;
    throw fieldRefusal({
      share: `A share is more than ₹0 and less than the price of ${formatRupees(pricePaise)}`,
    });
  },
});

export const refund = ending({
  name: 'refund',
  label: 'Cancel and refund',
  isDestructive: true,
  step: { action: 'cancel', money: 'refund' },
});

export const cancel = ending({
  name: 'cancel',
  label: 'Cancel the request',
  isDestructive: true,
  step: { action: 'cancel' },
});
