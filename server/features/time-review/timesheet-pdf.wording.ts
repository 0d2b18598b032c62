import type { InEachLanguage } from '../../../core/contract/language';

const en = {
  title: 'Timesheet',
  to: 'to',
  payrollId: 'Payroll id',
  columns: [
    'Workday',
    'Site',
    'In',
    'Out',
    'Break',
    'Worked',
    'Regular',
    'Overtime',
    'Double',
  ],
  travel: 'Travel to',
  adjustment: 'Adjustment for',
  total: 'Total',
  unapproved: '* Not yet approved.',
  note: 'Times are hours:minutes:seconds. An entry that crosses the start of a workday is split there.',
  signatures: ['Employee', 'Manager'],
  empty: 'No time was recorded in this range.',
};

export type SheetWording = typeof en;

export const sheetWording: InEachLanguage<SheetWording> = {
  en,
  es: {
    title: 'Hoja de horas',
    to: 'al',
    payrollId: 'Id de nómina',
    columns: [
      'Jornada',
      'Sitio',
      'Entrada',
      'Salida',
      'Descanso',
      'Trabajado',
      'Normal',
      'Extra',
      'Doble',
    ],
    travel: 'Traslado a',
    adjustment: 'Ajuste del',
    total: 'Total',
    unapproved: '* Aún sin aprobar.',
    note: 'El tiempo se da en horas:minutos:segundos. Un registro que cruza el inicio de una jornada se divide allí.',
    signatures: ['Empleado', 'Gerente'],
    empty: 'No hay horas registradas en este periodo.',
  },
};
