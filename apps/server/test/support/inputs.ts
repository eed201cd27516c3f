import fc from 'fast-check';
import { z } from 'zod';

const AWKWARD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\uffff',
    '😀',
    '😀'.repeat(40),
    'İ',
    'ß'.repeat(40),
    '\u202e',
    '\u0301\u0301',
  ],
  ...[
    '%',
    '_',
    '\\',
    "'; --",
    '"',
    '{',
    '{a,b}',
    '$1',
    '<b>',
    'a\r\nb',
    '__proto__',
    'null',
    'NaN',
    'x'.repeat(3000),
  ],
];
const PLAUSIBLE_TEXT = [
  ...[
    'Ana',
    'main',
    '123456',
    '0',
    '999999999999999',
    '#2563EB',
    '+34 600 000 000',
    'new@example.test',
  ],
  ...['local:paid:1', 'local:failed:1', '/media/00000000-0000-4000-8000-000000000000'],
];
const DATES = ['2026-10-19', '2026-10-20', '2026-10-25', '2027-03-28', '1900-01-01', '2199-12-31'];
const ODD_DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2026-02-30', '29/2/2027', '5/3/1990'];
const TIMES = ['T00:00', 'T02:30', 'T19:00:00Z', 'T23:59:59.999999999+23:59', 'T00:00:00-23:59'];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308];

const date = fc.constantFrom(...DATES, ...DATES, ...ODD_DATES);
const mostly = (usual, odd) => fc.oneof({ arbitrary: usual, weight: 9 }, odd);

function textFor(schema, name, known) {
  const anyText = fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT),
    fc.constantFrom(...PLAUSIBLE_TEXT),
    fc.string({ unit: 'binary', maxLength: Math.min(schema.maxLength ?? 60, 300) }),
  );
  if (known[name]) return mostly(fc.constantFrom(...known[name]), fc.oneof(fc.uuid(), anyText));
  if (/_on$|date|^(week|from|to)$/.test(name)) return mostly(date, anyText);
  if (!/_at$|^now$/.test(name)) return anyText;
  return mostly(
    fc.tuple(date, fc.constantFrom(...TIMES)).map((parts) => parts.join('')),
    anyText,
  );
}

function wellTyped(schema, name, known) {
  const within = (inner, innerName = name) => valueFor(inner, innerName, known);
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option) => wellTyped(option, name, known)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([key, field]) => [
        key,
        within(field, key),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(within(schema.items), { maxLength: 5 });
    case 'integer':
    case 'number':
      return mostly(
        fc.integer({ min: schema.minimum, max: schema.maximum }),
        fc.constantFrom(...AWKWARD_NUMBERS),
      );
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return textFor(schema, name, known);
  }
}

const valueFor = (schema, name, known) =>
  fc.oneof(
    { arbitrary: wellTyped(schema, name, known), weight: 40 },
    fc.jsonValue({ maxDepth: 2 }),
  );

/**
 * Values for a zod schema: most of them well typed, so that they reach the handler, many of them
 * awkward. `known` gives real values, such as ids, by the name of their field.
 */
export const inputFor = (schema, known) =>
  schema ? wellTyped(z.toJSONSchema(schema, { io: 'input' }), '', known) : fc.constant(undefined);
