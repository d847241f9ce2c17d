import { useTheme } from '@oddjobs/app/src/ui/theme';
import { useId } from 'react';
import { TILE_PIXELS, type Pixel } from './mercator';

const BLOCK = 240;

/** Made-up streets and parks, which move with the map so that a change of place shows. */
export function Streets({ corner }: { corner: Pixel }) {
  const { colors } = useTheme();
  const id = useId();
  return (
    <>
      <pattern
        id={id}
        x={-corner.x % BLOCK}
        y={-corner.y % BLOCK}
        width={BLOCK}
        height={BLOCK}
        patternUnits="userSpaceOnUse"
      >
        <rect width={BLOCK} height={BLOCK} fill={colors.sunken} />
        <path d="M84 64h52v52H84zM184 164h36v36h-36z" fill={colors.good} opacity={0.16} />
        <g stroke={colors.surface} fill="none">
          <path
            d="M0 60h240M20 120h160M0 160h240M80 204h160M80 0v240M140 20v140M180 0v240M224 160v44M0 204h20"
            strokeWidth={2.5}
          />
          <path d="M0 20h240M20 0v240" strokeWidth={7} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

function tilesAcross(start: number, length: number) {
  const first = Math.floor(start / TILE_PIXELS);
  return Array.from(
    { length: Math.ceil((start + length) / TILE_PIXELS) - first },
    (_, index) => first + index,
  );
}

interface TilesProps {
  /** With {z}, {x} and {y} in it. */
  url: string;
  corner: Pixel;
  zoom: number;
  width: number;
  height: number;
}

export const Tiles = ({ url, corner, zoom, width, height }: TilesProps) =>
  tilesAcross(corner.x, width).flatMap((x) =>
    tilesAcross(corner.y, height).map((y) => (
      <image
        key={`${zoom}/${x}/${y}`}
        href={url.replace('{z}', String(zoom)).replace('{x}', String(x)).replace('{y}', String(y))}
        x={x * TILE_PIXELS - corner.x}
        y={y * TILE_PIXELS - corner.y}
        width={TILE_PIXELS}
      />
    )),
  );
