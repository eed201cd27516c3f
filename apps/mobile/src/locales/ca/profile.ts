import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
  title: 'Perfil',
  plan: {
    title: 'Abonament',
    running: 'Actiu',
    queued: 'Proper',
    none: 'No tens cap abonament ni passi.',
    toShop: 'Ves a la botiga',
  },
  details: 'Dades personals',
  birthDate: 'Data de naixement',
  phone: 'Telèfon',
  phoneField: 'Telèfon (opcional)',
  emergencyContact: 'Contacte d’emergència',
  notSet: 'Sense indicar',
  edit: 'Edita les dades',
  saved: 'S’han desat les teves dades.',
  emailHint: 'Per canviar el teu correu, demana-ho a recepció.',
  purchases: 'Historial de compres',
  noPurchases: 'Encara no has comprat res.',
  olderPurchases: 'Mostra les anteriors',
  deletion: {
    action: 'Sol·licita l’eliminació de les dades',
    question: 'Vols eliminar les teves dades?',
    effect:
      'En un termini de 30 dies, el centre eliminarà el teu perfil, les reserves, les publicacions i les fotos, i perdràs l’abonament que tinguis. Les compres es conserven sense el teu nom. Fins aleshores pots retirar la sol·licitud.',
    confirm: 'Envia la sol·licitud',
    requested: 'Has demanat que eliminem les teves dades. Ho farem com a molt tard el {{date}}.',
    withdraw: 'Retira la sol·licitud',
  },
};
