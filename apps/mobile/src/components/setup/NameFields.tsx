import type { LocalizedName } from '@center/core/contracts';
import { LOCALES } from '@center/core/language';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormField } from '@components/ui/FormField';
import { useWording } from '@contexts/Wording';

export const NO_NAMES: LocalizedName = { name_es: '', name_ca: '', name_en: '' };

/** A name in each language, for the form of the surrounding `FormProvider`. */
export function NameFields(): ReactElement[] {
  const { t } = useWording();
  const { control } = useFormContext<LocalizedName>();
  return LOCALES.map((locale) => (
    <FormField
      key={locale}
      control={control}
      name={`name_${locale}`}
      label={t(`desk.catalog.name.${locale}`)}
    />
  ));
}
