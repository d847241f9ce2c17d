import sharp from 'sharp';

export const PHONE = { width: 402, height: 910 };
export const SCALE = 2;

const BEZEL = 8 * SCALE;
const CORNER = 30 * SCALE;
const STATUS_BAR = 8 * SCALE;
const GAP = 24 * SCALE;

const screen = { width: PHONE.width * SCALE, height: PHONE.height * SCALE + STATUS_BAR };
const body = { width: screen.width + 2 * BEZEL, height: screen.height + 2 * BEZEL };

const draw = ({ width, height }, shapes) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`);

const corners = draw(screen, `<rect width="100%" height="100%" rx="${CORNER}"/>`);
// The pale rim shows on a dark page.
const casing = draw(
  body,
  `<rect x="1" y="1" width="${body.width - 2}" height="${body.height - 2}" rx="${CORNER + BEZEL}"
     fill="#1D1E33" stroke="#8388B0" stroke-width="2"/>`,
);

async function inPhone(screenshot, position) {
  const left = position * (body.width + GAP);
  const rounded = await sharp(screenshot)
    .extend({ top: STATUS_BAR, extendWith: 'copy' })
    .composite([{ input: corners, blend: 'dest-in' }])
    .toBuffer();
  return [
    { input: casing, left, top: 0 },
    { input: rounded, left: left + BEZEL, top: BEZEL },
  ];
}

/** Writes the screenshots side by side, each in a phone's frame, on a clear ground. */
export async function writeStrip(screenshots, path) {
  const width = screenshots.length * (body.width + GAP) - GAP;
  await sharp({ create: { width, height: body.height, channels: 4, background: 'transparent' } })
    .composite((await Promise.all(screenshots.map(inPhone))).flat())
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toFile(path);
}
