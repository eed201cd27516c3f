import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { InlineError } from './InlineError';
import { Overlay, type OverlayProps } from './Overlay';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface Props extends OverlayProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** Why the confirmed action failed; the dialog stays open to say so. */
  error?: unknown;
  onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  children,
  ...overlay
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay {...overlay} className="justify-center px-4">
      <View className="max-h-[88%] w-full max-w-md rounded-3xl bg-white">
        <ScrollView contentContainerClassName="gap-3 p-5" keyboardShouldPersistTaps="handled">
          <SectionTitle title={overlay.title} />
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
          <InlineError error={error} />
          <View className="gap-1 pt-2">
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="ghost"
              onPress={overlay.onClose}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
