import type { ui as source } from '../en/ui';
import type { Translation } from '../translation';

export const ui: Translation<typeof source> = {
  loadFailed: 'No se ha podido cargar',
  notStored: 'No disponible sin conexión',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito no se ha guardado.',
    confirm: 'Descartar',
    keep: 'Seguir editando',
  },
};
