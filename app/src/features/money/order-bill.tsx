import type { Order } from '@oddjobs/core/api/payments';
import { limits } from '@oddjobs/core/limits';
import { useTranslation } from 'react-i18next';
import { Bill } from '../../ui/money';

export function OrderBill({ kind, amountPaise, feePaise }: Pick<Order, 'kind' | 'amountPaise' | 'feePaise'>) {
  const { t } = useTranslation();
  const amount = { label: t(`money.lines.${kind}`), paise: amountPaise };
  const fee = { label: t('money.lines.fee', { percent: limits.feePercent }), paise: feePaise };
  return <Bill lines={kind === 'tip' ? [amount] : [amount, fee]} />;
}
