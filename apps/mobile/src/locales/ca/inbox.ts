import type { inbox as source } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof source> = {
  title: 'Notificacions',
  unread: 'Nova',
  unreadCount_zero: 'Estàs al dia',
  unreadCount_one: '{{count}} sense llegir',
  unreadCount_other: '{{count}} sense llegir',
  markAllRead: 'Marca-les totes com a llegides',
  empty: 'No tens cap notificació',
  emptyHint:
    'Aquí veuràs les places que queden lliures, els canvis d’horari i els anuncis del centre.',
  reminder: {
    title: '{{name}} comença d’aquí a una hora',
    body: 'A les {{time}}. Sala: {{room}}.',
  },
};
