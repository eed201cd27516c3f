import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';

import { http } from '@configs/http';
import { callApi } from '@services/api';
import { beginSession, endSession } from '@services/session.service';
import { useConnectionStore } from '@stores/connection.store';
import { useSessionStore } from '@stores/session.store';

import { MEMBER, QR_SECRET } from '../support/samples';

const STAMP = { 'x-server-time': '1800000000000' };
const ok = (data = {}) => ({ status: 200, data, headers: STAMP });
const refused = (status, code) => ({ status, data: { code, message: code }, headers: STAMP });
const UNAUTHORIZED = refused(401, 'unauthorized');
const FRESH = { access_token: 'fresh', refresh_token: 'second' };

const enter = (id = MEMBER.id, access_token = 'expired') =>
  beginSession({
    profile: { ...MEMBER, id },
    qr_secret: QR_SECRET,
    access_token,
    refresh_token: 'first',
  });
const isSignedIn = () => useSessionStore.getState().profile !== null;

let sent;
let refresh;

beforeEach(async () => {
  sent = [];
  refresh = jest.fn(async () => ok(FRESH));
  http.defaults.adapter = async (request) => {
    if (request.url === '/auth/refresh') return refresh(JSON.parse(request.data).refresh_token);
    sent.push(request);
    return request.headers.Authorization === 'Bearer fresh' ? ok() : UNAUTHORIZED;
  };
  await endSession();
  await enter();
});

test('concurrent 401s share one refresh, and each is sent again', async () => {
  await Promise.all([callApi('GET /me'), callApi('GET /me/stats'), callApi('GET /me/access')]);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(sent).toHaveLength(6);
  expect(JSON.parse(await SecureStore.getItemAsync('tokens'))).toEqual(FRESH);
});

test('a refresh uses the token that another tab stored', async () => {
  await SecureStore.setItemAsync('tokens', JSON.stringify({ refresh_token: 'rotated elsewhere' }));
  await callApi('GET /me');
  expect(refresh).toHaveBeenCalledWith('rotated elsewhere');
});

test.each([
  ['timeout', () => Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT))],
  ['offline', () => Promise.reject(new AxiosError('', AxiosError.ERR_NETWORK))],
  ['unavailable', async () => refused(503, 'unavailable')],
  ['rate_limited', async () => refused(429, 'rate_limited')],
  ['offline', async () => ({ status: 401, data: '<h1>Wi-Fi sign-in</h1>', headers: {} })],
])('a refresh that fails as %s signs nobody out, and is tried again', async (code, failure) => {
  refresh.mockImplementationOnce(failure);
  await expect(callApi('GET /me')).rejects.toMatchObject({ code });
  expect(isSignedIn()).toBe(true);

  await callApi('GET /me');
  expect(useConnectionStore.getState().reachable).toBe(true);
});

test.each([
  ['the refresh is refused', UNAUTHORIZED],
  ['the new token is refused too', ok({ ...FRESH, access_token: 'also refused' })],
])('the session ends when %s', async (_, reply) => {
  refresh.mockResolvedValue(reply);
  await expect(callApi('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(isSignedIn()).toBe(false);
});

test('a new token that runs out while the phone sleeps is renewed again', async () => {
  const answer = http.defaults.adapter;
  http.defaults.adapter = async (request) =>
    request.headers.Authorization === 'Bearer overslept'
      ? refused(401, 'token_expired')
      : answer(request);
  refresh.mockResolvedValueOnce(ok({ ...FRESH, access_token: 'overslept' }));
  await callApi('GET /me');
  expect(refresh).toHaveBeenCalledTimes(2);
  expect(isSignedIn()).toBe(true);
});

test('a refresh that returns after a sign-out stores nothing', async () => {
  refresh.mockImplementation(() => endSession().then(() => ok(FRESH)));
  await expect(callApi('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
});

test('a request is never sent again as the next member', async () => {
  refresh.mockImplementation(() => enter('someone else', 'fresh').then(() => UNAUTHORIZED));
  await expect(callApi('POST /me/deletion-request')).rejects.toMatchObject({ status: 401 });
  expect(sent).toHaveLength(1);
  expect(isSignedIn()).toBe(true);
});

test('a wrong sign-in code or door key leaves the session alone', async () => {
  await expect(callApi('POST /auth/verify', { body: { token: 'x' } })).rejects.toThrow();
  await expect(callApi('GET /door/pairing', {}, { bearer: 'key' })).rejects.toThrow();
  expect(sent.map(({ headers }) => headers.Authorization)).toEqual([undefined, 'Bearer key']);
  expect(refresh).not.toHaveBeenCalled();
});

test('an id from a link stays one segment of the path', async () => {
  await callApi('GET /sessions/:id', { params: { id: '../me?x' } });
  expect(sent[0]).toMatchObject({ url: '/sessions/..%2Fme%3Fx', timeout: 15_000 });
});
