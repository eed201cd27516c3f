import type { preferences as source } from '../en/preferences';
import type { Translation } from '../translation';

export const preferences: Translation<typeof source> = {
  title: 'Preferències',
  offline: 'No tens connexió. Algunes opcions la necessiten.',
  category: {
    class: 'Classes',
    schedule_change: 'Canvis d’horari',
    announcement: 'Anuncis',
    community: 'Comunitat',
  },
  notificationsHint:
    'Aquestes opcions silencien les alertes i els correus. Tot continua arribant a la teva safata.',
  notificationsBlocked: 'Aquest mòbil bloqueja les nostres notificacions.',
  privacy: 'Privadesa i seguretat',
  attendeeLists: 'Mostra’m a les llistes d’assistents',
  attendeeListsHint: 'Si ho desactives, et veuran com a «Membre».',
  location: 'Ubicació',
  locationHint:
    'Posa el teu QR a dalt de l’Inici quan ets a prop del centre. La ubicació no surt d’aquest mòbil.',
  locationPermission: {
    granted: 'Has concedit el permís d’ubicació.',
    denied: 'Has denegat el permís d’ubicació. Ho pots canviar a la configuració del dispositiu.',
    undetermined: 'Encara no t’hem demanat el permís d’ubicació.',
    unavailable: 'La ubicació no està disponible en aquest dispositiu.',
  },
  leave: {
    here: {
      action: 'Tanca la sessió',
      question: 'Vols tancar la sessió?',
      effect: 'El teu QR deixarà de ser en aquest mòbil fins que hi tornis a entrar.',
    },
    everywhere: {
      action: 'Tanca la sessió a tots els dispositius',
      question: 'Vols tancar la sessió a tots els dispositius?',
      effect: 'Fes-ho si perds un mòbil: el seu QR deixarà d’obrir la porta.',
    },
  },
};
