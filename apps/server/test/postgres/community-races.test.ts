import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useCenter } from '../support/center';
import { newPhoto, statusOf } from '../support/photos';

const center = useCenter();
const ROUNDS = 15;

test('three reports at once hide the post, and its author is told once', async () => {
  const [ana, ...reporters] = await Promise.all([1, 2, 3, 4].map(() => center.member()));
  for (let round = 0; round < ROUNDS; round++) {
    const { id } = await ana.call('POST /posts', { text: 'Hi' });
    const line = `POST /posts/${id}/reports`;
    await Promise.all(reporters.map((reporter) => reporter.call(line, { reason: 'Spam' })));
  }
  expect((await ana.call('GET /posts')).items).toEqual([]);
  expect((await ana.call('GET /notifications')).unread_count).toBe(ROUNDS);
});

test('a post sent five times at once is published once', async () => {
  const ana = await center.member();
  const body = { text: 'Hi', request_id: randomUUID() };
  await Promise.all([1, 2, 3, 4, 5].map(() => ana.call('POST /posts', body)));
  expect((await ana.call('GET /posts')).items).toHaveLength(1);
});

test('a post never keeps a photo that went with another', async () => {
  const ana = await center.member();
  for (let round = 0; round < ROUNDS; round++) {
    const url = await newPhoto(center, ana);
    const { id } = await ana.call('POST /posts', { photo_urls: [url] });
    const [, repost] = await Promise.all([
      ana.call(`DELETE /posts/${id}`),
      ana.request('POST /posts', { photo_urls: [url] }),
    ]);
    expect(['200 200', '422 404']).toContain(`${repost.status} ${await statusOf(center, url)}`);
  }
});

test('two staff members who step down at once leave one', async () => {
  const both = [center.staff, await center.member()];
  const setRole = (by, { id }, role) => by.request(`PATCH /staff/members/${id}`, { role });
  await setRole(both[0], both[1], 'staff');
  for (let round = 0; round < ROUNDS; round++) {
    const replies = await Promise.all(both.map((each) => setRole(each, each, 'member')));
    const statuses = replies.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 409]);
    await setRole(both[statuses.indexOf(409)], both[statuses.indexOf(200)], 'staff');
  }
});

test('a member is deleted cleanly while others comment on their post', async () => {
  const readers = await Promise.all([1, 2, 3].map(() => center.member()));
  for (let round = 0; round < ROUNDS; round++) {
    const ana = await center.member();
    const { id } = await ana.call('POST /posts', { text: 'Bye' });
    async function commentUntilRefused(reader) {
      const { status } = await reader.request(`POST /posts/${id}/comments`, { text: 'Bye' });
      return status === 200 ? commentUntilRefused(reader) : status;
    }
    const refusals = Promise.all(readers.map(commentUntilRefused));
    await center.staff.call(`DELETE /staff/members/${ana.id}`);
    expect(await refusals).toEqual([404, 404, 404]);
  }
});
