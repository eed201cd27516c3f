import type { Center, Entitlement, Product, Profile } from '@center/core/contracts';

/** The server's time in every test: 10:00 on a Wednesday at the center. */
export const NOW = Date.parse('2027-03-10T10:00:00+01:00');

export const CENTER: Center = {
  name: 'Test Dojo',
  time_zone: 'Europe/Madrid',
  latitude: 41.3874,
  longitude: 2.1686,
  mode: 'production',
  stores: [],
  demo: null,
};

export const MEMBER: Profile = {
  id: '11111111-1111-4111-8111-111111111111',
  email: 'nuria@example.test',
  display_name: 'Núria',
  avatar_url: null,
  birth_date: '1990-03-05',
  phone: null,
  emergency_contact: null,
  role: 'member',
  locale: 'en',
  biometric_enabled: false,
  show_in_attendee_lists: true,
  muted_categories: [],
  created_at: '2027-01-01T09:00:00.000Z',
  deletion_requested_at: null,
};

export const QR_SECRET = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';

export const MONTHLY: Product = {
  id: 'monthly',
  kind: 'membership',
  name: 'Monthly',
  name_es: 'Mensual',
  name_ca: 'Mensual',
  name_en: 'Monthly',
  price_cents: 4990,
  currency: 'EUR',
  duration_days: 30,
  active: true,
  app_store_id: 'center.monthly',
  play_store_id: 'center.monthly',
};

/** Runs from 1 to 30 March. */
export const MEMBERSHIP: Entitlement = {
  id: 'entitlement',
  profile_id: MEMBER.id,
  purchase_id: 'purchase',
  kind: 'membership',
  valid_from: '2027-02-28T23:00:00.000Z',
  valid_to: '2027-03-30T21:59:59.999Z',
  used_at: null,
  product: MONTHLY,
};
