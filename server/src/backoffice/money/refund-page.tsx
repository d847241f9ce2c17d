import { refuse } from '@oddjobs/core/errors';
import type { BankDetails } from '@oddjobs/core/fields/bank';
import { formatRupees } from '@oddjobs/core/money';
import type { Tx } from '../../context';
import { overdueRefunds, retryRefund, stuckRefunds } from '../../features/money/stuck-refunds';
import { notify } from '../../features/notifications/notify';
import type { Action, Instruction } from '../action';
import type { Page } from '../page';
import { paths } from '../paths';
import { ActionForm } from '../ui/form';
import { Layout } from '../ui/layout';
import { Facts, Tag } from '../ui/parts';
import { showContact } from '../users/contact';
import { AccountFields, readAccount } from './account-fields';
import { rowActions, RowDecisions } from './row-actions';

async function sendAgain(tx: Tx, { subjectId, note }: Instruction, account?: BankDetails) {
  const { userId, requestId, amountPaise } = await retryRefund(tx, subjectId, account);
  await notify(tx, { userId, kind: 'refunded', requestId, amountPaise, note });
  const way = account ? 'to another account' : 'the same way again';
  return { summary: `Set a refund of ${formatRupees(amountPaise)} to go ${way}`, userId, requestId };
}

const retry: Action = {
  name: 'retryRefund',
  label: 'Try again',
  run: sendAgain,
};

const redirect: Action = {
  name: 'redirectRefund',
  label: 'Send to another account',
  run: (tx, instruction) => sendAgain(tx, instruction, readAccount(instruction.typed)),
};

const Decisions = ({ receiptId, hasWayBack }: { receiptId: string; hasWayBack: boolean }) => (
  <>
    {hasWayBack && (
      <ActionForm
        action={retry}
        subjectId={receiptId}
        told="The customer"
        effect="Sends it the same way as last time."
      />
    )}
    <ActionForm
      action={redirect}
      subjectId={receiptId}
      told="The customer"
      effect="Puts it in the next batch. Ring the customer on the number shown here to get the account."
    >
      <AccountFields legend="The customer's account" />
    </ActionForm>
  </>
);

export const refundPage: Page = {
  path: paths.refund(':id'),
  actions: [retry, redirect, ...rowActions],
  async show(context, { id }) {
    const receipt = await context.db
      .selectFrom('receipts')
      .innerJoin('orders', 'orders.id', 'orderId')
      .select(['source', 'reference', 'refundFailure', 'customerId', 'requestId'])
      .where('receipts.id', '=', id)
      .executeTakeFirst();
    if (!receipt) refuse('notFound');
    const stuck = await stuckRefunds(context).where('receipts.id', '=', id).executeTakeFirst();
    const overdue = await overdueRefunds(context)
      .innerJoin('users', 'users.id', 'userId')
      .select(['payouts.id', 'state', 'name', 'amountPaise'])
      .where('receiptId', '=', id)
      .executeTakeFirst();

    return (
      <Layout
        title={`Refund of payment ${receipt.reference}`}
        lead={
          (stuck ?? overdue) ? (
            <Tag tone="warn">{stuck ? 'Stuck' : 'Overdue'}</Tag>
          ) : (
            'This needs nothing from you now.'
          )
        }
        aside={overdue ? <RowDecisions {...overdue} destination={null} /> : stuck && <Decisions {...stuck} />}
      >
        <Facts
          of={{
            'Due back': stuck && <span class="sum">{formatRupees(stuck.amountPaise)}</span>,
            Customer: await showContact(context.db, receipt.customerId),
            'Came by': receipt.source,
            'What went wrong': stuck && (receipt.refundFailure ?? 'That way of paying is no longer set up'),
            For: <a href={paths.job(receipt.requestId)}>The job</a>,
          }}
        />
      </Layout>
    );
  },
};
