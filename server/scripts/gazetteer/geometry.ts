import type { Point } from '@oddjobs/core/geo';
import { median } from 'es-toolkit';
import { kmBetween } from '../../src/features/places/place';

/** A centre that a few stray points cannot drag away. */
export const middleOf = (points: Point[]): Point => ({
  lat: median(points.map(({ lat }) => lat)),
  lng: median(points.map(({ lng }) => lng)),
});

/** Nowhere in India is a degree shorter, which rules most pairs out without trigonometry. */
const LEAST_KM_PER_DEGREE = 88;

export const isWithin = (km: number, a: Point, b: Point) =>
  Math.abs(a.lat - b.lat) * LEAST_KM_PER_DEGREE <= km &&
  Math.abs(a.lng - b.lng) * LEAST_KM_PER_DEGREE <= km &&
  kmBetween(a, b) <= km;
