import type { Point } from '@oddjobs/core/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MapFrame } from './map-frame';

/** A snapped point is at most this far from the true one. */
const AREA_METRES = 400;

interface PlaceMapProps {
  /** While the address is kept back, the point stands only for its neighbourhood. */
  place: Point & { locality: string; addressText: string | null };
}

export function PlaceMap({ place: { lat, lng, locality, addressText } }: PlaceMapProps) {
  const { t } = useTranslation();
  const centre = { lat, lng };
  return (
    <Stack>
      <MapFrame
        height={160}
        label={t('places.mapOf', { place: locality })}
        centre={centre}
        spanMetres={AREA_METRES * 2.5}
        {...(addressText ? { pin: centre } : { area: { centre, radiusMetres: AREA_METRES } })}
      />
      <ListRow
        icon={MapPin}
        title={addressText || locality}
        subtitle={addressText ? locality : t('places.areaOnly')}
      />
    </Stack>
  );
}
