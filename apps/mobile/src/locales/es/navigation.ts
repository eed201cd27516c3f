import type { navigation as source } from '../en/navigation';
import type { Translation } from '../translation';

export const navigation: Translation<typeof source> = {
  gate: {
    Welcome: 'Bienvenida',
    Lock: 'Bloqueada',
    FirstRun: 'Tus datos',
  },
  offline: 'No tienes conexión. La necesitas para reservar, comprar y publicar.',
  missing: {
    title: 'Página no encontrada',
    hint: 'Puede que el enlace esté incompleto o que no sea para tu cuenta.',
    goHome: 'Ir al inicio',
  },
  update: { ready: 'Hay una versión nueva.', install: 'Actualizar' },
  crash: {
    title: 'Algo ha fallado',
    hint: 'Tus reservas y tus pases están a salvo. Reinicia la app para continuar.',
    restart: 'Reiniciar',
  },
};
