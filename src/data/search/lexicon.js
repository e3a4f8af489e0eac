const setOf = (words) => new Set(words.split(/\s+/));

/** Words for a kind of place, folded and singular. People add them to names that lack them. */
export const GENERIC_WORDS = setOf(
  `abbey ancient archaeological area basilica bay beach bridge camp canyon castle cathedral cave
   center centre chapel church citadel city coast complex desert district fall forest fort fortress
   garden glacier historic historical house island isle lake medieval medina mine monastery
   monument mosque mount mountain museum national natural nature old palace park pyramid reserve
   river rock ruin safari sanctuary shrine square statue temple tomb tour tower town
   valley village vineyard volcano wall waterfall

   abbaye ancien ancienne antique archeologique baie basilique cascade cathedrale chapelle chateau
   chute cite citadelle eglise foret forteresse grotte historique ile jardin lac maison monastere
   mont montagne mosquee musee naturel palais parc plage pont pyramide rempart
   ruine sanctuaire tombeau vallee vestige vieille vieux vignoble ville volcan

   abadia antigua antiguo arqueologica arqueologico bahia bosque campo casa casco castillo catarata
   catedral centro ciudad ciudadela conjunto cueva fortaleza historica historico iglesia
   isla lago mezquita mina monasterio montana monte monumento muralla museo nacional palacio parque
   piramide playa pueblo puente reserva ruina santuario templo torre tumba valle
   vieja viejo yacimiento zona`,
);

/** Words that fit every site, and so count no more than "the". */
export const FILLER_WORDS = setOf(
  `heritage site sites unesco visit world
   mondial patrimoine visite visiter
   humanidad mundial patrimonio sitio sitios visita visitar`,
);

const SAME_WORDS = [
  'saint sainte',
  'mount mont monte',
  'center centre',
  'theater theatre',
  'amphitheater amphitheatre',
  'harbor harbour',
  'archeological archaeological',
  'historic historical',
  'city town',
  'island isle',
  'fort fortress',
  'falls waterfall waterfalls',
].map((group) => group.split(' '));

const GROUP_OF_WORD = new Map(SAME_WORDS.flatMap((group) => group.map((word) => [word, group])));

export const synonymsOf = (word) => GROUP_OF_WORD.get(word) ?? [];

const SHORTEST_SINGULAR = 3;
// [singular, plural]
const ENDINGS = [
  ['', 's'],
  ['', 'es'],
  ['u', 'ux'],
  ['y', 'ies'],
  ['al', 'aux'],
];

/** What a word would be in the other number, in any of the languages. Most guesses are no words. */
export function otherNumbersOf(word) {
  const guesses = [];
  if (word.length < SHORTEST_SINGULAR) return guesses;
  for (let at = 0; at < ENDINGS.length; at += 1) {
    const singular = ENDINGS[at][0];
    const plural = ENDINGS[at][1];
    if (word.endsWith(plural)) {
      const guess = word.slice(0, -plural.length) + singular;
      if (guess.length >= SHORTEST_SINGULAR) guesses.push(guess);
    } else if (word.endsWith(singular)) {
      guesses.push(word.slice(0, word.length - singular.length) + plural);
    }
  }
  return guesses;
}
