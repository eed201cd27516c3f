import { useEffect } from 'react';

import type { UsbScannerProps } from './UsbScanner';

/** A scanner types faster than this, so a longer silence means a person or a new scan. */
const SILENCE_MS = 1000;
const ENDINGS = ['Enter', 'Tab'];

/** A USB scanner is a keyboard. It is heard wherever the focus is, and never presses a button. */
export function UsbScanner({ onScan }: UsbScannerProps): null {
  useEffect(() => {
    let typed = '';
    let typedAt = -Infinity;

    function onKey(event: KeyboardEvent): void {
      const isMidScan = event.timeStamp - typedAt < SILENCE_MS;
      if (ENDINGS.includes(event.key) && isMidScan) {
        // Scanners often end a code twice.
        if (typed) onScan(typed);
        typed = '';
      } else if (/^\S$/.test(event.key) && !event.ctrlKey && !event.metaKey) {
        typed = (isMidScan ? typed : '') + event.key;
        typedAt = event.timeStamp;
      } else {
        return;
      }
      event.preventDefault();
      event.stopPropagation();
    }

    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [onScan]);

  return null;
}
