import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  title: 'Inici',
  greeting: 'Hola, {{name}}',
  inbox_zero: 'Notificacions',
  inbox_one: 'Notificacions, {{count}} sense llegir',
  inbox_other: 'Notificacions, {{count}} sense llegir',
  stat: {
    streak_one: 'Setmana de ratxa',
    streak_other: 'Setmanes de ratxa',
    total_classes_one: 'Classe en total',
    total_classes_other: 'Classes en total',
    training_days_this_month_one: 'Dia aquest mes',
    training_days_this_month_other: 'Dies aquest mes',
  },
  nextClass: 'La teva propera classe',
  firstClass: 'Encara no tens classes: reserva la primera',
  nothingBooked: 'No tens cap reserva: tria la propera classe',
  nearby: 'Ets a prop del centre',
  showCode: 'Mostra el meu QR',
  shortcut: {
    Access: 'El meu QR',
    Schedule: 'Reserva',
    Shop: 'Botiga',
    Community: 'Comunitat',
  },
};
