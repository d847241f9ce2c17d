import type { Point } from '@oddjobs/core/geo';

export const TILE_PIXELS = 256;

const EQUATOR_METRES = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** From the top left corner of the world, as tile servers draw it. */
export interface Pixel {
  x: number;
  y: number;
}

const worldPixels = (zoom: number) => TILE_PIXELS * 2 ** zoom;

export const metresPerPixel = (lat: number, zoom: number) =>
  (EQUATOR_METRES * Math.cos(lat * RADIANS_PER_DEGREE)) / worldPixels(zoom);

export const pixelOf = ({ lat, lng }: Point, zoom: number): Pixel => ({
  x: (0.5 + lng / 360) * worldPixels(zoom),
  y: (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldPixels(zoom),
});

export const pointOf = ({ x, y }: Pixel, zoom: number): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y / worldPixels(zoom)) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lng: (x / worldPixels(zoom) - 0.5) * 360,
});
