import type { door as source } from '../en/door';
import type { Translation } from '../translation';

export const door: Translation<typeof source> = {
  title: 'Lector de la porta',
  name: 'Porta: {{door}}',
  showCode: 'Mostra el teu codi QR',
  checking: 'Comprovant…',
  scannerReady: 'A punt per a un lector USB. També pots fer servir la càmera d’aquest dispositiu.',
  cameraBlocked:
    'La càmera no s’ha engegat. Permet-la a la configuració i torna-ho a provar. El lector USB continua funcionant.',
  useCamera: 'Fes servir la càmera',
  switchCamera: 'Canvia de càmera',
  result: {
    granted: 'Endavant',
    denied: 'Accés denegat',
    unreachable: 'Sense connexió',
    revoked: 'Fora de servei',
  },
  reason: {
    malformed: 'Això no és un codi d’accés. Obre Accés a l’app.',
    bad_signature: 'Aquest codi no és vàlid. Obre l’app amb connexió i torna-ho a provar.',
    expired: 'Aquest codi ha caducat. Mostra el de l’app, no una captura.',
    code_used: 'Aquest codi ja s’ha fet servir. Espera el següent.',
    no_entitlement: 'No tens cap passi ni abonament per a avui. Pregunta a recepció.',
    unreachable:
      'Aquest lector no connecta amb el servidor i no pot comprovar els codis. Pregunta a recepció.',
    revoked: 'S’ha revocat la clau d’aquesta porta. L’equip ha de tornar a vincular el lector.',
  },
  pair: {
    subtitle: 'Vincula aquest dispositiu un cop i comprovarà els codis dels membres',
    key: 'Clau de la porta',
    hint: 'L’equip la veu un sol cop, en afegir la porta.',
    demoHint: 'A la demo és demo-door-key.',
    action: 'Vincula',
  },
  unpair: {
    action: 'Desvincula',
    title: 'Vols desvincular aquest lector?',
    message: 'Deixarà de comprovar codis fins que algú torni a introduir una clau.',
    keyHint:
      'Només la té l’equip. Si s’ha perdut, revoca la porta des de la pestanya Equip i no caldrà.',
    wrongKey: 'Aquesta no és la clau d’aquesta porta.',
  },
};
