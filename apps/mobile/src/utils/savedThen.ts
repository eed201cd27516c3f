import { i18n } from '@configs/i18n';

import { showToast } from './toast';

/** The options of a mutation that says "Saved" and then moves on. */
export function savedThen(next: () => void): { onSuccess: () => void } {
  return {
    onSuccess() {
      showToast(i18n.t('staff.saved'));
      next();
    },
  };
}
