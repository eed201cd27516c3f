import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createAppStore } from '../src/gateways/receipts/app-store';
import { checkLocalReceipt } from '../src/gateways/receipts/local';
import { createPlay } from '../src/gateways/receipts/play';
import { checkStoreReceipts } from '../src/gateways/receipts/receipts';
import { BUNDLE_ID, createAppleChain } from './support/apple-chain';
import { startPlayStandIn } from './support/play-stand-in';

const profileId = 'aaaaaaaa-1111-4111-8111-111111111111';
const product = { app_store_id: 'ios.monthly', play_store_id: 'play.monthly' };
const claim = (receipt) => ({ receipt, profileId, product });

const apple = await createAppleChain();
const google = await startPlayStandIn();
afterAll(google.close);

const bought = { transactionId: '2000001', productId: 'ios.monthly', appAccountToken: profileId };
const appStoreFor = ({ root }, acceptTestPurchases = false) =>
  createAppStore({ bundleId: BUNDLE_ID, roots: [root], acceptTestPurchases });
const sell = (fields = {}) =>
  google.sell({ productId: 'play.monthly', obfuscatedExternalAccountId: profileId, ...fields });

describe('App Store', () => {
  const store = appStoreFor(apple);
  const statusOf = async (receipt, from = store) => (await from.check(claim(await receipt))).status;

  test('a good receipt is paid, under the same reference each time it is signed', async () => {
    const paid = { status: 'paid', provider: 'app_store', reference: '2000001' };
    const upperCased = { ...bought, appAccountToken: profileId.toUpperCase() };
    expect(await store.check(claim(await apple.receipt(bought)))).toEqual(paid);
    expect(await store.check(claim(await apple.receipt(upperCased)))).toEqual(paid);
  });

  test.each([
    ['another app', { bundleId: 'other.app' }, 'invalid'],
    ['another product', { productId: 'ios.day' }, 'invalid'],
    ['the sandbox', { environment: 'Sandbox' }, 'invalid'],
    ['another member', { appAccountToken: crypto.randomUUID() }, 'foreign'],
    ['no member', { appAccountToken: undefined }, 'foreign'],
    ['a revoked purchase', { revocationDate: Date.UTC(2027, 0, 5) }, 'failed'],
  ])('a receipt of %s is not paid', async (_, change, status) => {
    expect(await statusOf(apple.receipt({ ...bought, ...change }))).toBe(status);
  });

  test('a rehearsal server can accept the sandbox', async () => {
    const receipt = apple.receipt({ ...bought, environment: 'Sandbox' });
    expect(await statusOf(receipt, appStoreFor(apple, true))).toBe('paid');
  });

  test('forgeries are invalid', async () => {
    const forger = await createAppleChain();
    const [header, , signature] = (await apple.receipt({ ...bought, productId: 'x' })).split('.');
    const [, payload] = (await apple.receipt(bought)).split('.');
    const forgeries = [
      forger.receipt(bought),
      forger.receipt(bought, { x5c: apple.x5c }),
      forger.receipt(bought, { x5c: [forger.x5c[0], apple.x5c[1], apple.x5c[2]] }),
      forger.receipt(bought, { x5c: [forger.x5c[0], forger.x5c[1], apple.x5c[2]] }),
      apple.receipt(bought, { x5c: apple.x5c.slice(0, 2) }),
      apple.receipt(bought, { x5c: ['no', 'such', 'certificates'] }),
      `${header}.${payload}.${signature}`,
      'eyJ.e.e',
    ];
    for (const forgery of forgeries) expect(await statusOf(forgery)).toBe('invalid');
  });

  test.each([
    ['an unmarked signer', { signer: { mark: null } }],
    ['an unmarked intermediate', { intermediate: { mark: null } }],
    ['an intermediate that is no authority', { intermediate: { ca: false } }],
    ['an expired signer', { signer: { notAfter: '2026-01-01' } }],
  ])('a chain from the right root with %s is invalid', async (_, flaw) => {
    const chain = await createAppleChain(flaw);
    expect(await statusOf(chain.receipt(bought), appStoreFor(chain))).toBe('invalid');
  });

  test('only a signed refund of our own purchase names a payment', async () => {
    const receipt = await apple.receipt(bought);
    const sandbox = await apple.receipt({ ...bought, environment: 'Sandbox' });
    const forger = await createAppleChain();
    expect(await store.refundsIn(await apple.notification('REFUND', receipt))).toEqual([
      { provider: 'app_store', reference: '2000001' },
    ]);
    expect(await store.refundsIn(await apple.notification('ONE_TIME_CHARGE', receipt))).toEqual([]);
    expect(await store.refundsIn(await apple.notification('REFUND', sandbox))).toEqual([]);
    expect(await store.refundsIn(await forger.notification('REFUND', receipt))).toBeNull();
  });
});

