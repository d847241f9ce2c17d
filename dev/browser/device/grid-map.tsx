import type { MapProps } from '@oddjobs/app/src/device/device';
import { typeScale } from '@oddjobs/app/src/ui/text';
import { useTheme } from '@oddjobs/app/src/ui/theme';
import type { Point } from '@oddjobs/core/geo';
import { useState, type PointerEvent } from 'react';
import { View } from 'react-native';
import { Streets, Tiles } from './map-ground';
import { metresPerPixel, pixelOf, pointOf } from './mercator';

const SCALE_METRES = [10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 100_000, 500_000];
const LONGEST_SCALE_PIXELS = 100;

type Props = MapProps & { tileUrl: string | undefined };

function Scale({ pixelMetres, y }: { pixelMetres: number; y: number }) {
  const { colors } = useTheme();
  const metres = SCALE_METRES.findLast((length) => length / pixelMetres <= LONGEST_SCALE_PIXELS) ?? 1;
  return (
    <g transform={`translate(12 ${y})`}>
      <path d={`M0 -4v4h${metres / pixelMetres}v-4`} fill="none" stroke={colors.ink} strokeWidth={1.5} />
      <text x={4} y={-6} fill={colors.ink} fontSize={12} fontFamily={typeScale.label.fontFamily}>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </text>
    </g>
  );
}

function Drawing({
  centre,
  spanMetres,
  pin,
  area,
  onPin,
  tileUrl,
  width,
  height,
}: Props & { width: number; height: number }) {
  const { colors } = useTheme();
  const zoom = Math.floor(Math.log2((metresPerPixel(centre.lat, 0) * Math.min(width, height)) / spanMetres));
  const pixelMetres = metresPerPixel(centre.lat, zoom);
  const middle = pixelOf(centre, zoom);
  const corner = { x: middle.x - width / 2, y: middle.y - height / 2 };

  function moveTo(point: Point) {
    const { x, y } = pixelOf(point, zoom);
    return `translate(${x - corner.x} ${y - corner.y})`;
  }

  function placePin({ currentTarget, clientX, clientY }: PointerEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPin?.(pointOf({ x: corner.x + clientX - left, y: corner.y + clientY - top }, zoom));
  }

  return (
    <svg
      aria-hidden
      width={width}
      height={height}
      onPointerUp={placePin}
      style={{ position: 'absolute', userSelect: 'none', cursor: onPin && 'crosshair' }}
    >
      <Streets corner={corner} />
      {tileUrl && <Tiles url={tileUrl} corner={corner} zoom={zoom} width={width} height={height} />}
      {area && (
        <circle
          transform={moveTo(area.centre)}
          r={area.radiusMetres / pixelMetres}
          fill={colors.accent}
          fillOpacity={0.15}
          stroke={colors.accent}
          strokeWidth={2}
        />
      )}
      {pin && (
        <g transform={moveTo(pin)}>
          <path d="M0 0C-4-8-13-14-13-24a13 13 0 0 1 26 0C13-14 4-8 0 0z" fill={colors.accent} />
          <circle cy={-24} r={5} fill={colors.onAccent} />
        </g>
      )}
      <Scale pixelMetres={pixelMetres} y={height - 12} />
    </svg>
  );
}

/** A map that is true to scale and needs no tiles. */
export function GridMap(props: Props) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      role="img"
      aria-label={props.label}
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width * height > 0 && <Drawing {...props} width={width} height={height} />}
    </View>
  );
}
