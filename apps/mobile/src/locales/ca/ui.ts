import type { ui as source } from '../en/ui';
import type { Translation } from '../translation';

export const ui: Translation<typeof source> = {
  loadFailed: 'No s’ha pogut carregar',
  notStored: 'No disponible sense connexió',
  discard: {
    title: 'Vols descartar els canvis?',
    message: 'El que has escrit no s’ha desat.',
    confirm: 'Descarta',
    keep: 'Continua editant',
  },
};
