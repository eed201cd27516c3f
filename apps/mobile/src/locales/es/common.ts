import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Hecho',
  edit: 'Editar',
  language: 'Idioma',
  loading: 'Cargando…',
  member: 'Miembro',
  openSettings: 'Abrir los ajustes',
  retry: 'Reintentar',
  save: 'Guardar',
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
  level: {
    all: 'Todos los niveles',
    beginner: 'Iniciación',
    advanced: 'Avanzado',
  },
};
