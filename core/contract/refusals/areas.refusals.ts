import { badValue, type RefusalWordings } from './wording';

export const areasRefusals = {
  area_name_taken: badValue(
    'This site already has an area with that name.',
    'Este sitio ya tiene un área con ese nombre.',
  ),
  area_of_other_site: badValue(
    'That area belongs to another site.',
    'Esa área pertenece a otro sitio.',
  ),
  area_removed: {
    status: 422,
    en: 'That area was removed.',
    es: 'Esa área se eliminó.',
  },
  too_many_areas: {
    status: 422,
    en: 'A site can have at most {{max}} areas.',
    es: 'Un sitio puede tener {{max}} áreas como máximo.',
  },
  no_areas: {
    status: 422,
    en: 'This site has no areas to print labels for.',
    es: 'Este sitio no tiene áreas para imprimir etiquetas.',
  },
} satisfies RefusalWordings;
