import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { BUNDLE_ID, createAppleChain } from './support/apple-chain';
import { clientFor } from './support/client';
import { openTestStore } from './support/database';
import { startPlayStandIn } from './support/play-stand-in';
import { openProductionApp, temporaryFile } from './support/production';

const apple = await createAppleChain();

/** A production server that sells its monthly plan in both stores. */
async function openShop() {
  const google = await startPlayStandIn();
  onTestFinished(google.close);
  const { serviceAccount, apiUrl } = google.settings;
  const private_key = serviceAccount.private_key.export({ type: 'pkcs8', format: 'pem' });
  const store = await openTestStore();
  onTestFinished(store.close);
  const settings = {
    APP_ID: BUNDLE_ID,
    APP_STORE_ROOT_CERTS: temporaryFile(apple.root.toString()),
    PLAY_SERVICE_ACCOUNT: temporaryFile(JSON.stringify({ ...serviceAccount, private_key })),
    PLAY_API_URL: apiUrl,
  };
  const startServer = () => openProductionApp(settings, { ...store, close: async () => undefined });
  const { app, signIn } = await startServer();
  const { rows } = await store.db.execute(sql`
    update products set app_store_id = 'monthly', play_store_id = 'monthly'
    where duration_days = 30 returning id`);
  const ana = await signIn('ana@example.test');

  return {
    ana,
    google,
    signIn,
    startServer,
    order: (receipt) => ['POST /purchases/confirm', { product_id: rows[0].id, receipt }],
    fromApple: (more = {}) =>
      apple.receipt({
        transactionId: '1',
        productId: 'monthly',
        appAccountToken: ana.profile.id,
        ...more,
      }),
    fromPlay: (more = {}) => google.sell({ obfuscatedExternalAccountId: ana.profile.id, ...more }),
    tell: (signedPayload) =>
      clientFor(app).request('POST /stores/app-store/notifications', { signedPayload }),
    held: async () => (await ana.call('GET /me/access')).entitlements,
  };
}

test('a store receipt makes one plan, for its buyer alone', async () => {
  const { ana, signIn, order, fromApple, fromPlay, held } = await openShop();
  const berta = await signIn('berta@example.test');
  expect((await ana.call('GET /center')).stores).toEqual(['app_store', 'play_store']);

  for (const receipt of [await fromApple(), fromPlay()]) {
    expect(await berta.refusal(...order(receipt))).toBe('409 receipt_used');
    const sale = await ana.call(...order(receipt));
    expect(sale.purchase).toMatchObject({ status: 'paid', amount_cents: 4990 });
    expect(await ana.call(...order(receipt))).toEqual(sale);
  }
  for (const receipt of [
    await fromApple({ environment: 'Sandbox' }),
    fromPlay({ purchaseType: 0 }),
  ]) {
    expect(await ana.refusal(...order(receipt))).toBe('422 invalid_receipt');
  }
  expect(await held()).toHaveLength(2);
});

test('a Play purchase gives nothing while pending or unreachable, and a plan once paid', async () => {
  const { ana, google, order, fromPlay, held } = await openShop();
  const token = fromPlay({ purchaseState: 2 });
  const pending = await ana.call(...order(token));
  expect(pending).toMatchObject({ purchase: { status: 'pending' }, entitlement: null });

  google.state.purchases.get(token).purchaseState = 0;
  google.state.outage = 500;
  expect(await ana.refusal(...order(token))).toBe('503 store_unavailable');
  expect(await held()).toEqual([]);

  google.state.outage = 0;
  expect((await ana.call(...order(token))).purchase).toMatchObject({
    id: pending.purchase.id,
    status: 'paid',
  });
  expect(await held()).toHaveLength(1);
});

test('Apple’s refund ends the plan and tells the member once; a forged one does nothing', async () => {
  const { ana, order, fromApple, tell, held } = await openShop();
  const receipt = await fromApple();
  await ana.call(...order(receipt));

  expect(
    (await tell(await (await createAppleChain()).notification('REFUND', receipt))).status,
  ).toBe(403);
  expect(await held()).toHaveLength(1);

  const refund = await apple.notification('REFUND', receipt);
  expect([(await tell(refund)).status, (await tell(refund)).status]).toEqual([200, 200]);
  expect(await held()).toEqual([]);
  expect((await ana.call('GET /notifications')).items).toMatchObject([
    { notice: { key: 'refunded' } },
  ]);
  expect((await ana.call(...order(receipt))).purchase.status).toBe('refunded');
});

test('a receipt held back until after its refund gives nothing', async () => {
  const { ana, order, fromApple, tell } = await openShop();
  const receipt = await fromApple();
  await tell(await apple.notification('REFUND', receipt));
  expect(await ana.call(...order(receipt))).toMatchObject({
    purchase: { status: 'failed' },
    entitlement: null,
  });
});

test('a server that starts finds the refunds made on Play', async () => {
  const { ana, google, order, fromPlay, startServer, held } = await openShop();
  const [voided, kept] = [fromPlay(), fromPlay()];
  await ana.call(...order(voided));
  const { purchase } = await ana.call(...order(kept));

  google.state.voided = [voided];
  await startServer();
  await expect.poll(held).toMatchObject([{ purchase_id: purchase.id }]);
});
