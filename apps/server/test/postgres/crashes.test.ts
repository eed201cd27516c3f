import { setTimeout as sleep } from 'node:timers/promises';

import { DAY, HOUR } from '@center/core';
import { expect, onTestFinished, test } from 'vitest';

import { startCluster } from '../../../../scripts/postgres.js';
import { BUNDLE_ID, createAppleChain } from '../support/apple-chain';
import { openProductionCenter, temporaryFile } from '../support/production';

const KILLS = 20;
const COHORT = 10;
const CAPACITY = 6;

const idsOf = (rows) => rows.map(({ id }) => id).sort();

test(
  `killed ${KILLS} times amid bookings and purchases, it loses none and doubles none`,
  { timeout: 400_000 },
  async () => {
    const apple = await createAppleChain();
    const center = await openProductionCenter({
      APP_ID: BUNDLE_ID,
      APP_STORE_ROOT_CERTS: temporaryFile(apple.root.raw),
    });
    const product_id = center.dayPass.id;
    await center.staff.call(`PATCH /staff/products/${product_id}`, { app_store_id: 'day' });
    const members = await center.members(2 * COHORT);
    const acknowledged = { bookings: [], purchases: [] };
    const classes = [];

    const booking = (member, session) => async () =>
      acknowledged.bookings.push(await member.call(`POST /sessions/${session.id}/bookings`));
    const purchase = (member, receipt) => async () =>
      acknowledged.purchases.push(
        (await member.call('POST /purchases/confirm', { product_id, receipt })).purchase,
      );

    let cutShort = 0;
    for (let round = 0; round < KILLS; round++) {
      // Two cohorts and five days keep everyone under the daily limit.
      const cohort = members.slice((round % 2) * COHORT).slice(0, COHORT);
      const session = await center.addClass(DAY * (1 + (round % 5)) + HOUR, CAPACITY);
      classes.push(session);
      const requests = [];
      for (const member of cohort) {
        const bought = { transactionId: crypto.randomUUID(), appAccountToken: member.profile.id };
        const receipt = await apple.receipt({ ...bought, productId: 'day' });
        requests.push(purchase(member, receipt), booking(member, session));
      }

      let answersLeft = 1 + (round % 12);
      const unanswered = [];
      await Promise.all(
        requests.map((send) =>
          send().then(
            () => --answersLeft === 0 && center.server.stop('SIGKILL'),
            () => unanswered.push(send),
          ),
        ),
      );
      await center.startAgain();
      // As the app would, though some of these were committed and only their answer was lost.
      await Promise.all(unanswered.map((send) => send()));
      cutShort += unanswered.length;
    }

    const listOf = async (line) =>
      (await Promise.all(members.map((member) => member.call(line)))).flatMap(({ items }) => items);
    const sold = (await listOf('GET /purchases')).filter(({ method }) => method === 'app_store');
    expect(cutShort).toBeGreaterThan(0);
    expect(sold).toHaveLength(KILLS * COHORT);
    expect(idsOf(sold)).toEqual(idsOf(acknowledged.purchases));
    expect(idsOf(await listOf('GET /bookings'))).toEqual(idsOf(acknowledged.bookings));
    for (const member of members) {
      for (const { id } of sold.filter(({ profile_id }) => profile_id === member.profile.id)) {
        expect((await member.call(`GET /purchases/${id}`)).entitlement).not.toBeNull();
      }
    }
    for (const { id } of classes) {
      expect(await center.staff.call(`GET /sessions/${id}`)).toMatchObject({
        spots_left: 0,
        waitlist_count: COHORT - CAPACITY,
      });
    }
  },
);

test.each(['fast', 'immediate'])(
  'when PostgreSQL stops (%s) under load, requests get 503, the door stays shut, and all recovers',
  async (mode) => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const center = await openProductionCenter({ DATABASE_URL: cluster.url });
    const session = await center.addClass(2 * DAY, 3);
    const [visitor, ...members] = await center.members(9);
    const week = `GET /schedule?week=${session.starts_at.slice(0, 10)}`;

    const seen = new Set();
    const note = ({ status, body }) => (
      seen.add(status < 500 ? status : `${status} ${body.code}`),
      body
    );
    let loading = true;
    const load = Promise.all(
      members.map(async (member) => {
        for (let turn = 0; loading && turn < 300; turn++) {
          const { id } = note(await member.request(`POST /sessions/${session.id}/bookings`));
          note(await member.request(week));
          note(await center.scan(member));
          if (id) note(await member.request(`DELETE /bookings/${id}`));
          await sleep(30);
        }
      }),
    );

    await expect.poll(() => seen.has(200)).toBe(true);
    await cluster.stop(mode);
    const unavailable = { status: 503, body: { code: 'unavailable', message: expect.any(String) } };
    expect(await center.scan(visitor)).toEqual(unavailable);
    expect(await visitor.request(week)).toEqual(unavailable);
    expect(await center.anonymous.request('GET /health')).toEqual(unavailable);
    expect(await center.anonymous.request('POST /auth/code', { email: visitor.email })).toEqual(
      unavailable,
    );
    await expect.poll(() => seen.has('503 unavailable')).toBe(true);

    await cluster.start();
    await expect.poll(async () => (await center.scan(visitor)).body.result).toBe('granted');
    loading = false;
    await load;

    expect(seen).toEqual(new Set([200, '503 unavailable']));
    const newcomer = await center.member('Newcomer');
    expect((await newcomer.request(`POST /sessions/${session.id}/bookings`)).status).toBe(200);
    expect(center.server.printed.stdout).not.toContain(visitor.email);
  },
);
