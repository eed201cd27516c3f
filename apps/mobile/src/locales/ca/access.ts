import type { access as source } from '../en/access';
import type { Translation } from '../translation';

export const access: Translation<typeof source> = {
  title: 'Accés',
  codeLabel: 'El teu codi QR per a la porta',
  holdUp: 'Acosta’l al lector',
  renews: 'Un codi nou cada 30 segons',
  secondsLeft_one: 'Codi nou d’aquí a {{count}} segon',
  secondsLeft_other: 'Codi nou d’aquí a {{count}} segons',
  offline: 'No tens connexió. El codi continua funcionant.',
  offlineNoCode: 'No tens connexió. La necessites per comprar un passi.',
  oldSecret:
    'Fa més de 24 hores que no s’actualitza. El codi continua funcionant; connecta’t quan puguis.',
  nextClass: 'Propera classe',
  nextWaiting: 'Número {{position}} a la llista d’espera',
  shop: 'Ves a la botiga',
  status: {
    active: 'Actiu',
    ending_soon: 'S’acaba aviat',
    day_pass: 'Passi de dia',
    starts_later: 'Encara no comença',
    expired: 'Caducat',
    none: 'Sense passi',
  },
  plan: {
    renewed: 'Renovat fins al {{date}}',
    active: '{{plan}} · fins al {{date}}',
    ending_soon: '{{plan}} · fins al {{date}}',
    day_pass: 'Vàlid tot el dia d’avui, {{date}}',
    starts_later: '{{plan}} · comença el {{date}}',
    expired: '{{plan}} · es va acabar el {{date}}',
  },
  noEntry: {
    none: {
      title: 'Necessites un passi per entrar',
      hint: 'Compra un passi de dia o un abonament i el codi apareixerà aquí a l’instant.',
    },
    starts_later: {
      title: 'Avui no tens accés',
      hint: 'El codi apareixerà aquí el primer dia. Per entrenar avui, compra un passi de dia.',
    },
    expired: {
      title: 'El teu accés ha caducat',
      hint: 'Compra un passi de dia o un abonament per recuperar el codi.',
    },
  },
};
