import { daysBetween, localDate } from '@center/core';
import {
  dateOf,
  formatsFor,
  localName,
  type Formats,
  type Locale,
  type Moment,
  type Named,
} from '@center/core/language';
import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCenterStore } from '@stores/center.store';
import { useLocale } from '@stores/language.store';

export interface Format extends Formats {
  /** A discipline's or a product's name. */
  name(thing: Named): string;
  /** Today, Tomorrow, Yesterday, or the short day. */
  relativeDay(moment: Moment, now: number): string;
}

interface Wording {
  t: TFunction;
  format: Format;
}

const NEARBY_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Translating is the dearest part of a card, and a list repeats the same few sentences. */
function remembering(translate: TFunction): TFunction {
  const known = new Map<string, unknown>();
  return ((...request: Parameters<TFunction>) => {
    const key = JSON.stringify(request);
    if (!known.has(key)) known.set(key, translate(...request));
    return known.get(key);
  }) as TFunction;
}

function wordingOf(translate: TFunction, locale: Locale, zone: string): Wording {
  const t = remembering(translate);
  const formats = formatsFor(locale, zone);
  const format: Format = {
    ...formats,
    name: (thing) => localName(thing, locale),
    relativeDay(moment, now) {
      const day = dateOf(moment, zone);
      const nearby = NEARBY_DAYS[daysBetween(localDate(now, zone), day) + 1];
      return nearby ? t(nearby) : formats.shortDay(day);
    },
  };
  return { t, format };
}

const WordingContext = createContext<Wording | null>(null);

/** The app's one `useTranslation`, which costs too much to mount in every row of a list. */
export function WordingProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const zone = useCenterStore((center) => center.time_zone);
  const wording = useMemo(() => wordingOf(t, locale, zone), [t, locale, zone]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

/** Words in the reader's language, and dates in the center's zone. Both change only with those. */
export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('useWording needs a WordingProvider above it.');
  return wording;
}
