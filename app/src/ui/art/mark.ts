import { dot } from './motifs';

const walls = 'M47.5 7a3.6 3.6 0 0 1 5 0L94 44c2 2 1 5-2 5h-8v38q0 3-3 3H19q-3 0-3-3V49H8c-3 0-4-3-2-5z';

/** Four pointed petals, the first reaching (x, y) from the flower's centre. */
function petals(x: number, y: number) {
  const curve = Math.round(Math.hypot(x, y) * 0.6);
  const petal = (dx: number, dy: number) =>
    `M50 56a${curve} ${curve} 0 0 1 ${dx} ${dy}a${curve} ${curve} 0 0 1 ${-dx} ${-dy}z`;
  return petal(x, y) + petal(-y, x) + petal(-x, -y) + petal(y, -x);
}

/** The logo on a 100-point square: a home stamped with a flower. Its blocks are printed in this order. */
export const mark = (inks: { home: string; petals: string; gold: string }) => [
  { d: walls, fill: inks.home },
  { d: petals(27, 0), fill: inks.gold },
  { d: petals(21, 21), fill: inks.petals },
  { d: dot(50, 56, 7.5), fill: inks.home },
  { d: dot(50, 56, 4.5), fill: inks.gold },
];

/** The logo in one ink. Fill it by the even-odd rule, which cuts the flower out. */
export const silhouette = walls + petals(21, 21);
