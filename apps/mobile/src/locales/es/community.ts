import type { community as source } from '../en/community';
import type { Translation } from '../translation';

export const community: Translation<typeof source> = {
  title: 'Comunidad',
  postTitle: 'Publicación',
  empty: 'Aún no hay publicaciones',
  emptyHint: 'Comparte una foto o unas palabras sobre tu entrenamiento.',
  writeFirst: 'Escribe la primera',
  offline: 'No tienes conexión. La necesitas para publicar y dar «me gusta».',
  like: 'Me gusta ({{count}})',
  unlike: 'Quitar tu «me gusta» ({{count}})',
  gone: 'Esta publicación ya no está',
  goneHint: 'Se ha eliminado u ocultado.',
  toFeed: 'Ver las demás publicaciones',
  deleteQuestion: '¿Eliminar tu publicación?',
  deleteEffect: 'Sus fotos y comentarios también se eliminan para siempre.',
  deleted: 'Publicación eliminada.',
  locked: {
    title: 'La comunidad es para miembros',
    hint: 'Para proteger la privacidad de los miembros, se abre con tu primer pase o abono.',
  },
  action: {
    delete: 'Eliminar la publicación',
    report: 'Denunciar la publicación',
    hide: 'Ocultar la publicación',
    restore: 'Volver a mostrar la publicación',
  },
  compose: {
    title: 'Nueva publicación',
    length: '{{length}}/{{max}} caracteres',
    field: '¿Qué quieres compartir?',
    audience: 'Los miembros y el equipo verán la publicación con tu nombre.',
    publish: 'Publicar',
    published: 'Ya está publicada.',
    offline: 'No tienes conexión. Tu borrador sigue aquí hasta que puedas publicarlo.',
  },
  photos: {
    title: 'Fotos',
    label: 'Foto {{number}} de {{total}}',
    remove: 'Quitar la foto {{number}}',
    full: 'No caben más fotos. Quita una para añadir otra.',
    source: {
      camera: 'Cámara',
      library: 'Galería',
    },
    problem: {
      cameraDenied:
        'La app no tiene permiso para usar la cámara. Dáselo en los ajustes para hacer una foto.',
      libraryDenied:
        'La app no tiene permiso para ver tus fotos. Dáselo en los ajustes para elegir una.',
      unavailable:
        'No hemos podido obtener una foto de ahí. Vuelve a intentarlo o prueba la otra opción.',
      unreadable:
        'No hemos podido leer una foto que has elegido. Guárdala como JPEG o PNG y vuelve a intentarlo.',
      tooMany:
        'Una publicación puede tener hasta {{max}} fotos, así que las demás se han quedado fuera.',
    },
  },
  avatar: {
    title: 'Foto de perfil',
    change: 'Cambiar tu foto',
    remove: 'Quitar la foto',
    saving: 'Guardando…',
    saved: 'Tu perfil se ha actualizado.',
  },
  comments: {
    count_zero: 'Sin comentarios',
    count_one: '{{count}} comentario',
    count_other: '{{count}} comentarios',
    emptyHint: 'Escribe el primero aquí abajo.',
    field: 'Tu comentario',
    send: 'Enviar el comentario',
    sent: 'Comentario publicado.',
    delete: 'Eliminar el comentario',
    deleteQuestion: '¿Eliminar este comentario?',
  },
  report: {
    title: 'Denunciar esta publicación',
    reason: '¿Qué problema tiene?',
    hint: 'Solo lo lee el equipo, y sin tu nombre.',
    send: 'Enviar la denuncia',
    sent: 'Gracias. El equipo la revisará.',
  },
  decision: {
    hide: {
      question: '¿Ocultar esta publicación?',
      effect:
        'Los miembros no la verán, y se avisa a quien la escribió. Puedes volver a mostrarla más adelante.',
      action: 'Ocultar',
    },
    restore: {
      question: '¿Mostrar esta publicación?',
      effect: 'Los miembros la verán en la comunidad, y sus denuncias se borran.',
      action: 'Mostrar',
    },
    keepHidden: {
      question: '¿Dejar oculta esta publicación?',
      effect: 'Sus denuncias se borran. Puedes volver a mostrarla más adelante.',
      action: 'Dejar oculta',
    },
    keepVisible: {
      question: '¿Dejar visible esta publicación?',
      effect: 'Sus denuncias se borran, y la cuenta vuelve a empezar.',
      action: 'Dejar visible',
    },
  },
  review: {
    title: 'Revisar publicaciones',
    isHidden: 'Oculta',
    reports_one: '{{count}} denuncia',
    reports_other: '{{count}} denuncias',
    reason: '«{{reason}}»',
    nowHidden: 'Publicación oculta.',
    nowVisible: 'Publicación visible.',
    state: {
      reported: {
        tab: 'Denunciadas',
        empty: 'Nada que revisar',
        hint: 'Aquí esperan las publicaciones denunciadas. Con tres denuncias se ocultan hasta que decidas.',
      },
      hidden: {
        tab: 'Ocultas',
        empty: 'No hay publicaciones ocultas',
        hint: 'Para ocultar una publicación, ábrela desde Comunidad.',
      },
    },
  },
};
