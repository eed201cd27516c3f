import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as iap from 'expo-iap';

import { holdReceipt, useReceiptsStore } from '@stores/receipts.store';

import { api } from '../support/fakeApi';
import { currentRoute, renderApp } from '../support/render';
import { MEMBER, MEMBERSHIP, MONTHLY } from '../support/samples';

const store = jest.mocked(iap);
const CONFIRM = 'POST /purchases/confirm';
const TRANSACTION = {
  productId: 'center.monthly',
  purchaseToken: 'signed-receipt',
  purchaseState: 'purchased',
} as iap.Purchase;
const WITH_STORE = { center: { stores: ['app_store' as const] }, entitlements: [] };

const sale = (status: string) => ({
  purchase: {
    id: 'purchase',
    status,
    method: 'app_store',
    amount_cents: 4990,
    created_at: '2027-03-10T09:00:00Z',
    product: MONTHLY,
  },
  entitlement: status === 'paid' ? MEMBERSHIP : null,
});

function storeSells() {
  store.requestPurchase.mockImplementation(async () => {
    store.getPendingTransactionsIOS.mockResolvedValue([TRANSACTION]);
    store.purchaseUpdatedListener.mock.lastCall[0](TRANSACTION);
    return null;
  });
}

function storeRefuses(code: iap.ErrorCode) {
  store.requestPurchase.mockImplementation(async () => {
    store.purchaseErrorListener.mock.lastCall[0]({ code, message: code } as never);
    return null;
  });
}

async function buy() {
  await renderApp('shop', WITH_STORE);
  await screen.findByText('49,99 €');
  await userEvent.press(screen.getByRole('button', { name: 'Buy: Monthly' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  api.answer('GET /products', { items: [MONTHLY] });
  api.answer('GET /purchases/:id', sale('paid'));
  store.fetchProducts.mockResolvedValue([
    { id: 'center.monthly', displayPrice: '49,99 €' },
  ] as never);
  store.getPendingTransactionsIOS.mockResolvedValue([]);
  store.finishTransaction.mockImplementation(async () => {
    store.getPendingTransactionsIOS.mockResolvedValue([]);
  });
  store.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  store.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
});

test('a payment is bound to the member, confirmed by the server, and only then finished', async () => {
  storeSells();
  api.answer(CONFIRM, () => {
    expect(store.finishTransaction).not.toHaveBeenCalled();
    return sale('paid');
  });
  await buy();

  await screen.findByText('Payment completed');
  expect(store.requestPurchase.mock.lastCall[0].request.apple?.appAccountToken).toBe(MEMBER.id);
  expect(api.requests(CONFIRM)[0].body).toEqual({
    product_id: 'monthly',
    receipt: 'signed-receipt',
  });
  expect(store.finishTransaction).toHaveBeenCalledWith({
    purchase: TRANSACTION,
    isConsumable: true,
  });
  expect(useReceiptsStore.getState().held).toEqual([]);
});

test('a declined payment says so', async () => {
  storeRefuses(iap.ErrorCode.PurchaseError);
  await buy();
  await screen.findByText('Payment not completed');
  expect(currentRoute()?.name).toBe('Shop');
});

test('a cancelled payment leaves nothing behind', async () => {
  storeRefuses(iap.ErrorCode.UserCancelled);
  api.answer(CONFIRM, sale('paid'));
  await buy();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Buy: Monthly' })).toBeEnabled());
  expect(store.requestPurchase).toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(api.requests(CONFIRM)).toEqual([]);
});

test.each([
  ['the server cannot reach the store', () => api.refuse(CONFIRM, 'store_unavailable')],
  ['the store calls it pending', () => api.answer(CONFIRM, sale('pending'))],
  ['the answer is lost', () => api.drop(CONFIRM)],
])('the receipt is stored and nobody is asked to pay twice when %s', async (_, arrange) => {
  storeSells();
  arrange();
  await buy();

  await screen.findByText(/no need to pay again/);
  expect(screen.queryByRole('button', { name: 'Buy: Monthly' })).toBeNull();
  expect(await AsyncStorage.getItem('receipts')).toContain('signed-receipt');
  expect(store.finishTransaction).not.toHaveBeenCalled();
});

test('a payment that the app did not live to hear of is confirmed at the next launch', async () => {
  store.getPendingTransactionsIOS.mockResolvedValue([TRANSACTION]);
  api.answer(CONFIRM, sale('paid'));
  await renderApp('access', WITH_STORE);
  await screen.findByText('Your payment is confirmed.');
  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
});

test('a stored receipt is sent with its day, and only by its buyer', async () => {
  holdReceipt({ profileId: 'somebody-else', productId: 'monthly', receipt: 'theirs' });
  holdReceipt({ profileId: MEMBER.id, productId: 'pass', receipt: 'mine', day: '2027-03-12' });
  api.answer(CONFIRM, sale('paid'));
  await renderApp('access', WITH_STORE);
  await screen.findByText('Your payment is confirmed.');
  expect(api.requests(CONFIRM).map(({ body }) => body)).toEqual([
    { product_id: 'pass', receipt: 'mine', valid_on: '2027-03-12' },
  ]);
  expect(useReceiptsStore.getState().held).toMatchObject([{ receipt: 'theirs' }]);
});

test('a refused receipt says why and stays unfinished, for the store to refund', async () => {
  storeSells();
  api.refuse(CONFIRM, 'invalid_receipt');
  await buy();
  await screen.findByText(/did not recognise that payment/);
  expect(store.finishTransaction).not.toHaveBeenCalled();
});

test('without a store the Shop shows prices and dates, and sends people to reception', async () => {
  await renderApp('shop');
  await screen.findByText('Pay at reception');
  expect(screen.getByText('€49.90')).toBeOnTheScreen();
  expect(screen.getByText('31 Mar – 29 Apr 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy: Monthly' })).toBeNull();
});

test('a store that does not answer can be asked again', async () => {
  store.fetchProducts.mockRejectedValueOnce(new Error('Billing is unavailable'));
  await renderApp('shop', WITH_STORE);
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await screen.findByRole('button', { name: 'Buy: Monthly', disabled: false, busy: false });
});