describe('Google Play', () => {
  const onFault = vi.fn();
  const play = createPlay(google.settings, onFault);
  beforeEach(() => {
    google.state.outage = 0;
    onFault.mockClear();
  });

  test('a good token is paid, under a reference of its own that repeats with it', async () => {
    const token = sell();
    const verdict = await play.check(claim(token));
    expect(verdict).toMatchObject({ status: 'paid', provider: 'play_store' });
    expect(await play.check(claim(token))).toEqual(verdict);
    expect((await play.check(claim(sell()))).reference).not.toBe(verdict.reference);
  });

  test.each([
    ['cancelled', { purchaseState: 1 }, 'failed'],
    ['pending', { purchaseState: 2 }, 'pending'],
    ['a test', { purchaseType: 0 }, 'invalid'],
    ['of another product', { productId: 'play.day' }, 'invalid'],
    ['of another member', { obfuscatedExternalAccountId: crypto.randomUUID() }, 'foreign'],
  ])('a purchase that is %s is not paid', async (_, change, status) => {
    expect((await play.check(claim(sell(change)))).status).toBe(status);
  });

  test('a made-up token and a token of another app are invalid', async () => {
    const otherApp = createPlay({ ...google.settings, packageName: 'other.app' }, onFault);
    expect((await play.check(claim('made-up-token-000000'))).status).toBe('invalid');
    expect((await otherApp.check(claim(sell()))).status).toBe('invalid');
  });

  test.each([401, 429, 503])('an answer of %i leaves the receipt undecided', async (status) => {
    google.state.outage = status;
    expect(await play.check(claim(sell()))).toEqual({ status: 'unavailable' });
    expect(onFault).toHaveBeenCalledOnce();
  });

  test('an unreachable store leaves the receipt undecided', async () => {
    const gone = await startPlayStandIn();
    await gone.close();
    const verdict = await createPlay(gone.settings, onFault).check(claim(sell()));
    expect(verdict).toEqual({ status: 'unavailable' });
  });

  test('refunds from every page carry the references of their purchases', async () => {
    google.state.voided = [sell(), sell()];
    const verdicts = await Promise.all(google.state.voided.map((each) => play.check(claim(each))));
    expect(await play.listRefunds()).toEqual(
      verdicts.map(({ provider, reference }) => ({ provider, reference })),
    );
  });
});

describe('choosing the store', () => {
  test('each receipt goes to its store, which must be configured', async () => {
    const both = checkStoreReceipts({
      appStore: appStoreFor(apple).check,
      play: createPlay(google.settings, vi.fn()).check,
    });
    for (const receipt of [await apple.receipt(bought), sell()]) {
      expect((await both(claim(receipt))).status).toBe('paid');
      expect((await checkStoreReceipts({})(claim(receipt))).status).toBe('unavailable');
    }
  });

  test.each(['local:paid:0123456789abcdef', '../../../../../../edits', ''])(
    '"%s" is no store receipt',
    async (receipt) => {
      expect((await checkStoreReceipts({})(claim(receipt))).status).toBe('invalid');
    },
  );

  test.each([
    ['local:paid:1', 'paid'],
    ['local:failed:1', 'failed'],
    ['local:paid:', 'invalid'],
    ['paid', 'invalid'],
  ])('the demo calls %s %s', async (receipt, status) => {
    expect((await checkLocalReceipt(claim(receipt))).status).toBe(status);
  });
});
