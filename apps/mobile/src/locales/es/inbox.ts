import type { inbox as source } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof source> = {
  title: 'Notificaciones',
  unread: 'Nueva',
  unreadCount_zero: 'Estás al día',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  markAllRead: 'Marcar todas como leídas',
  empty: 'No tienes notificaciones',
  emptyHint:
    'Aquí verás las plazas que quedan libres, los cambios de horario y los anuncios del centro.',
  reminder: {
    title: '{{name}} empieza dentro de una hora',
    body: 'A las {{time}}. Sala: {{room}}.',
  },
};
