import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, dialog } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';

const COLOURS = ['teal', 'orange', 'purple', 'navy', 'crimson'];

const picture = (background: string, width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 4, background } });

async function choose(page: Page, files: (Buffer | Promise<Buffer>)[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('photo-library').click();
  const buffers = await Promise.all(files);
  await (
    await chooser
  ).setFiles(buffers.map((buffer) => ({ name: 'photo', mimeType: 'image/jpeg', buffer })));
}

const posts = (page: Page) => page.getByTestId('feed').getByTestId('post');
const widths = (images: HTMLImageElement[]) => images.map((image) => image.naturalWidth);

test('Acceptance check 9: Community post', async ({ center, open }) => {
  const page = await open(await center.member('Ana'), 'community');
  await page.getByTestId('new-post').click();
  await choose(
    page,
    COLOURS.map((colour) => picture(colour).jpeg().toBuffer()),
  );

  await expect(page.getByTestId('draft-photo')).toHaveCount(4);
  await expect(shown(page, /A post can have up to 4 photos/)).toBeVisible();
  await expect(page.getByTestId('photo-library')).toBeDisabled();
  await expect(page.getByTestId('photo-camera')).toBeDisabled();

  await page.getByTestId('post-text').fill('Grading day');
  await page.getByTestId('publish').click();
  await expect(page).toHaveURL(/\/app\/community$/);
  await expect(posts(page)).toContainText(['Grading day']);
  await expect
    .poll(() => posts(page).locator('img').evaluateAll(widths))
    .toEqual([720, 720, 720, 720]);
});

test('photos leave the browser upright, on white and within 2048 pixels', async ({
  center,
  open,
}) => {
  const ana = await center.member('Ana');
  const page = await open(ana, 'community/new');
  await page.evaluate(() => {
    const { append } = FormData.prototype;
    const sent: Blob[] = [];
    Object.assign(window, { sent });
    FormData.prototype.append = function (name: string, file: Blob) {
      sent.push(file);
      append.call(this, name, file);
    };
  });
  await choose(page, [
    picture('teal', 4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    Buffer.from('\0\0\0\x18ftypheic'),
    picture('#00000000').png().toBuffer(),
  ]);
  await expect(shown(page, /We couldn’t read a photo you chose/)).toBeVisible();
  await expect(page.getByTestId('draft-photo')).toHaveCount(2);
  await page.getByTestId('publish').click();
  await expect(posts(page)).toHaveCount(1);

  const sizes = await page.evaluate(`Promise.all(sent.map(async (file) => {
    const { width, height } = await createImageBitmap(file);
    return [file.type, width, height];
  }))`);
  expect(sizes).toEqual([
    ['image/jpeg', 1536, 2048],
    ['image/jpeg', 800, 600],
  ]);
  const [{ photo_urls }] = (await ana.call('GET /posts')).items;
  const wasClear = await (await fetch(center.url + photo_urls[1])).arrayBuffer();
  expect((await sharp(wasClear).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('a post whose reply was lost keeps its draft, and is not posted twice', async ({
  center,
  open,
}) => {
  const ana = await center.member('Ana');
  const page = await open(ana, 'community/new', { serviceWorkers: 'block' });
  await page.getByTestId('post-text').fill('Only once');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByTestId('publish').click();

  await expect(page.getByTestId('publish')).toHaveText('Try again');
  await expect(page.getByTestId('post-text')).toHaveValue('Only once');
  await page.getByTestId('publish').click();
  await expect(posts(page)).toContainText(['Only once']);
  expect((await ana.call('GET /posts')).items).toHaveLength(1);
});

test('a member likes, comments and reports, and staff hide the post as it is read', async ({
  center,
  open,
}) => {
  const ana = await center.member('Ana');
  await ana.call('POST /posts', { text: 'Selling my gloves' });
  const page = await open(await center.member('Biel'), 'community');
  await button(page, 'Like (0)').click();
  await expect(button(page, 'Remove your like (1)')).toBeVisible();

  await button(page, 'No comments').click();
  await page.getByLabel('Your comment').fill('How much?');
  await button(page, 'Send comment').click();
  await expect(page.getByTestId('comment')).toContainText(['How much?']);
  await expect(page.getByLabel('Your comment')).toHaveValue('');
  await button(page, 'Back').click();
  await button(page, '1 comment').click();

  await button(page, 'Report post').click();
  await page.getByLabel('What is wrong with it?').fill('An advert');
  await button(page, 'Send report').click();

  const desk = await open(await center.staff(), 'staff/posts');
  await expect(desk.getByTestId('flagged-post')).toContainText(['“An advert”']);
  await button(desk, 'Hide').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Hide' }).click();
  await expect(shown(desk, 'Nothing to review')).toBeVisible();
  await expect(shown(page, 'This post is no longer here')).toBeVisible();
  await button(page, 'See the other posts').click();
  await expect(shown(page, 'No posts yet')).toBeVisible();
});

test('staff keep a post hidden after three reports, and are told though the news comes first', async ({
  center,
  open,
}) => {
  const post = await (await center.member('Ana')).call('POST /posts', { text: 'Cheap gloves' });
  for (const name of ['Biel', 'Carla', 'Dani']) {
    await (await center.member(name)).call(`POST /posts/${post.id}/reports`, { reason: 'Advert' });
  }
  const page = await open(await center.staff(), 'staff/posts', { serviceWorkers: 'block' });
  await page.route(`**/staff/posts/${post.id}/hide`, async (route) => {
    const response = await route.fetch();
    await expect(shown(page, 'Nothing to review')).toBeVisible();
    await route.fulfill({ response });
  });

  await expect(page.getByTestId('flagged-post')).toContainText('3 reports');
  await button(page, 'Keep hidden').click();
  await button(dialog(page, 'Keep this post hidden?'), 'Keep hidden').click();
  await expect(shown(page, 'The post is hidden.')).toBeVisible();
});

test('a long feed loads as it scrolls, and keeps few posts mounted', async ({ center, open }) => {
  const ana = await center.member('Ana');
  for (let number = 1; number <= 100; number++)
    await ana.call('POST /posts', { text: `Post ${number}` });
  const page = await open(ana, 'community');
  await posts(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'Post 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => posts(page).count()).toBeLessThan(70);
});

test('a member sets and removes their avatar', async ({ center, open }) => {
  const ana = await center.member('Ana');
  const page = await open(ana, 'profile');
  const avatar = button(page, 'Change your photo');
  await avatar.click();
  await choose(page, [picture('teal').webp().toBuffer()]);
  await expect.poll(() => avatar.locator('img').evaluateAll(widths)).toEqual([384]);

  await avatar.click();
  await button(page, 'Remove photo').click();
  await expect(avatar.locator('img')).toHaveCount(0);
  expect((await ana.call('GET /me')).avatar_url).toBeNull();
});
