import type { PostProcessorModule } from 'i18next';

const FIRST_OR_ELEVENTH = /^11? d[e’]/;
const ELIDED = { el: 'l’', El: 'L’', al: 'a l’', del: 'de l’', Del: 'De l’', pel: 'per l’' };

/**
 * "U" and "onze" begin with a vowel, so "fins al {{date}}" must become "fins a l’1 de març".
 * Only the article before an interpolated date changes, never what somebody typed.
 */
export const catalanArticles: PostProcessorModule = {
  type: 'postProcessor',
  name: 'catalanArticles',
  process(text, _key, values, translator: { language: string }) {
    if (translator.language !== 'ca') return text;
    let result = ` ${text}`;
    for (const value of Object.values(values)) {
      if (typeof value !== 'string' || !FIRST_OR_ELEVENTH.test(value)) continue;
      for (const [article, elided] of Object.entries(ELIDED)) {
        result = result.replace(` ${article} ${value}`, () => ` ${elided}${value}`);
      }
    }
    return result.slice(1);
  },
};
