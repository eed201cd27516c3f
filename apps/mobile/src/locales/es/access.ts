import type { access as source } from '../en/access';
import type { Translation } from '../translation';

export const access: Translation<typeof source> = {
  title: 'Acceso',
  codeLabel: 'Tu código QR para la puerta',
  holdUp: 'Acércalo al lector',
  renews: 'Un código nuevo cada 30 segundos',
  secondsLeft_one: 'Código nuevo en {{count}} segundo',
  secondsLeft_other: 'Código nuevo en {{count}} segundos',
  offline: 'No tienes conexión. Tu código sigue funcionando.',
  offlineNoCode: 'No tienes conexión. La necesitas para comprar un pase.',
  oldSecret:
    'Más de 24 horas sin actualizar. Tu código sigue funcionando; conéctate cuando puedas.',
  nextClass: 'Próxima clase',
  nextWaiting: 'Número {{position}} en la lista de espera',
  shop: 'Ir a la tienda',
  status: {
    active: 'Activo',
    ending_soon: 'Acaba pronto',
    day_pass: 'Pase de día',
    starts_later: 'Aún no empieza',
    expired: 'Caducado',
    none: 'Sin pase',
  },
  plan: {
    renewed: 'Renovado hasta el {{date}}',
    active: '{{plan}} · hasta el {{date}}',
    ending_soon: '{{plan}} · hasta el {{date}}',
    day_pass: 'Válido todo el día de hoy, {{date}}',
    starts_later: '{{plan}} · empieza el {{date}}',
    expired: '{{plan}} · acabó el {{date}}',
  },
  noEntry: {
    none: {
      title: 'Necesitas un pase para entrar',
      hint: 'Compra un pase de día o un abono y tu código aparecerá aquí al momento.',
    },
    starts_later: {
      title: 'Hoy no tienes acceso',
      hint: 'Tu código aparecerá aquí el primer día. Para entrenar hoy, compra un pase de día.',
    },
    expired: {
      title: 'Tu acceso ha caducado',
      hint: 'Compra un pase de día o un abono para recuperar tu código.',
    },
  },
};
