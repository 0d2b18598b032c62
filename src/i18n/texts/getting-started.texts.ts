import { defineTexts } from '../define-texts';

export const { useTexts: useGettingStartedTexts } = defineTexts(
  'getting-started',
  {
    en: {
      title: 'Get started',
      progress: '{{done}} of 3 steps done',
      site: 'Add a site',
      siteHint: 'A building that you clean, and its customer',
      employees: 'Invite your employees',
      employeesHint: 'They sign in with a code, no password',
      employeesByAdmin: 'An admin invites them',
      shift: 'Schedule a shift',
      shiftHint: 'Then they can clock in on site',
    },
    es: {
      title: 'Primeros pasos',
      progress: '{{done}} de 3 pasos listos',
      site: 'Agrega un sitio',
      siteHint: 'Un edificio que limpias y su cliente',
      employees: 'Invita a tus empleados',
      employeesHint: 'Entran con un código, sin contraseña',
      employeesByAdmin: 'Los invita un administrador',
      shift: 'Programa un turno',
      shiftHint: 'Así podrán marcar entrada en el sitio',
    },
  },
);
