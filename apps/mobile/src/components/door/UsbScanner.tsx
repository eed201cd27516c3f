import { useRef, type ReactElement } from 'react';
import { TextInput } from 'react-native';

export interface UsbScannerProps {
  onScan: (payload: string) => void;
}

/** A USB scanner is a keyboard, and a native app hears one only through a focused input. */
export function UsbScanner({ onScan }: UsbScannerProps): ReactElement {
  const input = useRef<TextInput>(null);
  return (
    <TextInput
      ref={input}
      testID="usb-scanner"
      aria-hidden
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      className="absolute h-px w-px opacity-0"
      onBlur={() => input.current?.focus()}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        input.current?.clear();
        if (text.trim()) onScan(text);
      }}
    />
  );
}
