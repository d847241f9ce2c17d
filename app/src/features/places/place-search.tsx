import type { Place } from '@oddjobs/core/api/places';
import type { Point } from '@oddjobs/core/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { useDevice } from '../../device/device';
import { Divided } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useReveal } from '../../ui/scroller';
import { Text } from '../../ui/text';
import { TextBox } from '../../ui/text-box';
import { space } from '../../ui/theme';
import { namesOf } from './place';
import { usePlaceSearch } from './use-place-search';

const MOST_SUGGESTIONS = 5;

interface PlaceSearchProps {
  ref: Ref<TextInput>;
  pin: Point | null;
  onChoose: (place: Place) => void;
  onNotFound: (city: Place | null) => void;
}

export function PlaceSearch({ ref, pin, onChoose, onNotFound }: PlaceSearchProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const [frame, reveal] = useReveal();
  const [typed, setTyped] = useState('');
  const [position, setPosition] = useState<Point | null>(null);
  const { places, searching, notFound } = usePlaceSearch(typed, pin ?? position, onNotFound);

  async function prepare() {
    // At the top of the screen, the suggestions have room above the keyboard.
    reveal();
    if (pin ?? position) return;
    const found = await device.locate({ ask: false });
    if (found.outcome === 'found') setPosition(found.point);
  }

  function choose(place: Place) {
    Keyboard.dismiss();
    setTyped('');
    onChoose(place);
  }

  return (
    <View ref={frame} collapsable={false} style={{ gap: space.sm }}>
      <TextBox
        ref={ref}
        kind="search"
        label={t('places.search')}
        placeholder={t('places.searchHint')}
        value={typed}
        onChangeText={setTyped}
        onFocus={prepare}
      />
      {places.length > 0 && (
        <Divided>
          {places.slice(0, MOST_SUGGESTIONS).map((place) => (
            <ListRow
              key={`${place.display_name} ${place.lat} ${place.lon}`}
              icon={MapPin}
              {...namesOf(place)}
              chevron={false}
              onPress={() => choose(place)}
            />
          ))}
          <Text variant="small" tone="inkSoft">
            {t('places.credit')}
          </Text>
        </Divided>
      )}
      {searching && !notFound && places.length === 0 && (
        <Text variant="small" tone="inkSoft">
          {t('places.searching')}
        </Text>
      )}
      {notFound && (
        <Notice
          announce
          tone="warn"
          title={t(device.Map ? 'places.notFound' : 'places.notFoundWithoutMap')}
          message={t('places.tryPinCode')}
        />
      )}
    </View>
  );
}
