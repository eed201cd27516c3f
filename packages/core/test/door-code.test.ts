import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isWindowAccepted, parseDoorCode, signDoorCode } from '../src/rules';
import { SEEDED } from './support';

const PROFILE = '11111111-1111-4111-8111-111111111111';
const KEY = Buffer.from(Array.from({ length: 32 }, (_, byte) => byte)).toString('hex');
const CODE = `v1.${PROFILE}.59750520.3a220cba`;

test('the test vector', () => {
  expect(signDoorCode(PROFILE, KEY, Date.parse('2026-10-20T17:00:10Z'))).toBe(CODE);
});

test.each([
  ['2026-10-20T16:59:59.999Z', false],
  ['2026-10-20T17:00:00.000Z', true],
  ['2026-10-20T17:00:59.999Z', true],
  ['2026-10-20T17:01:00.000Z', false],
])('at %s the test vector is accepted: %s', (now, accepted) => {
  expect(isWindowAccepted(parseDoorCode(CODE).window, Date.parse(now))).toBe(accepted);
});

test('a scan in capitals, with apostrophes for hyphens and a CRLF, reads the same', () => {
  expect(parseDoorCode(` ${CODE.toUpperCase().replaceAll('-', "'")}\r\n`)).toEqual({
    profileId: PROFILE,
    window: 59_750_520,
    signature: '3a220cba',
  });
});

test('no string crashes the parser, and it accepts one spelling of each code', () => {
  const spliced = fc
    .tuple(fc.nat(CODE.length), fc.nat(2), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(([from, cut, text]) => CODE.slice(0, from) + text + CODE.slice(from + cut));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), spliced), (scan) => {
      const code = parseDoorCode(scan);
      const clean = scan.trim().toLowerCase().replaceAll("'", '-');
      return !code || clean === `v1.${code.profileId}.${code.window}.${code.signature}`;
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});
