import { defineTexts } from '../define-texts';

export const { translate: timesheetTitle } = defineTexts('timesheetTitles', {
  en: {
    timesheets: 'Timesheets',
    timesheetsHint: 'Hours by day and site, overtime and travel',
    timesheet: 'Timesheet',
    periods: 'Pay periods',
    periodsHint: 'Lock a period and export it for payroll',
  },
  es: {
    timesheets: 'Hojas de horas',
    timesheetsHint: 'Horas por día y sitio, horas extra y traslados',
    timesheet: 'Hoja de horas',
    periods: 'Periodos de pago',
    periodsHint: 'Cierra un periodo y expórtalo para la nómina',
  },
});
