import { LOCALES, type Locale } from '@center/core/language';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import caFlag from '@assets/flags/ca.png';
import enFlag from '@assets/flags/en.png';
import esFlag from '@assets/flags/es.png';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { chooseLanguage, useLocale } from '@stores/language.store';

/** Each is named in itself, so that it can be found from any other. */
const LANGUAGES = {
  es: { name: 'Español', flag: esFlag },
  ca: { name: 'Català', flag: caFlag },
  en: { name: 'English', flag: enFlag },
} satisfies Record<Locale, unknown>;

const FLAG_SIZE = { width: 44, height: 33 };

export function LanguagePicker(): ReactElement {
  const { t } = useWording();
  const current = useLocale();

  return (
    <ChoiceGroup label={t('common.language')} className="flex-row flex-wrap gap-2">
      {LOCALES.map((locale) => {
        const { name, flag } = LANGUAGES[locale];
        const selected = locale === current;
        const box = selected ? 'border-brand bg-brand-wash' : 'border-line bg-white';
        return (
          <Touchable
            key={locale}
            testID={`language-${locale}`}
            role="radio"
            aria-checked={selected}
            onPress={() => chooseLanguage(locale)}
            className={`grow basis-[4.5rem] items-center gap-1.5 rounded-2xl border-2 px-1 py-3 ${box}`}
            lang={locale}
          >
            <View aria-hidden className="overflow-hidden rounded-md">
              <Image source={flag} style={FLAG_SIZE} />
            </View>
            <Text
              variant="label"
              weight="bold"
              color={selected ? 'brand-ink' : 'ink'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </Text>
            {selected && (
              <View className="bg-brand absolute -right-1.5 -top-1.5 rounded-full p-1">
                <Icon name="checkmark" size={14} color="white" />
              </View>
            )}
          </Touchable>
        );
      })}
    </ChoiceGroup>
  );
}
