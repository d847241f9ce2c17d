import type { Readable } from 'node:stream';
import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { spool } from './spool';

// Only the decoders of formats that phones produce ever see a user's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}`) });
sharp.cache(false);

/** A large photo takes much memory to decode, so uploads wait on disk and take turns. */
const inTurn = pLimit(1);

const toJpeg = (source: string | Buffer, edge: number) =>
  sharp(source, { failOn: 'truncated', autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();

/** These are decoded whole, not in strips, which at 50 megapixels takes 150 to 400 MB. */
const isBulky = ({ format, isProgressive }: Metadata) => format === 'heif' || isProgressive;

async function reencode(file: string) {
  const unreadable = () => refuse('notAPhoto');
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(unreadable);
  const mostPixels = isBulky(header) ? limits.bulkyPhotoPixels : limits.photoPixels;
  if (header.width * header.height > mostPixels) refuse('photoTooLarge');
  const full = await inTurn(() => toJpeg(file, limits.photoEdgePixels)).catch(unreadable);
  return { full, thumbnail: await toJpeg(full, limits.thumbnailEdgePixels) };
}

async function* withinLimit(upload: Readable) {
  let bytes = 0;
  // Destroying the upload would close the connection before the refusal is sent.
  for await (const chunk of upload.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    bytes += chunk.length;
    yield bytes > limits.photoBytes ? refuse('photoTooLarge') : chunk;
  }
}

/** Decodes an upload and encodes it afresh: upright, within the size limits, and with no metadata. */
export const cleanPhoto = (upload: Readable) => spool(withinLimit(upload), reencode);
