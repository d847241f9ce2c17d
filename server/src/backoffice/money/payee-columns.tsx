import { formatRupees } from '@oddjobs/core/money';
import type { Selectable } from 'kysely';
import type { listDue } from '../../features/money/due';
import type { Payouts } from '../../platform/database/tables';
import { paths } from '../paths';
import { StateTag, Tag, UserLink } from '../ui/parts';

type Payee = Awaited<ReturnType<typeof listDue>>[number];

export const payeeColumns = {
  To: ({ userId, name, suspendedAt }: Payee) => (
    <span>
      <UserLink id={userId} name={name} /> {suspendedAt && <Tag tone="danger">Suspended</Tag>}
    </span>
  ),
  For: ({ requestId }: Pick<Payee, 'requestId'>) =>
    requestId ? <a href={paths.job(requestId)}>Refund</a> : 'Earnings',
  Account: ({ holderName, destination }: Payee) =>
    destination && (
      <span>
        {destination} <small>{holderName}</small>
      </span>
    ),
  Amount: ({ amountPaise }: Pick<Payee, 'amountPaise'>) => formatRupees(amountPaise),
};

export const PayoutOutcome = ({
  state,
  reference,
  note,
}: Pick<Selectable<Payouts>, 'state' | 'reference' | 'note'>) => (
  <span>
    <StateTag state={state} /> <small>{state === 'Failed' ? note : reference}</small>
  </span>
);
