import { daysBetween, localDate } from '@center/core';
import {
  formatsFor,
  isLocalDate,
  localName,
  type Formats,
  type Moment,
  type Named,
} from '@center/core/language';
import { useMemo } from 'react';

import { i18n } from '@configs/i18n';
import { useLocale } from '@stores/language.store';

import { useCenter } from './useCenter';

interface Format extends Formats {
  /** A discipline's or a product's name. */
  name(thing: Named): string;
  /** Today, Tomorrow, Yesterday, or the short day. */
  relativeDay(moment: Moment, now: number): string;
}

const NEARBY_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Formats in the reader's language and the center's zone. The object changes only with those. */
export function useFormat(): Format {
  const locale = useLocale();
  const zone = useCenter().time_zone;

  return useMemo(() => {
    const formats = formatsFor(locale, zone);
    return {
      ...formats,
      name: (thing) => localName(thing, locale),
      relativeDay(moment, now) {
        const day = isLocalDate(moment) ? String(moment) : localDate(moment, zone);
        const nearby = NEARBY_DAYS[daysBetween(localDate(now, zone), day) + 1];
        return nearby ? i18n.t(nearby, { lng: locale }) : formats.shortDay(day);
      },
    };
  }, [locale, zone]);
}
