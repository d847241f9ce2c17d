import { refuse } from '@oddjobs/core/errors';
import { findPayment } from '../../payments/payment';
import type { Database } from '../../platform/database/database';
import { total } from '../../platform/database/total';
import { findUser } from '../accounts/users';
import { findAsParty } from '../requests/request';

async function listReceived(db: Database, requestId: string) {
  const receipts = await db
    .selectFrom('receipts')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['receipts.id', 'kind', 'reference', 'receipts.amountPaise', 'receivedAt'])
    .select(['receiptId as usedReceiptId', 'refundedPaise'])
    .select((eb) =>
      eb
        .selectFrom('payouts')
        .select((eb) => total(eb.ref('payouts.amountPaise')).as('paise'))
        .whereRef('payouts.receiptId', '=', 'receipts.id')
        .where('state', '=', 'Paid')
        .$asScalar()
        .as('refundSentPaise'),
    )
    .where('requestId', '=', requestId)
    .orderBy('receivedAt')
    .execute();

  return receipts.map((receipt) => {
    const goesBackPaise = receipt.id === receipt.usedReceiptId ? receipt.refundedPaise : receipt.amountPaise;
    return { ...receipt, refundDuePaise: goesBackPaise - receipt.refundSentPaise };
  });
}

export async function readReceipt(db: Database, userId: string, requestId: string) {
  const { role, title, bookedHelperId } = await findAsParty(db, requestId, userId);
  if (role !== 'customer') refuse('notAllowed');
  const helper = bookedHelperId ? await findUser(db, bookedHelperId) : undefined;
  return {
    title,
    helperName: helper && !helper.deletedAt ? helper.name : null,
    payment: (await findPayment(db, requestId)) ?? null,
    received: await listReceived(db, requestId),
  };
}
