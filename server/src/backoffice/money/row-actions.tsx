import { typedCode } from '@oddjobs/core/fields/text';
import { formatRupees } from '@oddjobs/core/money';
import { markBounced, markFailed, markPaid, type readBatch } from '../../features/money/batches';
import type { Payout } from '../../payments/payouts';
import type { Action } from '../action';
import { fieldRefusal } from '../refusal';
import { ActionForm, Field } from '../ui/form';
import { userName } from '../ui/words';

export type Row = Awaited<ReturnType<typeof readBatch>>['rows'][number];

const marked = (outcome: string, { userId, requestId, amountPaise }: Payout) => ({
  summary: `Marked ${formatRupees(amountPaise)} as ${outcome}`,
  userId,
  requestId,
});

/** Looser than a customer's reference: a transfer within one bank, or a card refund, has a shape of its own. */
const bankReference = typedCode(/^[\w/]{6,35}$/, 'invalid');

const paid: Action = {
  name: 'markPaid',
  label: 'Mark as paid',
  async run(tx, { subjectId, note, typed }) {
    const reference = bankReference.safeParse(typed.reference).data;
    if (!reference) throw fieldRefusal({ reference: 'A reference has 6 to 35 letters and digits' });
    return marked(`paid, with reference ${reference}`, await markPaid(tx, subjectId, reference, note));
  },
};

const failed: Action = {
  name: 'markFailed',
  label: 'Mark as failed',
  isDestructive: true,
  run: async (tx, { subjectId, note }) =>
    marked('failed, so it is due again', await markFailed(tx, subjectId, note)),
};

const bounced: Action = {
  name: 'markBounced',
  label: 'The bank returned it',
  isDestructive: true,
  run: async (tx, { subjectId, note }) =>
    marked('returned by the bank, so it is due again', await markBounced(tx, subjectId, note)),
};

export const rowActions = [paid, failed, bounced];

export function RowDecisions({
  id,
  state,
  name,
  amountPaise,
  destination,
}: Pick<Row, 'id' | 'state' | 'name' | 'amountPaise' | 'destination'>) {
  const form = { subjectId: id, told: 'They' };
  return (
    <>
      <h2>
        {formatRupees(amountPaise)} to {userName(name)}
      </h2>
      <small>{destination}</small>
      <small>{id}</small>
      {state === 'Paid' ? (
        <ActionForm
          {...form}
          action={bounced}
          effect="Only once the money is back on the statement, since it becomes due again."
        />
      ) : (
        <>
          <ActionForm
            {...form}
            action={paid}
            effect="Once the bank has sent it."
            usualReason="Sent by bank transfer"
          >
            <Field name="reference" label="Bank's reference" />
          </ActionForm>
          <ActionForm
            {...form}
            action={failed}
            effect="Only once the bank has refused it, since it becomes due again."
          />
        </>
      )}
    </>
  );
}
