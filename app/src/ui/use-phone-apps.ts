import type { Point } from '@oddjobs/core/geo';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { showToast } from './toast';

export const EMERGENCY_NUMBER = '112';

/** Opens the Google Maps app where there is one, and the browser elsewhere. */
export const directionsUrl = ({ lat, lng }: Point) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;

/** Hands over to another app or the share sheet, and says so if the phone refuses. */
export function usePhoneApps() {
  const { t } = useTranslation();
  const { openUrl, shareText } = useDevice();
  const open = (url: string, ifRefused: string = t('ui.cannotOpen')) =>
    openUrl(url).catch(() => showToast.error(ifRefused));
  return {
    open,
    dial: (number: string) => open(`tel:${number}`, t('ui.cannotDial', { number })),
    showDirections: (point: Point) => open(directionsUrl(point)),
    share: (text: string) => shareText(text).catch(() => showToast.error(t('ui.cannotShare'))),
  };
}
