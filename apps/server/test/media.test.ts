import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { useCenter } from './support/center';
import { newPhoto, picture, statusOf, upload } from './support/photos';

const center = useCenter();
let ana;

beforeEach(async () => {
  ana = await center.member('Ana');
});

async function served(image, version = '') {
  const { url } = await upload(center, ana, await image.toBuffer());
  return (await center.app.inject(url + version)).rawPayload;
}

async function colourAt(jpeg, left, top) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => (channel > 127 ? 1 : 0)).join('');
}

/** A tiny PNG whose header claims a size. */
async function claiming(width, height, progressive = false) {
  const png = await picture().png({ progressive }).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('photos as people bring them', () => {
  test.each([
    ['a JPEG', picture().jpeg(), '100'],
    ['a progressive JPEG', picture().jpeg({ progressive: true }), '100'],
    ['a CMYK JPEG', picture().toColourspace('cmyk').jpeg(), '100'],
    ['a Display P3 JPEG', picture().withIccProfile('p3').jpeg(), '100'],
    ['a grey JPEG', picture(40, 30, 'black').toColourspace('b-w').jpeg(), '000'],
    ['a 16-bit PNG', picture().toColourspace('rgb16').png(), '100'],
    ['a palette PNG', picture().png({ palette: true }), '100'],
    ['a transparent PNG, on white', picture(40, 30, '#00000000').png(), '111'],
    ['a WebP', picture().webp(), '100'],
  ])('%s is served as an sRGB JPEG', async (_, image, rgb) => {
    const jpeg = await served(image);
    const shape = { format: 'jpeg', space: 'srgb', width: 40, height: 30 };
    expect(await sharp(jpeg).metadata()).toMatchObject(shape);
    expect(await colourAt(jpeg, 20, 15)).toBe(rgb);
  });

  test('a photo taken sideways is turned upright and loses its position', async () => {
    const exif = { IFD0: { Artist: 'Ana Puig' }, IFD3: { GPSLatitude: '41/1 23/1 0/1' } };
    const blueOnTheLeft = await picture().extend({ left: 40, background: 'blue' }).png().toBuffer();
    const photo = sharp(blueOnTheLeft).withExif(exif).withMetadata({ orientation: 6 }).jpeg();
    expect((await photo.toBuffer()).includes('Ana Puig')).toBe(true);

    for (const version of ['', '/small']) {
      const jpeg = await served(photo, version);
      const { width, height, exif, xmp, orientation } = await sharp(jpeg).metadata();
      expect({ width, height, exif, xmp, orientation }).toEqual({ width: 30, height: 80 });
      expect([await colourAt(jpeg, 15, 5), await colourAt(jpeg, 15, 75)]).toEqual(['001', '100']);
    }
  });

  test('a large photo is kept at 2048 pixels, and at 720 for lists', async () => {
    const photo = picture(4000, 3000).jpeg();
    const size = async (version) => sharp(await served(photo, version)).metadata();
    expect(await size('')).toMatchObject({ width: 2048, height: 1536 });
    expect(await size('/small')).toMatchObject({ width: 720, height: 540 });
  });
});

describe('what is refused', () => {
  const unreadable = [422, 'invalid_image'];
  const tooLarge = [413, 'too_large'];
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const grainy = () => sharp({ create: { width: 300, height: 300, channels: 3, noise } }).jpeg();

  test.each([
    ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), unreadable, /HEIC/],
    [
      'SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      unreadable,
      /JPEG/,
    ],
    ['an empty file', () => '', unreadable, /JPEG/],
    [
      'text behind a JPEG mark',
      () => Buffer.from('\xff\xd8\xffhello', 'latin1'),
      unreadable,
      /damaged/,
    ],
    [
      'half a JPEG',
      async () => (await grainy().toBuffer()).subarray(0, 9000),
      unreadable,
      /damaged/,
    ],
    ['a byte over 10 MB', () => Buffer.alloc(10 * 2 ** 20 + 1), tooLarge, /10 MB/],
    ['256 megapixels in a few bytes', () => claiming(16_000, 16_000), tooLarge, /52 megapixels/],
    ['25 megapixels, interlaced', () => claiming(5000, 5000, true), tooLarge, /17 megapixels/],
    ['a very long strip', () => claiming(900_000, 10), tooLarge, /16384 pixels/],
  ])('%s', async (_, bytes, [status, code], cause) => {
    const message = expect.stringMatching(cause);
    expect(await upload(center, ana, await bytes())).toEqual({ status, code, message });
  });

  test('a request without the file says how to send one', async () => {
    const refusal = { code: 'invalid_request', message: expect.stringContaining('`file`') };
    expect(await upload(center, ana, 'x', 'photo')).toMatchObject(refusal);
    expect((await ana.request('POST /media', {})).body).toMatchObject(refusal);
  });

  test("a post or an avatar takes only its member's own uploads", async () => {
    const own = await newPhoto(center, ana);
    const others = await newPhoto(center, await center.member('Biel'));
    const lookalikes = [`/other/${own.slice(7)}`, `${own}/small`, 'https://example.test/a.jpg'];
    for (const url of [others, `/media/${randomUUID()}`, ...lookalikes]) {
      expect(await ana.refusal('POST /posts', { photo_urls: [own, url] })).toBe(
        '422 foreign_photo',
      );
      expect(await ana.refusal('PATCH /me', { avatar_url: url })).toBe('422 foreign_photo');
    }
    expect((await ana.call('GET /posts')).items).toEqual([]);
  });
});

