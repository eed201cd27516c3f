/* eslint-disable @typescript-eslint/no-require-imports */
function freshI18n(): typeof import('@configs/i18n').i18n {
  jest.resetModules();
  return require('@configs/i18n').i18n;
}

describe.each(['present', 'missing, as on Hermes'])('with Intl.PluralRules %s', (state) => {
  const { PluralRules } = Intl;
  beforeAll(() => state === 'present' || Reflect.deleteProperty(Intl, 'PluralRules'));
  afterAll(() => Reflect.set(Intl, 'PluralRules', PluralRules));

  test.each([
    ['en', ['Classes in total', 'Class in total', 'Classes in total']],
    ['es', ['Clases en total', 'Clase en total', 'Clases en total']],
    ['ca', ['Classes en total', 'Classe en total', 'Classes en total']],
  ])('0, 1 and 2 read right in %s', (locale, texts) => {
    const t = freshI18n().getFixedT(locale);
    expect([0, 1, 2].map((count) => t('home.stat.total_classes', { count }))).toEqual(texts);
    expect(new Intl.PluralRules(locale).select(1)).toBe('one');
  });
});

test.each([
  ['ca', '1 de març', 'tard l’1 de març.'],
  ['ca', '11 d’abril', 'tard l’11 d’abril.'],
  ['ca', '12 d’abril', 'tard el 12 d’abril.'],
  ['ca', '21 de maig', 'tard el 21 de maig.'],
  ['es', '1 de marzo', 'tarde el 1 de marzo.'],
])('in %s the article before "%s" reads "%s"', async (locale, date, ending) => {
  const i18n = freshI18n();
  await i18n.changeLanguage(locale);
  expect(i18n.t('profile.deletion.requested', { date })).toContain(ending);
});
