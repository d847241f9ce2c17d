import { reversePlace, type Place } from '@oddjobs/core/api/places';
import type { Point } from '@oddjobs/core/geo';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../api/use-read';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { namesOf } from './place';

/** Names the pin: as the suggestion that placed it, or else by the nearest place. */
export function PinName({ pin: { lat, lng }, chosen }: { pin: Point; chosen?: Place }) {
  const { t } = useTranslation();
  const nearest = useRead(reversePlace, chosen ? null : { query: { lat, lng } }, { refreshInterval: 0 });
  const place = chosen ?? nearest.data;
  if (nearest.error === 'outsideIndia')
    return <Notice tone="danger" message={t('problems.pointOutsideIndia')} />;
  return <ListRow icon={MapPinCheck} {...(place ? namesOf(place) : { title: t('places.pinPlaced') })} />;
}
