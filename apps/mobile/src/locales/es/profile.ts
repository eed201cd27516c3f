import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
  title: 'Perfil',
  plan: {
    title: 'Abono',
    running: 'Activo',
    queued: 'Próximo',
    none: 'No tienes ningún abono ni pase.',
    toShop: 'Ir a la tienda',
  },
  details: 'Datos personales',
  birthDate: 'Fecha de nacimiento',
  phone: 'Teléfono',
  phoneField: 'Teléfono (opcional)',
  emergencyContact: 'Contacto de emergencia',
  notSet: 'Sin indicar',
  edit: 'Editar datos',
  saved: 'Tus datos se han guardado.',
  emailHint: 'Para cambiar tu correo, pídelo en recepción.',
  purchases: 'Historial de compras',
  noPurchases: 'Aún no has comprado nada.',
  olderPurchases: 'Ver las anteriores',
  deletion: {
    action: 'Solicitar la eliminación de mis datos',
    question: '¿Eliminar tus datos?',
    effect:
      'En un plazo de 30 días, el centro eliminará tu perfil, tus reservas, tus publicaciones y tus fotos, y perderás el abono que tengas. Las compras se conservan sin tu nombre. Hasta entonces puedes retirar la solicitud.',
    confirm: 'Enviar la solicitud',
    requested: 'Has pedido que eliminemos tus datos. Lo haremos como muy tarde el {{date}}.',
    withdraw: 'Retirar la solicitud',
  },
};
