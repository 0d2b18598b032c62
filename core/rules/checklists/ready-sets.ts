export const readySetNames = [
  'office',
  'restroom',
  'kitchen',
  'lobby',
] as const;
export type ReadySetName = (typeof readySetNames)[number];

export interface ReadyItem {
  text: string;
  textEs: string;
  weekdays?: number[];
}

const FRIDAYS = [5];

/** Items to start a template from. The Spanish is model-written. */
export const readySets: Record<ReadySetName, ReadyItem[]> = {
  office: [
    {
      text: 'Empty trash and recycling',
      textEs: 'Vaciar la basura y el reciclaje',
    },
    { text: 'Vacuum the carpets', textEs: 'Aspirar las alfombras' },
    {
      text: 'Wipe clear desks and tables',
      textEs: 'Limpiar escritorios y mesas despejados',
    },
    {
      text: 'Disinfect handles and switches',
      textEs: 'Desinfectar manijas e interruptores',
    },
    {
      text: 'Dust sills, shelves and vents',
      textEs: 'Sacudir alféizares, estantes y rejillas',
      weekdays: FRIDAYS,
    },
  ],
  restroom: [
    {
      text: 'Disinfect toilets and urinals',
      textEs: 'Desinfectar inodoros y urinarios',
    },
    {
      text: 'Clean sinks, counters and mirrors',
      textEs: 'Limpiar lavabos, mostradores y espejos',
    },
    { text: 'Refill soap and paper', textEs: 'Reponer jabón y papel' },
    { text: 'Empty the bins', textEs: 'Vaciar los botes de basura' },
    {
      text: 'Mop the floor with disinfectant',
      textEs: 'Trapear el piso con desinfectante',
    },
  ],
  kitchen: [
    { text: 'Wipe counters and tables', textEs: 'Limpiar mostradores y mesas' },
    { text: 'Scrub the sink', textEs: 'Tallar el fregadero' },
    {
      text: 'Clean the microwave inside and out',
      textEs: 'Limpiar el microondas por dentro y por fuera',
    },
    {
      text: 'Empty trash and replace liners',
      textEs: 'Vaciar la basura y cambiar las bolsas',
    },
    { text: 'Sweep and mop the floor', textEs: 'Barrer y trapear el piso' },
    {
      text: 'Wipe out the fridge',
      textEs: 'Limpiar el refrigerador por dentro',
      weekdays: FRIDAYS,
    },
  ],
  lobby: [
    {
      text: 'Clean the entrance glass',
      textEs: 'Limpiar los vidrios de la entrada',
    },
    { text: 'Vacuum the mats', textEs: 'Aspirar los tapetes' },
    { text: 'Mop the floor', textEs: 'Trapear el piso' },
    {
      text: 'Wipe the front desk and seats',
      textEs: 'Limpiar la recepción y los asientos',
    },
    {
      text: 'Polish elevator doors and buttons',
      textEs: 'Pulir las puertas y los botones del elevador',
    },
  ],
};
