import type { preferences as source } from '../en/preferences';
import type { Translation } from '../translation';

export const preferences: Translation<typeof source> = {
  title: 'Preferencias',
  offline: 'No tienes conexión. Algunos ajustes la necesitan.',
  category: {
    class: 'Clases',
    schedule_change: 'Cambios de horario',
    announcement: 'Anuncios',
    community: 'Comunidad',
  },
  notificationsHint:
    'Estos ajustes silencian las alertas y los correos. Todo sigue llegando a tu bandeja.',
  notificationsBlocked: 'Este móvil bloquea nuestras notificaciones.',
  privacy: 'Privacidad y seguridad',
  attendeeLists: 'Aparecer en las listas de asistentes',
  attendeeListsHint: 'Si lo desactivas, te verán como «Miembro».',
  location: 'Ubicación',
  locationHint:
    'Pone tu QR arriba en Inicio cuando estás cerca del centro. Tu ubicación no sale de este móvil.',
  locationPermission: {
    granted: 'Has concedido el permiso de ubicación.',
    denied:
      'Has denegado el permiso de ubicación. Puedes cambiarlo en los ajustes del dispositivo.',
    undetermined: 'Aún no te hemos pedido el permiso de ubicación.',
    unavailable: 'La ubicación no está disponible en este dispositivo.',
  },
  leave: {
    here: {
      action: 'Cerrar sesión',
      question: '¿Cerrar sesión?',
      effect: 'Tu QR dejará de estar en este móvil hasta que vuelvas a entrar.',
    },
    everywhere: {
      action: 'Cerrar sesión en todos los dispositivos',
      question: '¿Cerrar sesión en todos los dispositivos?',
      effect: 'Hazlo si pierdes un móvil: su QR dejará de abrir la puerta.',
    },
  },
};
