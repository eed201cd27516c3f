import type { navigation as source } from '../en/navigation';
import type { Translation } from '../translation';

export const navigation: Translation<typeof source> = {
  gate: {
    Welcome: 'Benvinguda',
    Lock: 'Bloquejada',
    FirstRun: 'Les teves dades',
  },
  offline: 'No tens connexió. La necessites per reservar, comprar i publicar.',
  missing: {
    title: 'No s’ha trobat la pàgina',
    hint: 'Potser l’enllaç és incomplet o no és per al teu compte.',
    goHome: 'Ves a l’inici',
  },
  update: { ready: 'Hi ha una versió nova.', install: 'Actualitza' },
  crash: {
    title: 'Alguna cosa ha fallat',
    hint: 'No has perdut cap reserva ni cap passi. Reinicia l’app per continuar.',
    restart: 'Reinicia',
  },
};
