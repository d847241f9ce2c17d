/** Path data for the printer's blocks that the logo, the border and the illustrations share. */

export const diamond = (x: number, y: number, r: number) =>
  `M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;

export const dot = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

/** Five round petals, since four read as a cross or an error mark when small. */
export function flower(x: number, y: number, r: number) {
  const at = (angle: number, reach: number) =>
    `${(x + r * reach * Math.sin(angle)).toFixed(2)} ${(y - r * reach * Math.cos(angle)).toFixed(2)}`;
  const petal = (angle: number) =>
    `M${at(angle, 0.16)}C${at(angle - 0.72, 1.7)} ${at(angle + 0.72, 1.7)} ${at(angle, 0.16)}z`;
  return repeat(5, 0, (2 * Math.PI) / 5, petal);
}

/** Stamps a block `count` times, from `start` in even steps. */
export const repeat = (count: number, start: number, step: number, block: (at: number) => string) =>
  Array.from({ length: count }, (_, index) => block(start + index * step)).join('');
