import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** On coming back to a screen, the keyboard carries on from the control that led away. */
export function useReturnFocus(): void {
  const exit = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      if (document.activeElement?.role !== 'tab') exit.current?.focus({ preventScroll: true });
      return () => {
        exit.current = document.querySelector<HTMLElement>('button:not([role]):focus-visible');
      };
    }, []),
  );
}
