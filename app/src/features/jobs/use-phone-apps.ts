import type { Point } from '@oddjobs/core/geo';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { showToast } from '../../ui/toast';

export const EMERGENCY_NUMBER = '112';

/** Opens the Google Maps app where there is one, and the browser elsewhere. */
export const directionsUrl = ({ lat, lng }: Point) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;

/** Hands over to the dialler, the maps app or the share sheet, and says so if the phone refuses. */
export function usePhoneApps() {
  const { t } = useTranslation();
  const { openUrl, shareText } = useDevice();
  return {
    dial: (number: string) =>
      openUrl(`tel:${number}`).catch(() => showToast.error(t('jobs.cannotDial', { number }))),
    showDirections: (point: Point) =>
      openUrl(directionsUrl(point)).catch(() => showToast.error(t('jobs.cannotOpen'))),
    share: (text: string) => shareText(text).catch(() => showToast.error(t('jobs.cannotShare'))),
  };
}
