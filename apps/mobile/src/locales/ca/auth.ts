import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  tagline: 'Entra, reserva i entrena',
  email: 'Correu electrònic',
  emailExample: 'nom@exemple.cat',
  sendCode: 'Envia’m un codi',
  noPassword: 'Sense contrasenya: t’enviem un codi i un enllaç.',
  sentTo: 'T’hem escrit a {{email}}. Introdueix el codi o obre l’enllaç del missatge.',
  code: 'Codi de sis xifres',
  signIn: 'Inicia la sessió',
  resend: 'Torna’l a enviar',
  sentAgain: 'T’hem enviat un codi nou.',
  changeAddress: 'Canvia el correu',
  demo: 'Demo amb dades d’exemple. Qualsevol correu hi entra amb el codi {{code}}.',
  link: {
    subtitle: 'Inicia la sessió amb l’enllaç del correu',
    incomplete: 'Aquest enllaç és incomplet. Torna’l a obrir des del correu o demana un codi nou.',
    replaces: 'Aquí ja hi ha una sessió iniciada. El compte d’aquest enllaç la substituirà.',
    openApp: 'Obre’l a l’app del mòbil',
    startAgain: 'Torna al principi',
  },
  firstRun: {
    title: 'Explica’ns qui ets',
    subtitle: 'T’estàs registrant amb {{email}}',
    name: 'Nom visible',
    nameHint: 'Els altres membres el veuran a les classes i a la comunitat.',
    birthDate: 'Data de naixement (opcional)',
    birthDateExample: 'DD/MM/AAAA',
    emergencyContact: 'Contacte d’emergència (opcional)',
    emergencyContactHint: 'Un nom i un telèfon. Només el veu l’equip del centre.',
    finish: 'Continua',
    notMe: 'Fes servir un altre correu',
  },
};
