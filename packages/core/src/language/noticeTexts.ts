import type { Locale } from './locale';

/** Each notice is a title and a body, with holes such as {name}. */
type Wording = readonly [title: string, body: string];

const en = {
  promoted: [
    'You have a place in {name}',
    'A place came free for {day} at {time}, and it is now yours.',
  ],
  added: ['You have a place in {name}', 'The center booked you in for {day} at {time}.'],
  added_to_waitlist: [
    'You are on the waitlist for {name}',
    'The center put you on the waitlist for {day} at {time}.',
  ],
  class_moved: [
    'New time for {name}',
    'The class of {oldDay} at {oldTime} is now on {day} at {time}. Coach: {coach}. Room: {room}.',
  ],
  class_changed: [
    'A change to {name}',
    'The class of {day} at {time} has changed. Coach: {coach}. Room: {room}.',
  ],
  class_cancelled: [
    '{name} is cancelled',
    'The class of {day} at {time} is cancelled. Reason: {reason}',
  ],
  dropped_no_entitlement: [
    'Your {name} booking is cancelled',
    'You have no pass or membership for the class of {day} at {time}.',
  ],
  dropped_daily_limit: [
    'Your {name} booking is cancelled',
    'The class moved to {day} at {time}, and you already have three bookings that day.',
  ],
  dropped_staff: [
    'Your {name} booking is cancelled',
    'The center cancelled your booking for {day} at {time}.',
  ],
  refunded: ['Purchase refunded', 'Your purchase “{name}” was refunded and is no longer valid.'],
  post_commented: ['New comment', 'Someone commented on your post.'],
  post_hidden: [
    'Your post is hidden',
    'Other members cannot see it. Ask at reception to know more.',
  ],
} satisfies Record<string, Wording>;

export type WordingKey = keyof typeof en;

export const NOTICE_TEXTS: Record<Locale, Record<WordingKey, Wording>> = {
  en,
  es: {
    promoted: [
      'Tienes plaza en {name}',
      'Ha quedado libre una plaza el {day} a las {time} y ya es tuya.',
    ],
    added: ['Tienes plaza en {name}', 'El centro te ha reservado plaza el {day} a las {time}.'],
    added_to_waitlist: [
      'Estás en la lista de espera de {name}',
      'El centro te ha apuntado a la lista de espera del {day} a las {time}.',
    ],
    class_moved: [
      '{name} cambia de horario',
      'La clase del {oldDay} a las {oldTime} pasa al {day} a las {time}. Entrena: {coach}. Sala: {room}.',
    ],
    class_changed: [
      'Cambios en {name}',
      'Hay cambios en la clase del {day} a las {time}. Entrena: {coach}. Sala: {room}.',
    ],
    class_cancelled: [
      'Clase cancelada: {name}',
      'Se ha cancelado la clase del {day} a las {time}. Motivo: {reason}',
    ],
    dropped_no_entitlement: [
      'Reserva cancelada: {name}',
      'No tienes pase ni abono para la clase del {day} a las {time}.',
    ],
    dropped_daily_limit: [
      'Reserva cancelada: {name}',
      'La clase ha pasado al {day} a las {time}, y ese día ya tienes tres reservas.',
    ],
    dropped_staff: [
      'Reserva cancelada: {name}',
      'El centro ha cancelado tu reserva del {day} a las {time}.',
    ],
    refunded: ['Compra reembolsada', 'Tu compra «{name}» se ha reembolsado y ya no es válida.'],
    post_commented: ['Nuevo comentario', 'Alguien ha comentado tu publicación.'],
    post_hidden: [
      'Tu publicación está oculta',
      'Los demás miembros no pueden verla. Pregunta en recepción si quieres saber más.',
    ],
  },
  ca: {
    promoted: [
      'Tens plaça a {name}',
      'Ha quedat lliure una plaça el {day} a les {time} i ja és teva.',
    ],
    added: ['Tens plaça a {name}', 'El centre t’ha reservat plaça el {day} a les {time}.'],
    added_to_waitlist: [
      'Ets a la llista d’espera: {name}',
      'El centre t’ha apuntat a la llista d’espera del {day} a les {time}.',
    ],
    class_moved: [
      '{name} canvia d’horari',
      'La classe del {oldDay} a les {oldTime} passa al {day} a les {time}. Entrena: {coach}. Sala: {room}.',
    ],
    class_changed: [
      'Canvis a {name}',
      'Hi ha canvis a la classe del {day} a les {time}. Entrena: {coach}. Sala: {room}.',
    ],
    class_cancelled: [
      'Classe cancel·lada: {name}',
      'S’ha cancel·lat la classe del {day} a les {time}. Motiu: {reason}',
    ],
    dropped_no_entitlement: [
      'Reserva cancel·lada: {name}',
      'No tens cap passi ni abonament per a la classe del {day} a les {time}.',
    ],
    dropped_daily_limit: [
      'Reserva cancel·lada: {name}',
      'La classe ha passat al {day} a les {time}, i aquell dia ja tens tres reserves.',
    ],
    dropped_staff: [
      'Reserva cancel·lada: {name}',
      'El centre ha cancel·lat la teva reserva del {day} a les {time}.',
    ],
    refunded: ['Compra reemborsada', 'La teva compra «{name}» s’ha reemborsat i ja no és vàlida.'],
    post_commented: ['Comentari nou', 'Algú ha comentat la teva publicació.'],
    post_hidden: [
      'La teva publicació està oculta',
      'Els altres membres no la poden veure. Pregunta a recepció si en vols saber més.',
    ],
  },
};
