const takingS = [
  'bag bale bottle bucket bundle can carton case container drum gallon jug kit liter',
  'pack pad pail pair pallet piece quart refill roll set sheet sleeve tub tube unit',
  'bolsa bote botella caja cubeta frasco garrafa hoja juego lata litro paquete pieza rollo tubo',
].flatMap(words => words.split(' '));

const knownUnits: (readonly [one: string, several: string])[] = [
  ...takingS.map(word => [word, `${word}s`] as const),
  ['box', 'boxes'],
  ['bidón', 'bidones'],
  ['galón', 'galones'],
  ['par', 'pares'],
  ['unidad', 'unidades'],
];

/** A unit as it reads after a quantity. Units are typed freely, so only known words change: `gal` and `each` must not. */
export function unitFor(qty: number, unit: string): string {
  return unit.replace(/^\S+/, word => {
    const forms = knownUnits.find(each => each.includes(word.toLowerCase()));
    return forms?.[qty === 1 ? 0 : 1] ?? word;
  });
}

/** For a field whose quantity is still to be typed. */
export function pluralOf(unit: string): string {
  return unitFor(2, unit);
}
