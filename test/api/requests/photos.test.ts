import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { crc32 } from 'node:zlib';
import { updateMe } from '@oddjobs/core/api/accounts';
import { postRequest } from '@oddjobs/core/api/matching';
import { createAvatarUpload, createRequestUpload, thumbnailOf } from '@oddjobs/core/api/photos';
import { receivePhoto } from '@oddjobs/server/features/photos/files';
import { createDiskMediaStore } from '@oddjobs/server/platform/media/disk-media-store';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { draftRequest } from '../../../dev/server/people/errands';
import { DAY, keyed, outcome, repeatedly } from '../../support/checks';
import { freshSpot, newCustomer, photo, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const folder = await mkdtemp(join(tmpdir(), 'oddjobs-media-'));
afterAll(() => rm(folder, { recursive: true }));
const server = await serverForFile({ media: createDiskMediaStore(folder) });
server.clock.stop();
const [customer, stranger] = [await newCustomer(server), await newCustomer(server)];

const plain = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const newUrl = async () => (await customer.call(createRequestUpload, { body: keyed() })).uploadUrl;
const download = async (url) => sharp(await (await customer.send(url)).arrayBuffer());
const filesOf = (requestId) => readdir(join(folder, 'requests', requestId));

async function uploaded(bytes) {
  const url = await newUrl();
  await customer.upload(url, bytes);
  return url;
}

/** Each of red, green and blue as on or off, which compression cannot change. */
async function colourAt(image, left, top) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((level) => Math.round(level / 255));
}

