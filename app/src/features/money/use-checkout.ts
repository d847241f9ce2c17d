import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { watchForeground } from '../../device/foreground';
import { showToast } from '../../ui/toast';
import { useConfirmOrder } from './data';

/** Pays online: at once, or on the provider's page, after which the order is confirmed again. */
export function useCheckout(orderId: string) {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  const [stage, setStage] = useState<'ready' | 'onProviderPage' | 'failed'>('ready');
  const confirm = useConfirmOrder(orderId, {
    onError() {
      setStage('failed');
      return false;
    },
  });

  const sayNotPaid = () => showToast.error(t('money.online.notPaidYet'));

  const openPage = (url: string) =>
    openUrl(url).then(
      () => setStage('onProviderPage'),
      () => showToast.error(t('money.online.noBrowser')),
    );

  // Quietly, since people also come back in the middle of paying.
  const checkOnReturn = useEffectEvent(() => void confirm.run(() => undefined));
  useEffect(() => {
    if (stage === 'onProviderPage') return watchForeground((returned) => returned && checkOnReturn());
  }, [stage]);

  return {
    stage,
    state: confirm.state,
    pay: () => confirm.run((url) => (url ? openPage(url) : sayNotPaid())),
    check: () => confirm.run(sayNotPaid),
  };
}
