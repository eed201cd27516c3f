import { randomUUID } from 'node:crypto';

import { signDoorCode } from '@center/core';

import { DEMO } from '../../src/demo/accounts';

/** Over `app.inject`, or over HTTP when given an address. */
function sender(target) {
  if (typeof target !== 'string') {
    return async (method, url, headers, payload) => {
      const reply = await target.inject({ method, url, headers, payload });
      return { status: reply.statusCode, text: reply.body };
    };
  }
  return async (method, url, headers, body) => {
    const reply = await fetch(target + url, { method, headers, body });
    return { status: reply.status, text: await reply.text() };
  };
}

/**
 * `request('POST /posts', body)` resolves to `{status, body}`. `call` resolves to the body and
 * throws on a refusal; `refusal` resolves to its status and code, like '409 too_late'.
 */
export function clientFor(target, token?) {
  const send = sender(target);
  const client = {
    token,
    async request(line, body?) {
      const [method, url] = line.split(' ');
      const headers = {
        ...(client.token && { authorization: `Bearer ${client.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      };
      const { status, text } = await send(method, url, headers, JSON.stringify(body));
      return { status, body: text ? JSON.parse(text) : undefined };
    },
    async call(line, body?) {
      const reply = await client.request(line, body);
      if (reply.status >= 300)
        throw new Error(`${line}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    },
    async refusal(line, body?) {
      const reply = await client.request(line, body);
      return `${reply.status} ${reply.body?.code}`;
    },
  };
  return client;
}

/** Drives a demo server as its users do: accounts, plans, classes, the door and the clock. */
export async function driveDemo(target) {
  const anonymous = clientFor(target);
  const door = clientFor(target, DEMO.doorKey);
  const signedIn = [];
  let now = Date.now();

  async function signIn(email) {
    const session = await anonymous.call('POST /auth/verify', { email, code: DEMO.code });
    const account = Object.assign(clientFor(target, session.access_token), {
      email,
      id: session.profile.id,
      secret: session.qr_secret,
      refreshToken: session.refresh_token,
    });
    signedIn.push(account);
    return account;
  }

  const staff = await signIn(DEMO.staffEmail);

  const center = {
    anonymous,
    staff,
    signIn,
    /** By their length in days. */
    products: Object.fromEntries(
      (await staff.call('GET /products')).items.map((product) => [product.duration_days, product]),
    ),
    disciplines: (await staff.call('GET /disciplines')).items,

    /** Holds the clock. Access tokens run out as it moves, so every account's is renewed. */
    async setClock(instant) {
      now = Date.parse((await anonymous.call('PUT /demo/clock', { now: instant })).now);
      for (const account of signedIn) {
        const { body } = await anonymous.request('POST /auth/refresh', {
          refresh_token: account.refreshToken,
        });
        account.token = body.access_token ?? account.token;
      }
    },

    /** Stops renewing the tokens of every account but staff's. */
    forgetMembers: () => void signedIn.splice(1),

    /** `plan` is the length in days of what they buy at the desk, or null for a prospect. */
    async member(name = 'Ana', { plan = 30, ...profile } = {}) {
      const account = await signIn(`${randomUUID()}@example.test`);
      await account.call('PATCH /me', { display_name: name, ...profile });
      return Object.assign(account, plan && (await center.sell(account, plan)));
    },

    sell: (account, days, more = {}) =>
      staff.call('POST /staff/sales', {
        email: account.email,
        product_id: center.products[days].id,
        method: 'cash',
        ...more,
      }),

    /** A time without an offset is the center's. */
    classFields: (starts_at, more = {}) => ({
      discipline_id: center.disciplines[0].id,
      coach_name: 'Marta',
      starts_at,
      duration_min: 60,
      capacity: 20,
      level: 'all',
      room: 'Tatami 1',
      ...more,
    }),

    addClasses: async (...fields) =>
      (await staff.call('POST /staff/sessions', center.classFields(...fields))).items,
    addClass: async (...fields) => (await center.addClasses(...fields))[0],
    book: (account, session) => account.call(`POST /sessions/${session.id}/bookings`),
    codeOf: (account, at = now) => signDoorCode(account.id, account.secret, at),
    scan: (payload) => door.call('POST /door/verify', { payload, door_id: DEMO.doorId }),
    enter: (account) => center.scan(center.codeOf(account)),
  };
  return center;
}
