import type { InEachLanguage } from '../../../core/contract/language';

const en = {
  record: 'Service record',
  held: 'Not yet released to the client',
  service: 'Service',
  area: 'Area',
  began: 'Began',
  ended: 'Ended',
  performed: 'Performed',
  crew: 'By',
  tasks: 'Tasks done',
  note: 'Note',
  areas: 'Areas',
  noArea: 'General',
  unfinished: 'Not done',
  notes: 'Notes',
  photos: 'Photos',
  stamped: 'Stamped by the server',
  reference: 'Reference',
  of: 'of',
};

export type PdfWords = typeof en;

export const pdfWords: InEachLanguage<PdfWords> = {
  en,
  es: {
    record: 'Registro de servicio',
    held: 'Aún no se publica al cliente',
    service: 'Servicio',
    area: 'Área',
    began: 'Inicio',
    ended: 'Fin',
    performed: 'Realizado',
    crew: 'Por',
    tasks: 'Tareas hechas',
    note: 'Nota',
    areas: 'Áreas',
    noArea: 'General',
    unfinished: 'Sin hacer',
    notes: 'Notas',
    photos: 'Fotos',
    stamped: 'Sellado por el servidor',
    reference: 'Referencia',
    of: 'de',
  },
};
