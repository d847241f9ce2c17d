import type { Job } from '@oddjobs/core/api/jobs';
import type { Payment } from '@oddjobs/core/api/payments';
import { formatRupees } from '@oddjobs/core/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Row, Stack } from '../../ui/layout';
import { Link } from '../../ui/link';
import { Money } from '../../ui/money';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { moneyWhereabouts } from './money-whereabouts';
import { useOtherName } from './other-person';

const looks = {
  held: { icon: Lock, tone: 'good' },
  released: { icon: CircleCheck, tone: 'good' },
  split: { icon: Split, tone: 'info' },
  refunded: { icon: Undo2, tone: 'neutral' },
} as const;

export function PaymentStatus({ job, payment }: { job: Job; payment: Payment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { place, ownPaise } = moneyWhereabouts(payment, job.role);
  const facts = {
    name: useOtherName(job),
    price: formatRupees(payment.amountPaise),
    // After a split, part of the fee goes back too.
    fee: formatRupees(payment.amountPaise + payment.feePaise - payment.releasedPaise - payment.refundedPaise),
    released: formatRupees(payment.releasedPaise),
    refunded: formatRupees(payment.refundedPaise),
  };
  return (
    <Stack>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Row wrap>
          <Money paise={ownPaise} variant="title" />
          <Tag {...looks[place]} label={t(`jobs.money.statuses.${payment.status}`)} />
        </Row>
        {job.role === 'customer' ? (
          <Link
            label={t('jobs.money.receipt')}
            onPress={() => navigation.navigate('Receipt', { requestId: job.id })}
          />
        ) : (
          <Link label={t('jobs.money.earnings')} onPress={() => navigation.navigate('Earnings')} />
        )}
      </Row>
      <Text variant="small" tone="inkSoft">
        {t(`jobs.money.${job.role}.${place}`, facts)}
      </Text>
      {payment.tipAmountPaise > 0 && (
        <Text variant="label" tone="good">
          {t('jobs.money.tip', { amount: formatRupees(payment.tipAmountPaise) })}
        </Text>
      )}
    </Stack>
  );
}
