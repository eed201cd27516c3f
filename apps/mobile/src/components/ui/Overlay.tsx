import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';

import { Scrim } from './Scrim';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Holds a sheet or a dialog over the screen. A tap beside it, Back and Escape all close. */
export function Overlay({
  visible,
  title,
  onClose,
  className,
  children,
}: OverlayProps & { className: string }): ReactElement {
  const navigation = useNavigation();
  // A browser's Back changes the tab, and would leave this lying over the next one.
  useEffect(
    () => (visible ? navigation.addListener('blur', onClose) : undefined),
    [navigation, visible, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 items-center bg-black/50 ${className}`}
      >
        <Scrim onPress={onClose} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
