import type { lock as source } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof source> = {
  locked: 'Desbloquea con tu huella o tu cara',
  prompt: 'Confirma que eres tú',
  unlock: 'Desbloquear',
  useEmail: 'Usar un código por correo',
  triesLeft_one: 'No hemos podido reconocerte. Te queda {{count}} intento.',
  triesLeft_other: 'No hemos podido reconocerte. Te quedan {{count}} intentos.',
  fallback: 'No se ha podido desbloquear con la huella o la cara. Entra con un código por correo.',
  setting: 'Desbloqueo con huella o cara',
  support: {
    ready: 'Se pide cada vez que se inicia la app en este móvil.',
    notEnrolled: 'Primero añade una huella o una cara en los ajustes del móvil.',
    unsupported: 'Requiere la app del móvil y un lector de huella o de cara.',
  },
  notConfirmed: 'No hemos podido reconocerte, así que el bloqueo sigue desactivado.',
};
