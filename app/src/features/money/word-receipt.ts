import type { Payment } from '@oddjobs/core/api/payments';
import { limits } from '@oddjobs/core/limits';
import { formatRupees } from '@oddjobs/core/money';
import type { TFunction } from 'i18next';
import type { createFormat } from '../../ui/format';
import type { Receipt } from './data';

type Format = ReturnType<typeof createFormat>;

function wordBill(t: TFunction, { amountPaise, feePaise, tipAmountPaise, refundedPaise }: Payment) {
  const lines = [
    { label: t('money.lines.booking'), paise: amountPaise },
    { label: t('money.lines.fee', { percent: limits.feePercent }), paise: feePaise },
    { label: t('money.lines.tip'), paise: tipAmountPaise },
    { label: t('money.lines.refund'), paise: -refundedPaise },
  ];
  return {
    lines: lines.filter(({ paise }) => paise !== 0),
    totalLabel: t(refundedPaise > 0 ? 'money.receipt.totalAfterRefund' : 'money.receipt.total'),
  };
}

/** A receipt's words, for the screen and for sharing alike. */
export const wordReceipt = (
  t: TFunction,
  format: Format,
  { title, helperName, payment, received }: Receipt,
) => ({
  title: title || t('common.removedRequest'),
  booking: payment && {
    helper: t('money.receipt.helper', { name: helperName ?? t('common.formerNeighbour') }),
    status: t(`money.receipt.statuses.${payment.status}`),
    bill: wordBill(t, payment),
  },
  payments: received.map((each) => ({
    id: each.id,
    label: t(`money.receipt.kinds.${each.kind}`),
    paise: each.amountPaise,
    when: `${format.date(each.receivedAt)}, ${format.time(each.receivedAt)}`,
    reference: t('money.receipt.reference', { reference: each.reference }),
    refunds: (['refundDue', 'refundSent'] as const).flatMap((refund) => {
      const paise = each[`${refund}Paise`];
      return paise > 0 ? t(`money.receipt.${refund}`, { amount: formatRupees(paise) }) : [];
    }),
  })),
});

const line = ({ label, paise }: { label: string; paise: number }) => `${label}: ${formatRupees(paise)}`;

export function receiptText(t: TFunction, { title, booking, payments }: ReturnType<typeof wordReceipt>) {
  const paragraphs = [
    [`${t('common.appName')} · ${t('money.receipt.title')}`, title],
    booking && [
      booking.helper,
      ...booking.bill.lines.map(line),
      line({
        label: booking.bill.totalLabel,
        paise: booking.bill.lines.reduce((sum, { paise }) => sum + paise, 0),
      }),
      booking.status,
    ],
    ...payments.map((each) => [line(each), each.when, each.reference, ...each.refunds]),
  ];
  return paragraphs.flatMap((lines) => lines?.join('\n') ?? []).join('\n\n');
}
