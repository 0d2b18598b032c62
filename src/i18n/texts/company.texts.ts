import { defineTexts } from '../define-texts';

export const { useTexts: useCompanyTexts } = defineTexts('company', {
  en: {
    setupTitle: 'Set up your company',
    setupIntro:
      'You will be its admin. Next come your sites, employees and shifts.',
    create: 'Create company',
    name: 'Company name',
    timezone: 'Time zone',
    timezoneHint: 'Shifts and hours are shown in this zone on every device.',
    adminName: 'Your name',
    adminEmail: 'Your email',
    adminEmailHint: 'You sign in with a code sent here.',
    alreadySetUp: 'Already set up? Sign in',
    gateTitle: 'Subscription required',
    subscription: 'Subscription',
    status_active: 'Active',
    status_past_due: 'Past due',
    status_canceled: 'Canceled',
    status_none: 'No subscription',
    gateAdmin:
      'Nobody in your company can use the app until the subscription is active. Your records are kept.',
    gateOthers:
      'The app is paused for this company. Ask its admin to renew the subscription.',
    gateWaiting:
      'They will be sent, with their own times, once the subscription is active.',
    retry: 'Retry',
    stillInactive: 'The subscription is still not active.',
    manageOnWeb: 'Manage on web',
    manageNote:
      'Manage on web: subscriptions are not sold in the app. Contact whoever provides it to your company.',
    company: 'Company',
    hours: 'Hours',
    hoursHint:
      'A change recomputes all time that is not in a locked pay period.',
    weekStartsOn: 'The week starts on',
    dayStartsAt: 'The workday starts at',
    dayStartsAtHint:
      'A night crew may choose noon, so that one night is one day.',
    overtimeRule: 'Overtime',
    overtime_none: 'None',
    overtime_weekly40: 'Over 40 h a week',
    overtime_california: 'California',
    overtimeHint: 'Choose the rule that applies where your cleaners work.',
    overtimeHint_none: 'All hours are regular.',
    overtimeHint_weekly40:
      'Hours past 40 in a week, at all sites together, are overtime.',
    overtimeHint_california:
      'Overtime past 8 h a day, past 40 h a week and on a seventh day. Double time past 12 h a day, and past 8 h on that seventh day.',
    graceMinutes: 'Grace period',
    graceHint: 'Arriving this late or leaving this early raises no flag.',
    minutes: 'min',
    messages: 'Messages',
    staffClientThreads: 'Cleaners and clients may write to each other',
    staffClientThreadsHint:
      'Without a manager in the conversation. Managers can still read it.',
  },
  es: {
    setupTitle: 'Configura tu empresa',
    setupIntro:
      'Serás su administrador. Después siguen tus sitios, empleados y turnos.',
    create: 'Crear empresa',
    name: 'Nombre de la empresa',
    timezone: 'Zona horaria',
    timezoneHint:
      'Los turnos y las horas se muestran en esta zona en todos los dispositivos.',
    adminName: 'Tu nombre',
    adminEmail: 'Tu correo',
    adminEmailHint: 'Entrarás con un código que llega a este correo.',
    alreadySetUp: '¿Ya está configurada? Inicia sesión',
    gateTitle: 'Se requiere una suscripción',
    subscription: 'Suscripción',
    status_active: 'Activa',
    status_past_due: 'Pago vencido',
    status_canceled: 'Cancelada',
    status_none: 'Sin suscripción',
    gateAdmin:
      'Nadie en tu empresa puede usar la app hasta que la suscripción esté activa. Tus registros se conservan.',
    gateOthers:
      'La app está en pausa para esta empresa. Pide a su administrador que renueve la suscripción.',
    gateWaiting:
      'Se enviarán, con sus propias horas, cuando la suscripción esté activa.',
    retry: 'Reintentar',
    stillInactive: 'La suscripción todavía no está activa.',
    manageOnWeb: 'Administrar en la web',
    manageNote:
      'Se administra en la web: la app no vende suscripciones. Comunícate con quien le da el servicio a tu empresa.',
    company: 'Empresa',
    hours: 'Horas',
    hoursHint:
      'Un cambio recalcula todo el tiempo que no esté en un periodo de pago cerrado.',
    weekStartsOn: 'La semana empieza el',
    dayStartsAt: 'La jornada empieza a las',
    dayStartsAtHint:
      'Un equipo nocturno puede elegir el mediodía, para que una noche sea un solo día.',
    overtimeRule: 'Horas extra',
    overtime_none: 'Ninguna',
    overtime_weekly40: 'Más de 40 h por semana',
    overtime_california: 'California',
    overtimeHint: 'Elige la regla que se aplica donde trabaja tu personal.',
    overtimeHint_none: 'Todas las horas son regulares.',
    overtimeHint_weekly40:
      'Las horas que pasen de 40 en una semana, sumando todos los sitios, son extra.',
    overtimeHint_california:
      'Horas extra después de 8 h al día, de 40 h por semana y en un séptimo día. Tiempo doble después de 12 h al día y de 8 h en ese séptimo día.',
    graceMinutes: 'Tolerancia',
    graceHint: 'Llegar así de tarde o salir así de temprano no genera avisos.',
    minutes: 'min',
    messages: 'Mensajes',
    staffClientThreads: 'El personal y los clientes pueden escribirse',
    staffClientThreadsHint:
      'Sin un gerente en la conversación. Los gerentes igual pueden leerla.',
  },
});
