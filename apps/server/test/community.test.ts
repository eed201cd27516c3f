import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { useCenter } from './support/center';
import { newPhoto } from './support/photos';

const center = useCenter();
let ana, biel, post;

beforeEach(async () => {
  [ana, biel] = [await center.member('Ana'), await center.member('Biel')];
  post = await ana.call('POST /posts', { text: 'Open mat on Sunday' });
});

const items = async (account, path) => (await account.call(`GET ${path}`)).items;
const texts = async (account, path) => (await items(account, path)).map(({ text }) => text);
const notices = async (account) =>
  (await items(account, '/notifications')).map(({ notice }) => notice.key);
const report = (account) => account.call(`POST /posts/${post.id}/reports`, { reason: 'Spam' });

async function reportByNewcomers(count) {
  for (let made = 0; made < count; made++) await report(await center.member());
}

const everyWayToAPost = () => [
  [`GET /posts/${post.id}`],
  [`GET /posts/${post.id}/comments`],
  [`PUT /posts/${post.id}/like`],
  [`DELETE /posts/${post.id}/like`],
  [`POST /posts/${post.id}/comments`, { text: 'Hi' }],
  [`POST /posts/${post.id}/reports`, { reason: 'Spam' }],
];

describe('posts', () => {
  test('the feed is paged newest first, and a new post does not shift the next page', async () => {
    for (const text of ['2', '3', '4']) await biel.call('POST /posts', { text });
    const first = await ana.call('GET /posts?limit=2');
    await biel.call('POST /posts', { text: '5' });
    const second = await ana.call(`GET /posts?limit=2&cursor=${first.next_cursor}`);
    const read = [...first.items, ...second.items].map(({ text }) => text);
    expect(read).toEqual(['4', '3', '2', post.text]);
    expect(second.next_cursor).toBeUndefined();
    expect(second.items[1].author).toEqual({ display_name: 'Ana', avatar_url: null });
  });

  test('a post takes four photos and 1,000 characters, and no more', async () => {
    const photos = await Promise.all([1, 2, 3, 4, 5].map(() => newPhoto(center, ana)));
    const fullest = { text: '🥋'.repeat(1000), photo_urls: photos.slice(1) };
    expect(await ana.call('POST /posts', fullest)).toMatchObject(fullest);
    for (const body of [{ photo_urls: photos }, { text: 'a'.repeat(1001) }, { text: ' \n' }]) {
      expect(await ana.refusal('POST /posts', body)).toBe('422 invalid_request');
    }
  });

  test('a retry makes no second post or comment, and its id gives others nothing', async () => {
    for (const path of ['/posts', `/posts/${post.id}/comments`]) {
      const body = { text: 'Once', request_id: randomUUID() };
      const made = await biel.call(`POST ${path}`, body);
      expect(await biel.call(`POST ${path}`, body)).toEqual(made);
      expect(await ana.refusal(`POST ${path}`, body)).toBe('409 already_exists');
      expect((await texts(ana, path)).filter((text) => text === 'Once')).toHaveLength(1);
    }
    expect(await notices(ana)).toEqual(['post_commented']);
  });

  test('each member likes once, and can take it back', async () => {
    const like = `/posts/${post.id}/like`;
    for (const account of [ana, biel, biel]) await account.call(`PUT ${like}`);
    expect(await biel.call(`DELETE ${like}`)).toMatchObject({ like_count: 1, liked_by_me: false });
    expect(await items(ana, '/posts')).toMatchObject([{ like_count: 1, liked_by_me: true }]);
  });

  test('only its author deletes a post', async () => {
    expect(await biel.refusal(`DELETE /posts/${post.id}`)).toBe('404 not_found');
    await ana.call(`DELETE /posts/${post.id}`);
    for (const request of everyWayToAPost()) {
      expect(await biel.refusal(...request), request[0]).toBe('404 not_found');
    }
  });

  test('the community opens with the first plan, and stays open after it ends', async () => {
    const carla = await center.member('Carla', { plan: null });
    for (const request of [['GET /posts'], ['POST /posts', { text: 'Hi' }], ...everyWayToAPost()]) {
      expect(await carla.refusal(...request), request[0]).toBe('403 members_only');
    }
    await center.sell(carla, 1);
    await center.setClock('2026-10-25T10:00');
    expect(await texts(carla, '/posts')).toEqual([post.text]);
  });
});

