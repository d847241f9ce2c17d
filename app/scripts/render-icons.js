// Draws the launcher, splash and notification icons from the logo. Run it with `npm run icons`.
import sharp from 'sharp';
import { mark, silhouette } from '../src/ui/art/mark';
import { palettes } from '../src/ui/palette';

const { cloth, onCloth, marigold } = palettes.light;
const logo = mark({ home: onCloth, petals: cloth, gold: marigold });

/** `share` is how much of the side the mark takes. */
const icons = {
  icon: { side: 1024, share: 0.66, ground: cloth },
  // Android may mask all but a circle of 61% of the side.
  'adaptive-icon': { side: 1024, share: 0.48 },
  'splash-icon': { side: 1024, share: 0.6 },
  // Android keeps only this one's silhouette.
  'notification-icon': { side: 96, share: 0.92, blocks: [{ d: silhouette, fill: 'white' }] },
  favicon: { side: 48, share: 0.84, ground: cloth },
};

for (const [name, { side, share, ground, blocks = logo }] of Object.entries(icons)) {
  const view = 100 / share;
  const corner = (100 - view) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="${corner} ${corner} ${view} ${view}">
    ${blocks.map(({ d, fill }) => `<path d="${d}" fill="${fill}" fill-rule="evenodd"/>`).join('')}
  </svg>`;
  void sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .toFile(`app/assets/${name}.png`);
}
