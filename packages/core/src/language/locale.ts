/** In the order that the picker shows them. */
export const LOCALES = ['es', 'ca', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export type Named = Record<`name_${Locale}`, string>;

interface LocaleSources {
  chosen: Locale | null;
  profile: Locale | null;
  /** BCP 47 tags, most preferred first. */
  device: readonly string[];
}

function localeOfTag(tag: string): Locale | undefined {
  const [language] = tag.toLowerCase().split(/[-_]/);
  return LOCALES.find((locale) => locale === language);
}

export function chooseLocale({ chosen, profile, device }: LocaleSources): Locale {
  return chosen ?? profile ?? device.map(localeOfTag).find(Boolean) ?? 'en';
}

/** A discipline's or a product's name in the reader's language. */
export function localName(thing: Named, locale: Locale): string {
  return thing[`name_${locale}`];
}
