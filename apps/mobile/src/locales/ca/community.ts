import type { community as source } from '../en/community';
import type { Translation } from '../translation';

export const community: Translation<typeof source> = {
  title: 'Comunitat',
  postTitle: 'Publicació',
  empty: 'Encara no hi ha publicacions',
  emptyHint: 'Comparteix una foto o unes paraules sobre el teu entrenament.',
  writeFirst: 'Escriu la primera',
  offline: 'No tens connexió. La necessites per publicar i fer «m’agrada».',
  like: 'M’agrada ({{count}})',
  unlike: 'Treu el teu «m’agrada» ({{count}})',
  gone: 'Aquesta publicació ja no hi és',
  goneHint: 'S’ha eliminat o s’ha ocultat.',
  toFeed: 'Mira les altres publicacions',
  deleteQuestion: 'Vols eliminar la publicació?',
  deleteEffect: 'Les fotos i els comentaris també s’eliminen per sempre.',
  deleted: 'Publicació eliminada.',
  locked: {
    title: 'La comunitat és per a membres',
    hint: 'Per protegir la privadesa dels membres, s’obre amb el teu primer passi o abonament.',
  },
  action: {
    delete: 'Elimina la publicació',
    report: 'Denuncia la publicació',
    hide: 'Oculta la publicació',
    restore: 'Torna a mostrar la publicació',
  },
  compose: {
    title: 'Nova publicació',
    length: '{{length}}/{{max}} caràcters',
    field: 'Què vols compartir?',
    audience: 'Els membres i l’equip veuran la publicació amb el teu nom.',
    publish: 'Publica',
    published: 'Ja està publicada.',
    offline: 'No tens connexió. L’esborrany es queda aquí fins que el puguis publicar.',
  },
  photos: {
    title: 'Fotos',
    label: 'Foto {{number}} de {{total}}',
    remove: 'Treu la foto {{number}}',
    full: 'No hi caben més fotos. Treu-ne una per afegir-ne una altra.',
    source: {
      camera: 'Càmera',
      library: 'Galeria',
    },
    problem: {
      cameraDenied:
        'L’app no té permís per fer servir la càmera. Dona-l’hi a la configuració per fer una foto.',
      libraryDenied:
        'L’app no té permís per veure les teves fotos. Dona-l’hi a la configuració per triar-ne una.',
      unavailable: 'No n’hem pogut obtenir cap foto. Torna-ho a provar o fes servir l’altra opció.',
      unreadable:
        'No hem pogut llegir una foto que has triat. Desa-la com a JPEG o PNG i torna-ho a provar.',
      tooMany:
        'Una publicació pot tenir fins a {{max}} fotos, així que la resta n’han quedat fora.',
    },
  },
  avatar: {
    title: 'Foto de perfil',
    change: 'Canvia la teva foto',
    remove: 'Treu la foto',
    saving: 'S’està desant…',
    saved: 'El teu perfil s’ha actualitzat.',
  },
  comments: {
    count_zero: 'Cap comentari',
    count_one: '{{count}} comentari',
    count_other: '{{count}} comentaris',
    emptyHint: 'Escriu el primer aquí sota.',
    field: 'El teu comentari',
    send: 'Envia el comentari',
    sent: 'Comentari publicat.',
    delete: 'Elimina el comentari',
    deleteQuestion: 'Vols eliminar aquest comentari?',
  },
  report: {
    title: 'Denuncia aquesta publicació',
    reason: 'Quin problema té?',
    hint: 'Només ho llegeix l’equip, i sense el teu nom.',
    send: 'Envia la denúncia',
    sent: 'Gràcies. L’equip la revisarà.',
  },
  decision: {
    hide: {
      question: 'Vols ocultar aquesta publicació?',
      effect:
        'Els membres no la veuran, i s’avisa qui l’ha escrita. La pots tornar a mostrar més endavant.',
      action: 'Oculta',
    },
    restore: {
      question: 'Vols mostrar aquesta publicació?',
      effect: 'Els membres la veuran a la comunitat, i les denúncies s’esborren.',
      action: 'Mostra',
    },
    keepHidden: {
      question: 'Vols deixar oculta aquesta publicació?',
      effect: 'Les denúncies s’esborren. La pots tornar a mostrar més endavant.',
      action: 'Deixa-la oculta',
    },
    keepVisible: {
      question: 'Vols deixar visible aquesta publicació?',
      effect: 'Les denúncies s’esborren, i el recompte torna a començar.',
      action: 'Deixa-la visible',
    },
  },
  review: {
    title: 'Revisa publicacions',
    isHidden: 'Oculta',
    reports_one: '{{count}} denúncia',
    reports_other: '{{count}} denúncies',
    reason: '«{{reason}}»',
    nowHidden: 'Publicació oculta.',
    nowVisible: 'Publicació visible.',
    state: {
      reported: {
        tab: 'Denunciades',
        empty: 'Res per revisar',
        hint: 'Aquí esperen les publicacions denunciades. Amb tres denúncies s’oculten fins que decideixis.',
      },
      hidden: {
        tab: 'Ocultes',
        empty: 'No hi ha publicacions ocultes',
        hint: 'Per ocultar una publicació, obre-la des de Comunitat.',
      },
    },
  },
};
