import { describe, expect, test } from 'vitest';
import { chooseLocale, formatsFor, localName, LOCALES } from '../src/language';

const ZONE = 'Europe/Madrid';
const es = formatsFor('es', ZONE);
const ca = formatsFor('ca', ZONE);
const en = formatsFor('en', ZONE);

describe('choosing a language', () => {
  test('a choice on this phone wins, then the profile, then the phone', () => {
    expect(chooseLocale({ chosen: 'ca', profile: 'es', device: ['en-US'] })).toBe('ca');
    expect(chooseLocale({ chosen: null, profile: 'es', device: ['en-US'] })).toBe('es');
  });

  test.each([
    [['ca-ES-valencia'], 'ca'],
    [['ca-AD'], 'ca'],
    [['es-419'], 'es'],
    [['CA_es'], 'ca'],
    [['fr-FR', 'est', 'ca', 'es'], 'ca'],
    [['de-DE', 'ja'], 'en'],
    [[], 'en'],
  ])('a phone set to %j reads %s', (device, locale) => {
    expect(chooseLocale({ chosen: null, profile: null, device })).toBe(locale);
  });

  test('names follow the language', () => {
    const boxing = { name_es: 'Boxeo', name_ca: 'Boxa', name_en: 'Boxing' };
    expect(LOCALES.map((locale) => localName(boxing, locale))).toEqual(['Boxeo', 'Boxa', 'Boxing']);
  });
});

describe('formats', () => {
  test('Catalan dates take their apostrophes and articles', () => {
    expect(ca.day('2027-04-06')).toBe('dimarts, 6 d’abril');
    expect(ca.month('2027-04-06')).toBe('abril del 2027');
  });

  test('prices', () => {
    expect([es, ca, en].map((formats) => formats.price(4990))).toEqual([
      '49,90\u00a0€',
      '49,90\u00a0€',
      '€49.90',
    ]);
  });

  test.each(LOCALES)('clocks are 24-hour and the center’s in %s', (locale) => {
    const { time, timeRange } = formatsFor(locale, ZONE);
    expect(time('2027-03-23T18:00:00Z')).toBe('19:00');
    expect(time('2027-03-30T17:00:00Z')).toBe('19:00');
    expect(timeRange('2027-01-03T23:05:00Z', Date.UTC(2027, 0, 4, 8))).toBe(
      '00:05\u00a0–\u2060\u00a009:00',
    );
  });

  test('an instant falls on the center’s day, and a local date never moves', () => {
    expect(es.day('2027-01-03T23:30:00Z')).toBe('lunes, 4 de enero');
    for (const zone of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
      expect(formatsFor('es', zone).day('2027-01-04')).toBe('lunes, 4 de enero');
    }
  });

  test('ranges say the month and the year once when they can', () => {
    expect(es.dayRange('2027-01-04', '2027-01-10')).toBe('4 – 10 de enero');
    expect(en.dayRange('2026-12-28', '2027-01-03')).toBe('28 Dec – 3 Jan');
    expect(en.dateRange('2026-10-10', '2026-11-08')).toBe('10 Oct – 8 Nov 2026');
    expect(en.dateRange('2026-12-10', '2027-01-08')).toBe('10 Dec 2026 – 8 Jan 2027');
    expect(en.dateRange('2027-01-05T23:00:00Z', '2027-01-06T22:59:59.999Z')).toBe('6 January 2027');
  });
});
