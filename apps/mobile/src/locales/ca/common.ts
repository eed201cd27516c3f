import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  back: 'Enrere',
  cancel: 'Cancel·la',
  close: 'Tanca',
  delete: 'Elimina',
  done: 'Fet',
  edit: 'Edita',
  language: 'Idioma',
  loading: 'Carregant…',
  member: 'Membre',
  openSettings: 'Obre la configuració',
  retry: 'Torna-ho a provar',
  save: 'Desa',
  today: 'Avui',
  tomorrow: 'Demà',
  yesterday: 'Ahir',
  level: {
    all: 'Tots els nivells',
    beginner: 'Iniciació',
    advanced: 'Avançat',
  },
};
