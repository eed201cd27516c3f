/** Home shows one a day, in this order. */
export const WELCOME_MESSAGES = [
  {
    text_es: 'Lo más difícil es venir. Lo demás se aprende.',
    text_ca: 'El més difícil és venir. La resta s’aprèn.',
    text_en: 'Showing up is the hard part. The rest can be learned.',
  },
  {
    text_es: 'Hoy, un detalle mejor que ayer.',
    text_ca: 'Avui, un detall millor que ahir.',
    text_en: 'One detail better than yesterday.',
  },
  {
    text_es: 'Primero despacio, luego con fluidez.',
    text_ca: 'Primer a poc a poc, després amb fluïdesa.',
    text_en: 'First slow, then smooth.',
  },
  {
    text_es: 'Respira. La técnica llega después.',
    text_ca: 'Respira. La tècnica ve després.',
    text_en: 'Breathe. Technique comes next.',
  },
  {
    text_es: 'Cuida a tu compañero y entrenaréis años.',
    text_ca: 'Cuida el company i entrenareu molts anys.',
    text_en: 'Look after your partner and you’ll train for years.',
  },
  {
    text_es: 'Rendirse a tiempo también es técnica.',
    text_ca: 'Rendir-se a temps també és tècnica.',
    text_en: 'Tapping in time is a technique too.',
  },
  {
    text_es: 'La guardia, arriba. El ánimo, también.',
    text_ca: 'La guàrdia, amunt. L’ànim, també.',
    text_en: 'Guard up. Spirits too.',
  },
  {
    text_es: 'Todo empieza en los pies.',
    text_ca: 'Tot comença als peus.',
    text_en: 'It all starts with the feet.',
  },
  {
    text_es: 'Pregunta hoy lo que ayer no entendiste.',
    text_ca: 'Pregunta avui el que ahir no vas entendre.',
    text_en: 'Ask today what you missed yesterday.',
  },
  {
    text_es: 'Descansar también es entrenar.',
    text_ca: 'Descansar també és entrenar.',
    text_en: 'Rest is part of training.',
  },
  {
    text_es: 'Una clase floja vale más que ninguna.',
    text_ca: 'Val més una classe fluixa que cap.',
    text_en: 'A rough class beats no class.',
  },
  {
    text_es: 'Deja las prisas junto a los zapatos.',
    text_ca: 'Deixa les presses al costat de les sabates.',
    text_en: 'Leave the rush with your shoes.',
  },
  {
    text_es: 'Lo básico nunca se queda pequeño.',
    text_ca: 'Les bases mai no queden petites.',
    text_en: 'You never outgrow the basics.',
  },
  {
    text_es: 'Hoy le toca a tu lado malo.',
    text_ca: 'Avui toca treballar el costat dolent.',
    text_en: 'Give your weaker side a turn today.',
  },
  {
    text_es: 'Afloja los hombros y verás más.',
    text_ca: 'Afluixa les espatlles i hi veuràs més.',
    text_en: 'Drop your shoulders and you’ll see more.',
  },
  {
    text_es: 'Saluda a quien viene por primera vez.',
    text_ca: 'Saluda qui ve per primer cop.',
    text_en: 'Say hello to whoever is new.',
  },
  {
    text_es: 'Caer sin hacerse daño es la primera victoria.',
    text_ca: 'Caure sense fer-se mal és la primera victòria.',
    text_en: 'Falling well is the first win.',
  },
  {
    text_es: 'El cinturón se gana un martes cualquiera.',
    text_ca: 'El cinturó es guanya un dimarts qualsevol.',
    text_en: 'Belts are earned on ordinary Tuesdays.',
  },
  {
    text_es: 'Menos fuerza y más precisión.',
    text_ca: 'Menys força i més precisió.',
    text_en: 'Less force, more precision.',
  },
  {
    text_es: 'Calienta como si ya fuera el combate.',
    text_ca: 'Escalfa com si ja fos el combat.',
    text_en: 'Warm up as if it counted. It does.',
  },
  {
    text_es: 'Cada error te dice qué practicar.',
    text_ca: 'Cada error et diu què has de practicar.',
    text_en: 'Every mistake tells you what to practise.',
  },
  {
    text_es: 'Una repetición más, con atención.',
    text_ca: 'Una repetició més, amb atenció.',
    text_en: 'One more repetition, with care.',
  },
  {
    text_es: 'Busca a quien te lo ponga difícil.',
    text_ca: 'Busca qui t’ho posi difícil.',
    text_en: 'Pick a partner who makes you work.',
  },
  {
    text_es: 'Agua, sueño y constancia.',
    text_ca: 'Aigua, son i constància.',
    text_en: 'Water, sleep and steady work.',
  },
  {
    text_es: 'Recuerda tu primer día. Mira dónde estás.',
    text_ca: 'Recorda el primer dia. Mira on ets ara.',
    text_en: 'Remember your first day. Look at you now.',
  },
  {
    text_es: 'La calma también se entrena.',
    text_ca: 'La calma també s’entrena.',
    text_en: 'Calm is something you can train.',
  },
  {
    text_es: 'Quien enseña un gesto lo aprende de nuevo.',
    text_ca: 'Qui ensenya un gest el torna a aprendre.',
    text_en: 'Teach a move and you learn it again.',
  },
  {
    text_es: 'Escucha a tu cuerpo antes de que grite.',
    text_ca: 'Escolta el cos abans que cridi.',
    text_en: 'Listen to your body before it shouts.',
  },
  {
    text_es: 'Encuentra tu distancia.',
    text_ca: 'Troba la teva distància.',
    text_en: 'Find your distance.',
  },
  {
    text_es: 'Prueba hoy eso que nunca te sale.',
    text_ca: 'Prova avui allò que no et surt mai.',
    text_en: 'Try the move that never works for you.',
  },
  {
    text_es: 'Se entra saludando y se sale dando las gracias.',
    text_ca: 'S’hi entra saludant i se’n surt donant les gràcies.',
    text_en: 'Bow on the way in, give thanks on the way out.',
  },
  {
    text_es: 'El último asalto es el que más enseña.',
    text_ca: 'L’últim assalt és el que més ensenya.',
    text_en: 'The last round teaches the most.',
  },
  {
    text_es: 'Prepara la bolsa: ya es medio entrenamiento.',
    text_ca: 'Prepara la bossa: ja és mig entrenament.',
    text_en: 'Pack your bag and you’re halfway there.',
  },
];
