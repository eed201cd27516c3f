import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useWording } from '@contexts/Wording';

import { Button } from './Button';
import { InlineError } from './InlineError';
import { Overlay, type OverlayProps } from './Overlay';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { View } from './View';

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
  const { t } = useWording();
  return (
    <Overlay {...overlay} className="justify-center px-4">
      <View className="max-h-[88%] w-full max-w-md rounded-3xl bg-white">
        <ScrollView contentContainerClassName="gap-3 px-5 pt-5" keyboardShouldPersistTaps="handled">
          <SectionTitle title={overlay.title} />
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
        </ScrollView>
        <View className="gap-3 p-5">
          <InlineError error={error} />
          {/* The way out gets the focus first, so that Enter pressed twice confirms nothing. */}
          <View className="flex-col-reverse gap-1">
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="ghost"
              onPress={overlay.onClose}
            />
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
