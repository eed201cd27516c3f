import type { lock as source } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof source> = {
  locked: 'Desbloqueja amb l’empremta o la cara',
  prompt: 'Confirma que ets tu',
  unlock: 'Desbloqueja',
  useEmail: 'Fes servir un codi per correu',
  triesLeft_one: 'No t’hem pogut reconèixer. Et queda {{count}} intent.',
  triesLeft_other: 'No t’hem pogut reconèixer. Et queden {{count}} intents.',
  fallback: 'No s’ha pogut desbloquejar amb l’empremta o la cara. Entra amb un codi per correu.',
  setting: 'Desbloqueig amb l’empremta o la cara',
  support: {
    ready: 'Es demana cada cop que s’inicia l’app en aquest mòbil.',
    notEnrolled: 'Primer afegeix una empremta o una cara a la configuració del mòbil.',
    unsupported: 'Cal l’app del mòbil i un lector d’empremtes o de cara.',
  },
  notConfirmed: 'No t’hem pogut reconèixer, així que el bloqueig continua desactivat.',
};
