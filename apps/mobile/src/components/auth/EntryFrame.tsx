import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@components/ui/BrandMark';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Under the card. */
  footer?: ReactNode;
}

/** The mark, a title and one card: the look of every screen on the way into the app. */
export function EntryFrame({ title, subtitle, children, footer }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="bg-brand-wash flex-1 overflow-hidden">
      <View className="bg-brand-soft absolute -left-24 -top-24 h-[300px] w-[300px] rounded-full" />
      <View className="bg-info-soft/60 absolute -bottom-16 -right-24 h-[280px] w-[280px] rounded-full" />
      <ScrollView
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerClassName="mx-auto w-full max-w-md grow justify-center gap-3 p-5"
        keyboardShouldPersistTaps="handled"
      >
        <View className="items-center pb-3">
          <BrandMark size={88} />
          <Text role="heading" variant="title" color="brand-ink" className="mt-3 text-center">
            {title}
          </Text>
          <Text variant="small" className="text-center">
            {subtitle}
          </Text>
        </View>
        <Card flush className="gap-4 p-5">
          {children}
        </Card>
        {footer}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
