import { beforeAll, expect, test } from 'vitest';

import { fill } from './support/bookings';
import { useCenter } from './support/center';
import { listenLive } from './support/live';

const center = useCenter();
let url;

beforeAll(async () => {
  url = await center.app.listen({ host: '127.0.0.1', port: 0 });
});

test('the connection needs an access token', async () => {
  await expect(listenLive(url, { token: 'forged' })).rejects.toThrow('401');
});

test('a promotion is signalled to its member, and to others only as a changed schedule', async () => {
  const session = await center.addClass('2026-10-20T19:00', { capacity: 1 });
  const [holder, waiting] = await fill(center, session, 2);
  const bystander = await center.member();
  const [promoted, other] = [await listenLive(url, waiting), await listenLive(url, bystander)];
  await holder.call(`DELETE /bookings/${holder.booking.id}`);

  await expect
    .poll(promoted.topics)
    .toEqual(expect.arrayContaining(['schedule', 'bookings', 'notifications']));
  await expect.poll(other.topics).toContain('schedule');
  expect(other.topics()).not.toContain('notifications');
  expect(other.messages.flatMap(Object.keys)).toEqual(other.messages.map(() => 'topics'));
});

test('a thousand signals at once reach a member as one message', async () => {
  const listener = await listenLive(url, center.staff);
  for (let sent = 0; sent < 1000; sent += 1) {
    center.ctx.live.publish(sent % 2 ? 'everyone' : `member-${sent}`, 'catalog');
  }
  center.ctx.live.publish(center.staff.id, 'access');
  await expect.poll(listener.topics).toContain('access');
  expect(listener.topics().filter((topic) => topic === 'catalog')).toHaveLength(1);
});
