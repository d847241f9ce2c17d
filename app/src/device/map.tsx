import type { Point } from '@oddjobs/core/geo';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import { useTheme } from '../ui/theme';
import type { MapProps } from './device';

const METRES_PER_DEGREE = 111_000;

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

function regionOf(centre: Point, spanMetres: number) {
  const degrees = spanMetres / METRES_PER_DEGREE;
  return { ...coordinateOf(centre), latitudeDelta: degrees, longitudeDelta: degrees };
}

export function NativeMap({ label, centre, spanMetres, pin, area, onPin }: MapProps) {
  const { colors, dark } = useTheme();
  const map = useRef<MapView>(null);
  const { lat, lng } = centre;
  const region = useMemo(() => regionOf({ lat, lng }, spanMetres), [lat, lng, spanMetres]);
  const [firstRegion] = useState(region);
  const [ready, setReady] = useState(false);

  // Google's map drops a move that comes before it is ready, and throws at one before it has a size.
  useEffect(() => {
    if (ready && region !== firstRegion) map.current?.animateToRegion(region);
  }, [ready, region, firstRegion]);

  const placePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    // A map that only shows a place lets a swipe scroll the screen around it.
    <View
      accessible={!onPin}
      role="img"
      aria-label={label}
      style={{ flex: 1, pointerEvents: onPin ? 'auto' : 'none' }}
    >
      <MapView
        ref={map}
        style={{ flex: 1 }}
        initialRegion={firstRegion}
        onMapReady={() => setReady(true)}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={placePin}
        onPoiClick={placePin}
      >
        {area && (
          <Circle
            center={coordinateOf(area.centre)}
            radius={area.radiusMetres}
            strokeWidth={2}
            strokeColor={colors.accent}
            fillColor={`${colors.accent}26`}
          />
        )}
        {pin && (
          <Marker
            coordinate={coordinateOf(pin)}
            pinColor={colors.accent}
            draggable={Boolean(onPin)}
            onDragEnd={placePin}
          />
        )}
      </MapView>
    </View>
  );
}
