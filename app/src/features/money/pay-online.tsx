import type { Order } from '@oddjobs/core/api/payments';
import { formatRupees } from '@oddjobs/core/money';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { OrderBill } from './order-bill';
import { useCheckout } from './use-checkout';

export function PayOnline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { stage, state, pay, check } = useCheckout(order.id);
  const total = formatRupees(order.totalPaise);
  const actions = {
    ready: { icon: Lock, label: t('money.online.pay', { total }), onPress: pay },
    failed: { icon: RotateCw, label: t('money.online.tryAgain'), onPress: pay },
    onProviderPage: { label: t('money.online.check'), onPress: check },
  };
  return (
    <>
      <OrderBill {...order} />
      {stage === 'onProviderPage' ? (
        <Notice
          icon={ExternalLink}
          message={t('money.online.finishThere')}
          action={{ label: t('money.online.reopen'), disabled: state.disabled, onPress: pay }}
        />
      ) : (
        <Text variant="small" tone="inkSoft">
          {t(`money.sheet.promise.${order.kind}`)}
        </Text>
      )}
      <Button {...actions[stage]} {...state} />
    </>
  );
}
