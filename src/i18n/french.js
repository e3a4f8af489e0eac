// French joins its prepositions to a place name: au Caire, près d’Agra, des Eyzies.

export function frenchAt(place) {
  if (place.startsWith('Le ')) return `Au ${place.slice(3)}`;
  return place.startsWith('Les ') ? `Aux ${place.slice(4)}` : `À ${place}`;
}

export function frenchOf(place) {
  if (place.startsWith('Le ')) return `du ${place.slice(3)}`;
  if (place.startsWith('Les ')) return `des ${place.slice(4)}`;
  return /^[AEIOU]/.test(place.normalize('NFD')) ? `d’${place}` : `de ${place}`;
}