describe('how long a photo lives', () => {
  const statuses = (urls) => Promise.all(urls.map((url) => statusOf(center, url)));
  const threePhotos = () => Promise.all([1, 2, 3].map(() => newPhoto(center, ana)));

  test('its address needs no token and may be cached by the reader alone', async () => {
    const { headers } = await center.app.inject(await newPhoto(center, ana));
    expect(headers['content-type']).toBe('image/jpeg');
    expect(headers['cache-control']).toBe('private, max-age=604800, immutable');
    const missing = await center.app.inject(`/media/${randomUUID()}`);
    expect([missing.statusCode, missing.headers['cache-control']]).toEqual([404, 'no-store']);
  });

  test('one that nothing uses is swept after a day', async () => {
    const [posted, avatar, unused] = await threePhotos();
    await ana.call('POST /posts', { photo_urls: [posted] });
    await ana.call('PATCH /me', { avatar_url: avatar });
    await center.setClock('2026-10-21T09:59');
    expect(await statusOf(center, unused)).toBe(200);
    await center.setClock('2026-10-21T10:00');
    expect(await statuses([posted, avatar, unused])).toEqual([200, 200, 404]);
  });

  test('it goes with the last post or avatar that shows it', async () => {
    const photos = await threePhotos();
    const first = await ana.call('POST /posts', { photo_urls: photos });
    const second = await ana.call('POST /posts', { photo_urls: [photos[1]] });
    await ana.call('PATCH /me', { avatar_url: photos[2] });
    await ana.call(`DELETE /posts/${first.id}`);
    await ana.call('PATCH /me', { avatar_url: photos[2] });
    expect(await statuses(photos)).toEqual([404, 200, 200]);
    await ana.call(`DELETE /posts/${second.id}`);
    await ana.call('PATCH /me', { avatar_url: null });
    expect(await statuses(photos)).toEqual([404, 404, 404]);
  });

  test('the twenty-first unused upload pushes out the oldest', async () => {
    const oldest = await newPhoto(center, ana);
    await center.setClock('2026-10-20T10:01');
    const newer = [];
    while (newer.length < 20) newer.push(await newPhoto(center, ana));
    expect(await statuses([oldest, ...newer])).toEqual([404, ...newer.map(() => 200)]);
  });

  test('a member keeps 500 at most', async () => {
    await center.ctx.db.execute(sql`
      insert into photos (profile_id, "full", small, created_at)
      select ${ana.id}, '', '', '2026-01-01' from generate_series(1, 499)`);
    const jpeg = await picture().jpeg().toBuffer();
    expect(await upload(center, ana, jpeg)).toMatchObject({ status: 200 });
    expect(await upload(center, ana, jpeg)).toMatchObject({ status: 409, code: 'album_full' });
  });
});
