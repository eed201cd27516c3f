import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  title: 'Inicio',
  greeting: 'Hola, {{name}}',
  inbox_zero: 'Notificaciones',
  inbox_one: 'Notificaciones, {{count}} sin leer',
  inbox_other: 'Notificaciones, {{count}} sin leer',
  stat: {
    streak_one: 'Semana de racha',
    streak_other: 'Semanas de racha',
    total_classes_one: 'Clase en total',
    total_classes_other: 'Clases en total',
    training_days_this_month_one: 'Día este mes',
    training_days_this_month_other: 'Días este mes',
  },
  nextClass: 'Tu próxima clase',
  firstClass: 'Aún no tienes clases: reserva la primera',
  nothingBooked: 'No tienes reservas: elige tu próxima clase',
  nearby: 'Estás cerca del centro',
  showCode: 'Ver mi QR',
  shortcut: {
    Access: 'Mi QR',
    Schedule: 'Reservar',
    Shop: 'Tienda',
    Community: 'Comunidad',
  },
};
