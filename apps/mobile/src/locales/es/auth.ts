import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  tagline: 'Entra, reserva y entrena',
  email: 'Correo electrónico',
  emailExample: 'nombre@ejemplo.es',
  sendCode: 'Envíame un código',
  noPassword: 'Sin contraseña: te enviamos un código y un enlace.',
  sentTo: 'Te hemos escrito a {{email}}. Introduce el código o abre el enlace del mensaje.',
  code: 'Código de seis cifras',
  signIn: 'Iniciar sesión',
  resend: 'Reenviar el código',
  sentAgain: 'Te hemos enviado un código nuevo.',
  changeAddress: 'Cambiar el correo',
  demo: 'Demo con datos de ejemplo. Cualquier correo entra con el código {{code}}.',
  link: {
    subtitle: 'Inicia sesión con el enlace de tu correo',
    incomplete:
      'Este enlace está incompleto. Vuelve a abrirlo desde el correo o pide un código nuevo.',
    replaces: 'Aquí ya hay una sesión iniciada. La cuenta de este enlace la sustituirá.',
    openApp: 'Abrir en la app del móvil',
    startAgain: 'Volver al principio',
  },
  firstRun: {
    title: 'Cuéntanos quién eres',
    subtitle: 'Te estás registrando con {{email}}',
    name: 'Nombre visible',
    nameHint: 'Los demás miembros lo verán en las clases y en la comunidad.',
    birthDate: 'Fecha de nacimiento (opcional)',
    birthDateExample: 'DD/MM/AAAA',
    emergencyContact: 'Contacto de emergencia (opcional)',
    emergencyContactHint: 'Un nombre y un teléfono. Solo lo ve el equipo del centro.',
    finish: 'Continuar',
    notMe: 'Usar otro correo',
  },
};