describe('comments', () => {
  const comment = (account, text) => account.call(`POST /posts/${post.id}/comments`, { text });

  test("they read oldest first, are counted, and others' notify the author", async () => {
    await comment(biel, 'What time?');
    await comment(ana, 'At ten');
    await comment(ana, '<b>Bring a gi</b>');
    const path = `/posts/${post.id}/comments?limit=2`;
    const { next_cursor } = await biel.call(`GET ${path}`);
    expect(await texts(biel, path)).toEqual(['What time?', 'At ten']);
    expect(await texts(biel, `${path}&cursor=${next_cursor}`)).toEqual(['<b>Bring a gi</b>']);
    expect(await items(biel, '/posts')).toMatchObject([{ comment_count: 3 }]);
    expect(await items(ana, '/notifications')).toMatchObject([
      { category: 'community', target_type: 'post', target_id: post.id },
    ]);
  });

  test('its author and staff can delete one, and nobody else', async () => {
    const [first, second] = [await comment(biel, 'One'), await comment(biel, 'Two')];
    expect(await ana.refusal(`DELETE /comments/${first.id}`)).toBe('404 not_found');
    await biel.call(`DELETE /comments/${first.id}`);
    await center.staff.call(`DELETE /comments/${second.id}`);
    expect(await items(biel, '/posts')).toMatchObject([{ comment_count: 0 }]);
  });
});

describe('moderation', () => {
  test('three distinct reporters, not counting the author, hide a post', async () => {
    for (const account of [ana, biel, biel, biel]) await report(account);
    await reportByNewcomers(1);
    expect(await texts(biel, '/posts')).toEqual([post.text]);

    await reportByNewcomers(1);
    expect(await texts(biel, '/posts')).toEqual([]);
    expect(await notices(ana)).toEqual(['post_hidden']);
    const [flagged] = await items(center.staff, '/staff/posts');
    expect(flagged.hidden).toBe(true);
    expect(flagged.reports).toEqual(Array(3).fill({ reason: 'Spam', created_at: post.created_at }));
  });

  test('a hidden post is gone for members on every route, and staff still open it', async () => {
    await center.staff.call(`POST /staff/posts/${post.id}/hide`);
    const retry = ['POST /posts', { text: 'Hi', request_id: post.id }];
    for (const request of [...everyWayToAPost(), retry]) {
      expect(await ana.refusal(...request), request[0]).toBe('404 not_found');
      expect(await biel.refusal(...request), request[0]).toBe('404 not_found');
    }
    expect(await texts(center.staff, '/posts')).toEqual([]);
    expect(await center.staff.call(`GET /posts/${post.id}`)).toMatchObject({ hidden: true });
  });

  test('restoring clears the reports, so the count starts again', async () => {
    await reportByNewcomers(3);
    await center.staff.call(`POST /staff/posts/${post.id}/restore`);
    expect(await items(center.staff, '/staff/posts')).toEqual([]);
    await report(biel);
    expect(await texts(biel, '/posts')).toEqual([post.text]);
  });

  test('keeping it hidden takes it off the queue, and tells the author nothing new', async () => {
    await reportByNewcomers(3);
    await center.staff.call(`POST /staff/posts/${post.id}/hide`);
    expect(await texts(center.staff, '/staff/posts?state=reported')).toEqual([]);
    expect(await texts(center.staff, '/staff/posts?state=hidden')).toEqual([post.text]);
    expect(await notices(ana)).toEqual(['post_hidden']);
  });
});
