import type { Locale } from '@center/core/contracts';

interface MailTexts {
  codeSubject: (code: string, center: string) => string;
  codeIntro: string;
  signIn: string;
  codeFooter: (minutes: number) => string;
  open: string;
  noticeFooter: string;
}

export const MAIL_TEXTS: Record<Locale, MailTexts> = {
  en: {
    codeSubject: (code, center) => `${code} is your code for ${center}`,
    codeIntro: 'Type this code in the app, or use the link to sign in.',
    signIn: 'Sign in',
    codeFooter: (minutes) =>
      `The code and the link work once, for ${minutes} minutes. If you did not ask for them, ignore this message.`,
    open: 'Open in the app',
    noticeFooter: 'You can choose which messages you get in the app, under Preferences.',
  },
  es: {
    codeSubject: (code, center) => `${code} es tu código para ${center}`,
    codeIntro: 'Escribe este código en la app o usa el enlace para entrar.',
    signIn: 'Entrar',
    codeFooter: (minutes) =>
      `El código y el enlace sirven una sola vez, durante ${minutes} minutos. Si no los has pedido, ignora este mensaje.`,
    open: 'Abrir en la app',
    noticeFooter: 'Puedes elegir qué mensajes recibes en la app, en Preferencias.',
  },
  ca: {
    codeSubject: (code, center) => `${code} és el teu codi per a ${center}`,
    codeIntro: 'Escriu aquest codi a l’app o fes servir l’enllaç per entrar.',
    signIn: 'Entra',
    codeFooter: (minutes) =>
      `El codi i l’enllaç serveixen una sola vegada, durant ${minutes} minuts. Si no els has demanat, ignora aquest missatge.`,
    open: 'Obre a l’app',
    noticeFooter: 'Pots triar quins missatges reps a l’app, a Preferències.',
  },
};