/** A small PNG whose header claims any size. */
async function claiming(width, height) {
  const png = await plain(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('a photo is stored as a clean JPEG', () => {
  test('4000 × 3000 on its side, with GPS, becomes an upright 1200 × 1600 with no metadata', async () => {
    const corner = { input: await plain(400, 400, 'blue').png().toBuffer(), left: 0, top: 0 };
    const original = await plain(4000, 3000)
      .composite([corner])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 18/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

    const url = await uploaded(original);
    const image = await download(url);
    const { format, width, height, exif, xmp, iptc, icc, orientation } = await image.metadata();
    expect({ format, width, height, exif, xmp, iptc, icc, orientation }).toEqual({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
    expect(await colourAt(image, 1150, 50)).toEqual([0, 0, 1]);
    expect(await (await download(thumbnailOf(url))).metadata()).toMatchObject({ width: 240, height: 320 });
  });

  test.each([
    [1599, 1599],
    [1600, 1600],
    [1601, 1600],
  ])('a long edge of %i px becomes %i', async (given, width) => {
    const image = await download(await uploaded(await plain(given, 20).jpeg().toBuffer()));
    expect(await image.metadata()).toMatchObject({ width });
  });

  test.each([
    ['a see-through PNG, on white', plain(40, 30, '#00000000').png(), [1, 1, 1]],
    ['a 16-bit PNG', plain(40, 30).toColourspace('rgb16').png(), [1, 0, 0]],
    ['a WebP', plain(40, 30).webp(), [1, 0, 0]],
    ['an AVIF', plain(40, 30).avif(), [1, 0, 0]],
    ['a CMYK JPEG', plain(40, 30).toColourspace('cmyk').jpeg(), [1, 0, 0]],
    ['a progressive JPEG', plain(40, 30).jpeg({ progressive: true }), [1, 0, 0]],
  ])('from %s', async (_, source, colour) => {
    const image = await download(await uploaded(await source.toBuffer()));
    expect(await image.metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 40, height: 30 });
    expect(await colourAt(image, 20, 15)).toEqual(colour);
  });

  test.each([
    undefined,
    '',
    'jpg',
    'image/png',
    'text/plain',
    'application/json',
    'application/x-www-form-urlencoded',
  ])('though its content type is %j', async (type) => {
    const url = await newUrl();
    const headers = type === undefined ? {} : { 'content-type': type };
    expect((await customer.send(url, { method: 'PUT', headers, body: photo })).status).toBe(204);
    expect((await customer.send(url)).headers.get('content-type')).toBe('image/jpeg');
  });
});

const noisy = await sharp({ create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian' } } })
  .jpeg()
  .toBuffer();
const paddedTo = (bytes) => Buffer.concat([photo], bytes);

test.each([
  ['a text file', () => Buffer.from('Not a photo at all'), 'notAPhoto'],
  ['an empty file', () => Buffer.alloc(0), 'notAPhoto'],
  ['half a JPEG', () => noisy.subarray(0, noisy.length / 2), 'notAPhoto'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'notAPhoto',
  ],
  ['a small file of 400 megapixels', () => claiming(20_000, 20_000), 'photoTooLarge'],
  ['one row over 50 megapixels', () => claiming(8192, 6145), 'photoTooLarge'],
  ['one byte over 30 MB', () => paddedTo(30 * 2 ** 20 + 1), 'photoTooLarge'],
])('%s is refused, and the same URL then takes a real photo', async (_, bytes, code) => {
  const url = await newUrl();
  expect(await outcome(customer.upload(url, await bytes()))).toBe(code);
  expect((await customer.send(url)).status).toBe(404);
  await customer.upload(url, photo);
  expect((await customer.send(url)).status).toBe(200);
});

test('exactly 30 MB is taken, and no more though the length is not declared', async () => {
  expect(await outcome(uploaded(paddedTo(30 * 2 ** 20)))).toBe('ok');
  const body = new Blob([paddedTo(30 * 2 ** 20 + 1)]).stream();
  expect((await customer.send(await newUrl(), { method: 'PUT', body, duplex: 'half' })).status).toBe(413);
});

test("upload URLs lie under their request's id, come once for a key, and are their owner's alone", async () => {
  const body = keyed();
  const { requestId, uploadUrl } = await repeatedly(() => customer.call(createRequestUpload, { body }));
  const second = await customer.call(createRequestUpload, { body: keyed({ requestId }) });
  expect(uploadUrl).toContain(`/requests/${requestId}/`);
  expect(second.uploadUrl).toContain(`/requests/${requestId}/`);

  expect(await outcome(stranger.call(createRequestUpload, { body: keyed({ requestId }) }))).toBe('notFound');
  expect(await outcome(stranger.upload(uploadUrl, photo))).toBe('notFound');
  expect(await outcome(server.nobody.upload(uploadUrl, photo))).toBe('signInRequired');
  expect(await outcome(customer.upload(`/media/requests/${requestId}/${randomUUID()}.jpg`, photo))).toBe(
    'notFound',
  );
  await customer.upload(uploadUrl, photo);
  expect((await stranger.send(uploadUrl)).status).toBe(404);
});

test('a stored photo is not replaced by a later upload, nor by a slow one that began first', async () => {
  const url = await newUrl();
  const slowBytes = new PassThrough();
  const slow = receivePhoto(server.context, customer.id, url, slowBytes);
  await expect.poll(() => slowBytes.listenerCount('readable'), { timeout: 20_000 }).toBe(1);

  await customer.upload(url, photo);
  await customer.upload(url, noisy);
  slowBytes.end(noisy);
  await slow;
  expect(await (await download(url)).metadata()).toMatchObject({ width: 64 });
});

test('the sweep erases a photo that was not used in 7 days, and keeps one that was', async () => {
  const draft = () => draftRequest(customer, yardJob(freshSpot()));
  const [used, unused] = [await draft(), await draft()];

  await server.passTime(7 * DAY - 1);
  await customer.call(postRequest, { body: used });
  expect(await filesOf(unused.id)).toHaveLength(2);
  await server.passTime(1);
  expect(await filesOf(unused.id)).toEqual([]);
  expect(await filesOf(used.id)).toHaveLength(2);
  expect(await outcome(customer.call(postRequest, { body: unused }))).toEqual({
    photoUrls: 'photoNotUploaded',
  });
});

test('others see a profile photo only while it is in use', async () => {
  const urls = [];
  for (const body of [keyed(), keyed()]) {
    const { uploadUrl } = await customer.call(createAvatarUpload, { body });
    await customer.upload(uploadUrl, photo);
    urls.push(uploadUrl);
  }
  const seen = () => Promise.all(urls.map(async (url) => (await stranger.send(url)).status));

  await customer.call(updateMe, { body: { photoUrl: urls[0] } });
  expect(await seen()).toEqual([200, 404]);
  await customer.call(updateMe, { body: { photoUrl: urls[1] } });
  expect(await seen()).toEqual([404, 200]);
  expect(await outcome(stranger.call(updateMe, { body: { photoUrl: urls[1] } }))).toEqual({
    photoUrl: 'photoNotUploaded',
  });
});
