import { getDistance } from 'geolib';
import { limits } from './limits';

export interface Point {
  lat: number;
  lng: number;
}

/** Cells of 0.005°, which in India measure 555 m by 445 to 550 m. */
const CELLS_PER_DEGREE = 200;

const snap = (degrees: number) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;

/** Blurs a point to its neighbourhood. A fixed grid, unlike random noise, cannot be averaged away. */
export const snapToGrid = ({ lat, lng }: Point): Point => ({ lat: snap(lat), lng: snap(lng) });

export const metresBetween = (from: Point, to: Point) =>
  getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });

export const isAtJob = (position: Point, job: Point) => metresBetween(position, job) <= limits.arrivalMetres;

export const isPinCorrection = (pin: Point, posted: Point) =>
  metresBetween(pin, posted) <= limits.pinCorrectionMetres;
