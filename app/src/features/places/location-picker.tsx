import type { Place } from '@oddjobs/core/api/places';
import type { Point } from '@oddjobs/core/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useReveal } from '../../ui/scroller';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { MapFrame } from './map-frame';
import { PinName } from './pin-name';
import { pointOf } from './place';
import { PlaceSearch } from './place-search';
import { useOwnPosition } from './use-own-position';

const spansMetres = { street: 800, city: 20_000, country: 2_500_000 };

interface MapView {
  centre: Point;
  scale: keyof typeof spansMetres;
}

const INDIA: MapView = { centre: { lat: 22, lng: 79 }, scale: 'country' };

interface LocationPickerProps {
  value: Point | null;
  onChange: (point: Point) => void;
  /** Draws a circle of this size around the pin. */
  radiusKm?: number;
}

/** Sets a point from the phone's position, a typed address or a tap on the map. */
export function LocationPicker({ value, onChange, radiusKm }: LocationPickerProps) {
  const { t } = useTranslation();
  const hasMap = useDevice().Map !== null;
  const [frame, reveal] = useReveal();
  const searchBox = useRef<TextInput>(null);
  const [view, setView] = useState<MapView | null>(value && { centre: value, scale: 'street' });
  const [chosen, setChosen] = useState<Place>();
  const position = useOwnPosition(showOwnPosition, () => searchBox.current?.focus());

  function showPin(point: Point, place?: Place) {
    setView({ centre: point, scale: 'street' });
    setChosen(place);
    onChange(point);
  }

  // On a small screen the map would otherwise open out of sight.
  const scrollHere = () => requestAnimationFrame(reveal);

  function showOwnPosition(point: Point) {
    showPin(point);
    scrollHere();
  }

  function openMap() {
    setView(INDIA);
    scrollHere();
  }

  function choose(place: Place) {
    position.dismiss();
    showPin(pointOf(place), place);
  }

  function movePin(point: Point) {
    position.dismiss();
    showPin(point);
    // Once it is close enough to aim on, the map stays still under the finger.
    if (view?.scale === 'street') setView(view);
  }

  const area = value && radiusKm ? { centre: value, radiusMetres: radiusKm * 1000 } : undefined;

  return (
    <View ref={frame} collapsable={false} style={{ gap: space.sm }}>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon={LocateFixed}
          label={t('places.useMyLocation')}
          loading={position.locating}
          onPress={() => void position.locate()}
        />
        {hasMap && !view && (
          <Button grow variant="secondary" icon={MapIcon} label={t('places.placePin')} onPress={openMap} />
        )}
      </Row>
      {position.failure && <Notice announce tone="warn" message={t(`places.position.${position.failure}`)} />}
      <PlaceSearch
        ref={searchBox}
        pin={value}
        onChoose={choose}
        onNotFound={(city) => setView(city ? { centre: pointOf(city), scale: 'city' } : (view ?? INDIA))}
      />
      {value && <PinName pin={value} chosen={chosen} />}
      {hasMap && view && (
        <Stack gap="xs">
          <MapFrame
            height={220}
            label={t('places.map')}
            centre={view.centre}
            spanMetres={area && view.scale === 'street' ? area.radiusMetres * 2.2 : spansMetres[view.scale]}
            pin={value}
            area={area}
            onPin={movePin}
          />
          <Text variant="small" tone="inkSoft">
            {t(value ? 'places.tapToMove' : 'places.tapToPlace')}
          </Text>
        </Stack>
      )}
    </View>
  );
}
