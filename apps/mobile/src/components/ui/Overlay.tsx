import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The scrim under a sheet or a dialog. A tap on it, Back and Escape all close. */
export function Overlay({
  visible,
  title,
  onClose,
  className,
  children,
}: OverlayProps & { className: string }): ReactElement {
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
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="web:cursor-default web:!shadow-none web:!outline-none absolute inset-0"
          onPress={onClose}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
