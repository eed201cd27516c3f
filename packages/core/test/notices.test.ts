import { expect, test } from 'vitest';
import type { Notice } from '../src/contracts';
import { LOCALES, renderNotice } from '../src/language';

const ZONE = 'Europe/Madrid';
const boxing = { name_es: 'Boxeo', name_ca: 'Boxa', name_en: 'Boxing' };
const about = { discipline: boxing, starts_at: '2027-04-06T17:00:00Z' };
const change = { ...about, key: 'class_changed', coach_name: 'Marta', room: 'Ring' } as const;

const NOTICES: Notice[] = [
  { ...about, key: 'promoted' },
  { ...about, key: 'added_by_staff', waitlisted: false },
  { ...about, key: 'added_by_staff', waitlisted: true },
  { ...change, previous_starts_at: null },
  { ...change, previous_starts_at: '2027-04-05T16:00:00Z' },
  { ...about, key: 'class_cancelled', reason: 'Flood' },
  { ...about, key: 'booking_dropped', cause: 'no_entitlement' },
  { ...about, key: 'booking_dropped', cause: 'daily_limit' },
  { ...about, key: 'booking_dropped', cause: 'staff' },
  { key: 'refunded', product: boxing },
  { key: 'post_commented' },
  { key: 'post_hidden' },
];

test('every notice has its own words in every language, with no hole left', () => {
  const texts = LOCALES.flatMap((locale) =>
    NOTICES.map((notice) => Object.values(renderNotice(notice, locale, ZONE)).join(' ')),
  );
  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.filter((text) => /[{}]/.test(text))).toEqual([]);
});

test('a move names both times, on the center’s clock', () => {
  expect(renderNotice(NOTICES[4], 'ca', ZONE)).toEqual({
    title: 'Boxa canvia d’horari',
    body: 'La classe del dilluns, 5 d’abril a les 18:00 passa al dimarts, 6 d’abril a les 19:00. Entrena: Marta. Sala: Ring.',
  });
});

test('what staff typed stays as typed', () => {
  const typed = '{name} $& <b>';
  const announcement = { title: typed, body: typed };
  expect(renderNotice({ key: 'announcement', ...announcement }, 'es', ZONE)).toEqual(announcement);
  const cancelled = renderNotice({ ...about, key: 'class_cancelled', reason: typed }, 'es', ZONE);
  expect(cancelled.body).toContain(`Motivo: ${typed}`);
});
