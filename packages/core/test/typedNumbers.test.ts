import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatsFor, LOCALES } from '../src/language';
import { parseTypedPrice, parseTypedTime } from '../src/rules';

test.each([
  ['49,90', 4990],
  ['49.90 €', 4990],
  ['€49.9', 4990],
  [" 49'90 euros ", 4990],
  ['49', 4900],
  ['0', 0],
  ['0,05', 5],
  ['1.200', 120_000],
  ['1 200,50 EUR', 120_050],
  ['1,200.50', 120_050],
])('%s is %i cents', (text, cents) => expect(parseTypedPrice(text)).toBe(cents));

test.each(['', '€', 'free', '-5', '0,500', '4,9,0', '49,9000', '1e3', '$49'])(
  '"%s" is no price',
  (text) => expect(parseTypedPrice(text)).toBeNull(),
);

test('every price that the app shows can be typed back', () => {
  const price = fc.integer({ min: 0, max: 1_000_000 });
  fc.assert(
    fc.property(price, fc.constantFrom(...LOCALES), (cents, locale) => {
      expect(parseTypedPrice(formatsFor(locale, 'Europe/Madrid').price(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test.each([
  ['19:30', '19:30'],
  [' 19.30 h', '19:30'],
  ['19h30', '19:30'],
  ['19 30', '19:30'],
  ['1930', '19:30'],
  ['130', '01:30'],
  ['9', '09:00'],
  ['19', '19:00'],
  ['7:30 PM', '19:30'],
  ['12 a. m.', '00:00'],
  ['12pm', '12:00'],
])('%s is %s', (text, time) => expect(parseTypedTime(text)).toBe(time));

test.each(['', '24:00', '19:60', '19:3', '1 9', '19 pm', 'noon', '-1'])('"%s" is no time', (text) =>
  expect(parseTypedTime(text)).toBeNull(),
);
