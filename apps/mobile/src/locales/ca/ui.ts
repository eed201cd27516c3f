import type { ui as source } from '../en/ui';
import type { Translation } from '../translation';

export const ui: Translation<typeof source> = {
  loadFailed: 'No s’ha pogut carregar',
  notStored: 'No disponible sense connexió',
};
