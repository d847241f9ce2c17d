import { zodResolver } from '@hookform/resolvers/zod';
import { claimTransfer } from '@oddjobs/core/api/money';
import type { Order } from '@oddjobs/core/api/payments';
import { formatRupees } from '@oddjobs/core/money';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { ClaimNotice } from './claim-notice';
import { useClaimTransfer, type TransferAccount, type TransferClaim } from './data';
import { TransferDetails } from './transfer-details';

const referenceForm = claimTransfer.body.pick({ reference: true });

interface ClaimProps {
  order: Order;
  claim: TransferClaim | null;
  onDone?: () => void;
}

function ReferenceForm({ order, claim, onDone }: ClaimProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(referenceForm),
    defaultValues: { reference: claim?.reference ?? '' },
  });
  const send = useClaimTransfer(order, { onDone, onError: showOnForm(form) });
  const submit = form.handleSubmit(({ reference }) => send.run(reference));
  return (
    <Stack gap="lg">
      <TextField
        control={form.control}
        name="reference"
        kind="capitals"
        label={t('money.transfer.reference')}
        hint={t('money.transfer.referenceHint')}
        onDone={submit}
      />
      <Button label={t('money.transfer.send')} {...send.state} onPress={submit} />
    </Stack>
  );
}

/** Shows no account to pay to, so that nobody pays twice. */
function WhileChecking({ onDone, ...transfer }: Required<ClaimProps>) {
  const { t } = useTranslation();
  const [correcting, setCorrecting] = useState(false);
  if (correcting) return <ReferenceForm {...transfer} onDone={() => setCorrecting(false)} />;
  return (
    <Stack gap="sm">
      <Button label={t('common.done')} onPress={onDone} />
      <Button variant="quiet" label={t('money.transfer.correct')} onPress={() => setCorrecting(true)} />
    </Stack>
  );
}

interface PayByTransferProps extends Required<ClaimProps> {
  /** Null once the order can't be paid. Money that was already sent must still be found, to go back. */
  account: TransferAccount | null;
}

function BeforeChecking({ order, claim, account }: PayByTransferProps) {
  const { t } = useTranslation();
  return (
    <>
      {account && (
        <Section title={t('money.transfer.sendMoney', { total: formatRupees(order.totalPaise) })}>
          <TransferDetails account={account} />
        </Section>
      )}
      <Section title={t(account ? 'money.transfer.tellUs' : 'money.transfer.alreadySent')}>
        <ReferenceForm order={order} claim={claim} />
      </Section>
    </>
  );
}

export function PayByTransfer(props: PayByTransferProps) {
  const { order, claim } = props;
  return (
    <>
      {claim && <ClaimNotice order={order} claim={claim} />}
      {claim?.state === 'Checking' ? <WhileChecking {...props} /> : <BeforeChecking {...props} />}
    </>
  );
}
