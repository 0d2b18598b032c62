import { defineTexts } from '../define-texts';

export const { useTexts: useLogTitles, translate: logTitle } = defineTexts(
  'service-log-titles',
  {
    en: {
      logs: 'Service logs',
      logsHint: 'What was done at each site, with times and photos',
      record: 'Service record',
      logService: 'Log service',
      types: 'Service types',
      complaint: 'Add to the next shift',
      queued: 'Service log',
    },
    es: {
      logs: 'Registros de servicio',
      logsHint: 'Lo que se hizo en cada sitio, con horas y fotos',
      record: 'Registro de servicio',
      logService: 'Registrar servicio',
      types: 'Tipos de servicio',
      complaint: 'Agregar al próximo turno',
      queued: 'Registro de servicio',
    },
  },
);
