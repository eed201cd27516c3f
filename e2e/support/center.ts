import { randomUUID } from 'node:crypto';
import type { ClassSession, Product, Profile } from '@center/core/contracts';

const STAFF_EMAIL = 'staff@demo.test';
export const DEMO_CODE = '000000';

export interface Person {
  id: string;
  email: string;
  /** Calls the API as this person, as in `call('PATCH /me', { phone })`. Throws on a refusal. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  call<Answer = any>(request: string, body?: unknown): Promise<Answer>;
}

type MemberOptions = Partial<Profile> & {
  /** Days of the plan sold at the desk (1, 30, 90 or 365), or null for none. */
  plan?: number | null;
};

/** Arranges a test's center through the same API that the app uses. */
export class Center {
  constructor(
    readonly url: string,
    readonly output: () => string,
  ) {}

  /** The server's clock runs on from this instant. Open pages notice at their next request. */
  async setClock(now: string) {
    await this.request('PUT /demo/clock', { now: new Date(now).toISOString(), running: true });
  }

  staff(): Promise<Person> {
    return this.person(STAFF_EMAIL);
  }

  /** Somebody who has filled in the first-run form and, unless told otherwise, has a monthly plan. */
  async member(name: string, { plan = 30, email, ...profile }: MemberOptions = {}) {
    const member = await this.person(email ?? `${randomUUID().slice(0, 8)}@example.test`);
    await member.call('PATCH /me', {
      display_name: name,
      birth_date: '1990-03-05',
      emergency_contact: 'Anna 600 000 000',
      ...profile,
    });
    if (plan) await this.sell(member, plan);
    return member;
  }

  async sell(member: Person, days: number, starts_on?: string) {
    const staff = await this.staff();
    const { items } = await staff.call<{ items: Product[] }>('GET /products');
    const product_id = items.find((product) => product.duration_days === days)?.id;
    const sale = { email: member.email, product_id, method: 'cash', starts_on };
    return staff.call('POST /staff/sales', sale);
  }

  /** Adds a class of the first discipline, or of the one with the English name `discipline`. */
  async addClass(
    startsAt: string,
    { discipline, ...details }: Partial<ClassSession> & { discipline?: string } = {},
  ): Promise<ClassSession> {
    const staff = await this.staff();
    const disciplines: { id: string; name_en: string }[] = (await staff.call('GET /disciplines'))
      .items;
    const { items } = await staff.call('POST /staff/sessions', {
      discipline_id: disciplines.find(({ name_en }) => !discipline || name_en === discipline)?.id,
      starts_at: new Date(startsAt).toISOString(),
      coach_name: 'Marta',
      duration_min: 60,
      capacity: 20,
      level: 'all',
      room: 'Tatami 1',
      ...details,
    });
    return items[0];
  }

  book(member: Person, session: { id: string }) {
    return member.call(`POST /sessions/${session.id}/bookings`);
  }

  /** Shows a code to the reader at the main door. */
  scan(payload: string) {
    return this.request('POST /door/verify', { payload, door_id: 'main' }, 'demo-door-key');
  }

  /** Signs in before every call, so that moving the clock never leaves a token expired. */
  private async person(email: string): Promise<Person> {
    const signIn = () => this.request('POST /auth/verify', { email, code: DEMO_CODE });
    await this.request('POST /auth/code', { email, locale: 'en' });
    return {
      id: (await signIn()).profile.id,
      email,
      call: async (request, body) => this.request(request, body, (await signIn()).access_token),
    };
  }

  private async request(request: string, body?: unknown, token?: string) {
    const [method, path] = request.split(' ');
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${request} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
}
