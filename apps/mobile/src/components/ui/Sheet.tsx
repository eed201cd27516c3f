import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@contexts/Wording';

import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { SectionTitle } from './SectionTitle';
import { View } from './View';

interface Props extends OverlayProps {
  /** The sheet's action, which stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** Sits at the bottom of a phone, and in the middle of a wide window. */
export function Sheet({ footer, children, ...overlay }: Props): ReactElement {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const close = <IconButton icon="close" label={t('common.close')} onPress={overlay.onClose} />;

  return (
    <Overlay {...overlay} className="justify-end sm:justify-center">
      <View
        className="max-h-[88%] w-full max-w-xl rounded-t-3xl bg-white sm:rounded-b-3xl"
        style={{ paddingBottom: bottom }}
      >
        <View className="p-4 pb-2">
          <SectionTitle title={overlay.title} trailing={close} />
        </View>
        <ScrollView contentContainerClassName="gap-3 p-4 pt-1" keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer ? <View className="border-line gap-2 border-t p-4">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
