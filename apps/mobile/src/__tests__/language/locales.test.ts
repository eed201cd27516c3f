import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ca } from '@locales/ca';
import { en } from '@locales/en';
import { es } from '@locales/es';
import prompts from '@locales/permissions.json';

const SOURCE = join(__dirname, '../..');
const PLURAL = /_(zero|one|other)$/;

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(en));
const placeholders = (text = '') => [...new Set(text.match(/{{.*?}}/g))].sort();
const keysWhere = (texts: Map<string, string>, wrong: (text: string, key: string) => unknown) =>
  [...texts].filter(([key, text]) => wrong(text, key)).map(([key]) => key);

describe.each([
  ['en', english],
  ['es', new Map(flatten(es))],
  ['ca', new Map(flatten(ca))],
] as const)('%s', (locale, texts) => {
  test('has the same keys as English', () => {
    expect([...texts.keys()].sort()).toEqual([...english.keys()].sort());
    expect(Object.keys(prompts[locale])).toEqual(Object.keys(prompts.en));
  });

  test('has no empty text, and none with space around it for gluing', () => {
    expect(keysWhere(texts, (text) => !text || text !== text.trim())).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const differs = (text, key) => `${placeholders(text)}` !== `${placeholders(english.get(key))}`;
    expect(keysWhere(texts, differs)).toEqual([]);
  });

  test('has a singular and a plural wherever it has either', () => {
    const incomplete = (_, key) =>
      PLURAL.test(key) && ['_one', '_other'].some((form) => !texts.has(key.replace(PLURAL, form)));
    expect(keysWhere(texts, incomplete)).toEqual([]);
  });

  test('counts no word without plural forms', () => {
    const uncounted = (text, key) => /count}} \S+s\b/.test(text) && !PLURAL.test(key);
    expect(keysWhere(texts, uncounted)).toEqual([]);
  });

  test('uses the typographic apostrophe and a real l·l', () => {
    expect(keysWhere(texts, (text) => /'|l[.•]l/i.test(text))).toEqual([]);
  });
});

test('every key is used', () => {
  const code = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/^(locales|__tests__)/.test(path))
    .map((path) => readFileSync(join(SOURCE, path), 'utf8'))
    .join('\n');
  // A key is written whole, 'shop.buy', or with holes, `common.level.${level}`.
  const patterns = [...code.matchAll(/['"`]([a-z]+\.(?:[\w.]|\$\{[^}]*\})+)['"`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );
  const unused = (_, key) => !patterns.some((pattern) => pattern.test(key.replace(PLURAL, '')));
  expect(keysWhere(english, unused)).toEqual([]);
});
