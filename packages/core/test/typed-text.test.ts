import { expect, test } from 'vitest';

import { foldForSearch, parseTypedDate, parseTypedPhone } from '../src/rules';

test.each([
  '5/3/1990',
  '05-03-1990',
  '1990-03-05',
  ' 5.3.1990 ',
  '5 / 3 / 1990',
  '05031990',
  '1990/3/5',
])('%j is 5 March 1990', (typed) => expect(parseTypedDate(typed)).toBe('1990-03-05'));

test.each(['31/2/1990', '3/25/1990', '5/3/90', '5/3', 'yesterday', ''])('%j is no date', (typed) =>
  expect(parseTypedDate(typed)).toBeNull(),
);

test.each([
  ['600 12 34 56', '600123456'],
  ['+34 600-123-456', '+34600123456'],
  ['(0034) 600.123.456', '+34600123456'],
  ['call me', null],
  ['12', null],
])('the phone number %j is %j', (typed, clean) => expect(parseTypedPhone(typed)).toBe(clean));

test('a search ignores case, accents and the middle dot', () => {
  expect(foldForSearch('MARCEL·LÍ Muñoz Çelik')).toBe('marcelli munoz celik');
});
