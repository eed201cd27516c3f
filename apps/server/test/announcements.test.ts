import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { announce } from '../src/modules/notifications/announce';
import { transact } from '../src/unit';
import { useCenter } from './support/center';

const center = useCenter();

const send = (body) => center.staff.call('POST /staff/announcements', { body: 'Sorry.', ...body });
const titles = async (account) =>
  (await account.call('GET /notifications')).items.map(({ title }) => title);
const mailedTo = ({ email }) => center.mails.filter(({ to }) => to === email);

/** What a server leaves behind when it dies right after its answer. */
const answerAndDie = (title) =>
  transact(center.ctx, (unit) => announce(unit, { title, body: 'Sorry.' }));

test('one that is sent again arrives once', async () => {
  const [ana, biel] = [await center.member('Ana'), await center.member('Biel')];
  const session = await center.addClass('2026-10-21T19:00');
  await center.book(ana, session);

  for (const [message, recipients] of [
    [{ title: 'Bring a belt', session_id: session.id, request_id: randomUUID() }, 1],
    [{ title: 'Closed', request_id: randomUUID() }, 3],
    [{ title: 'Open', request_id: randomUUID() }, 3],
  ]) {
    const answers = await Promise.all([send(message), send(message)]);
    expect(answers).toEqual([{ recipients }, { recipients }]);
  }

  expect(await titles(ana)).toEqual(['Open', 'Closed', 'Bring a belt']);
  expect(await titles(biel)).toEqual(['Open', 'Closed']);
});

test('one that nobody opens the app for is mailed', async () => {
  const ana = await center.member('Ana');
  await send({ title: 'Closed' });
  await expect.poll(() => mailedTo(ana)).toMatchObject([{ subject: 'Closed' }]);
});

test('one left undelivered is in the first inbox that anyone reads', async () => {
  const [ana, biel] = [await center.member('Ana'), await center.member('Biel')];
  await answerAndDie('Closed');
  await answerAndDie('Open');
  expect(await Promise.all([ana, biel].map(titles))).toEqual([
    ['Open', 'Closed'],
    ['Open', 'Closed'],
  ]);
});

test('one left undelivered goes out with the due work', async () => {
  const ana = await center.member('Ana');
  await answerAndDie('Closed');
  await center.setClock('2026-10-20T10:01');
  await expect.poll(() => mailedTo(ana)).toMatchObject([{ subject: 'Closed' }]);
  expect(await titles(ana)).toEqual(['Closed']);
});
