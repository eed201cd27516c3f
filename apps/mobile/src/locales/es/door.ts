import type { door as source } from '../en/door';
import type { Translation } from '../translation';

export const door: Translation<typeof source> = {
  title: 'Lector de la puerta',
  name: 'Puerta: {{door}}',
  showCode: 'Muestra tu código QR',
  checking: 'Comprobando…',
  scannerReady: 'Listo para un lector USB. También puedes usar la cámara de este dispositivo.',
  cameraBlocked:
    'La cámara no se ha iniciado. Permítela en los ajustes y vuelve a intentarlo. El lector USB sigue funcionando.',
  useCamera: 'Usar la cámara',
  switchCamera: 'Cambiar de cámara',
  result: {
    granted: 'Adelante',
    denied: 'Acceso denegado',
    unreachable: 'Sin conexión',
    revoked: 'Fuera de servicio',
  },
  reason: {
    malformed: 'Eso no es un código de acceso. Abre Acceso en la app.',
    bad_signature: 'Este código no es válido. Abre la app con conexión y vuelve a intentarlo.',
    expired: 'Este código ha caducado. Muestra el de la app, no una captura.',
    code_used: 'Este código ya se ha usado. Espera al siguiente.',
    no_entitlement: 'No tienes pase ni abono para hoy. Pregunta en recepción.',
    unreachable:
      'Este lector no conecta con el servidor y no puede comprobar los códigos. Pregunta en recepción.',
    revoked: 'Se ha revocado la clave de esta puerta. El equipo debe volver a vincular el lector.',
  },
  pair: {
    subtitle: 'Vincula este dispositivo una vez y comprobará los códigos de los miembros',
    key: 'Clave de la puerta',
    hint: 'El equipo la ve una sola vez, al añadir la puerta.',
    demoHint: 'En la demo es demo-door-key.',
    action: 'Vincular',
  },
  unpair: {
    action: 'Desvincular',
    title: '¿Desvincular este lector?',
    message: 'Dejará de comprobar códigos hasta que alguien vuelva a introducir una clave.',
    keyHint:
      'Solo la tiene el equipo. Si se ha perdido, revoca la puerta desde la pestaña Equipo y no hará falta.',
    wrongKey: 'Esa no es la clave de esta puerta.',
  },
};
