import { defineTexts } from '../define-texts';

export const { useTexts: useAuthTexts, translate: authText } = defineTexts(
  'auth',
  {
    en: {
      title: 'Sign in',
      emailIntro: 'We’ll email you a code. No password needed.',
      email: 'Email',
      emailHint: 'Or paste the sign-in link from your email.',
      sendCode: 'Email me a code',
      haveCode: 'I already have a code',
      codeTitle: 'Enter your code',
      codeSentIntro:
        'If {{email}} has an account, a six-digit code is on its way. It works for 10 minutes.',
      codeHeldIntro: 'Type the six-digit code for {{email}}.',
      code: 'Code',
      codeHint:
        'No email? Look in your spam folder, or ask your manager for a code.',
      signIn: 'Sign in',
      sendAgain: 'Send a new code',
      sentAgain: 'A new code is on its way',
      otherEmail: 'Use another email',
      ended: 'You were signed out. Sign in again to go on.',
      waiting:
        'They will be sent when the person who made them signs in again.',
      language: 'Language',
      serverTitle: 'Connect to your company',
      serverIntro:
        'Type your company’s address for this app, or paste the link from your invitation.',
      server: 'Server address',
      serverGo: 'Continue',
      serverChange: 'Server: {{server}}. Change',
      not_an_address:
        'That is not a web address. It looks like app.yourcompany.com.',
      https_required:
        'The address must start with https://, so that your data travels encrypted.',
      newServerTitle: 'Use a new server?',
      newServerMessage:
        'This link leads to {{server}}. Go on only if that is your company’s address.',
      newServerConfirm: 'Use this server',
      linkIntro: 'This link works once. Choose where to use it.',
      linkIntroOnPhone: 'This link works once.',
      signInHere: 'Sign in here',
      openApp: 'Open the app',
      copyLink: 'Copy link',
      copied: 'Link copied. Paste it on the app’s sign-in screen.',
      signedInAs: 'You are signed in as {{name}}.',
      stay: 'Go on as {{name}}',
      useEmail: 'Sign in with email instead',
      signOut: 'Sign out',
      signOutTitle: 'Sign out?',
      signOutMessage:
        'Drafts on this device are erased, and you will need a new code to sign in again.',
      signOutWaiting_one:
        '{{count}} item has not been sent. It stays on this device, and is sent only when you sign in here again.',
      signOutWaiting_other:
        '{{count}} items have not been sent. They stay on this device, and are sent only when you sign in here again.',
    },
    es: {
      title: 'Iniciar sesión',
      emailIntro:
        'Te enviaremos un código por correo. No necesitas contraseña.',
      email: 'Correo',
      emailHint: 'O pega el enlace de acceso de tu correo.',
      sendCode: 'Enviarme un código',
      haveCode: 'Ya tengo un código',
      codeTitle: 'Escribe tu código',
      codeSentIntro:
        'Si {{email}} tiene una cuenta, va en camino un código de seis dígitos. Sirve por 10 minutos.',
      codeHeldIntro: 'Escribe el código de seis dígitos de {{email}}.',
      code: 'Código',
      codeHint:
        '¿No llegó? Revisa el correo no deseado o pídele un código a tu gerente.',
      signIn: 'Entrar',
      sendAgain: 'Enviar otro código',
      sentAgain: 'Va en camino un código nuevo',
      otherEmail: 'Usar otro correo',
      ended: 'Tu sesión se cerró. Entra de nuevo para continuar.',
      waiting: 'Se enviarán cuando quien los hizo vuelva a entrar.',
      language: 'Idioma',
      serverTitle: 'Conéctate con tu empresa',
      serverIntro:
        'Escribe la dirección de tu empresa para esta app o pega el enlace de tu invitación.',
      server: 'Dirección del servidor',
      serverGo: 'Continuar',
      serverChange: 'Servidor: {{server}}. Cambiar',
      not_an_address:
        'Eso no es una dirección web. Debe ser como app.tuempresa.com.',
      https_required:
        'La dirección debe empezar con https://, para que tus datos viajen cifrados.',
      newServerTitle: '¿Usar un servidor nuevo?',
      newServerMessage:
        'Este enlace lleva a {{server}}. Continúa solo si es la dirección de tu empresa.',
      newServerConfirm: 'Usar este servidor',
      linkIntro: 'Este enlace sirve una sola vez. Elige dónde usarlo.',
      linkIntroOnPhone: 'Este enlace sirve una sola vez.',
      signInHere: 'Entrar aquí',
      openApp: 'Abrir la app',
      copyLink: 'Copiar enlace',
      copied:
        'Enlace copiado. Pégalo en la pantalla de inicio de sesión de la app.',
      signedInAs: 'Tienes la sesión abierta como {{name}}.',
      stay: 'Seguir como {{name}}',
      useEmail: 'Entrar con mi correo',
      signOut: 'Cerrar sesión',
      signOutTitle: '¿Cerrar sesión?',
      signOutMessage:
        'Se borran los borradores de este dispositivo, y necesitarás un código nuevo para volver a entrar.',
      signOutWaiting_one:
        '{{count}} elemento no se ha enviado. Se queda en este dispositivo y solo se envía cuando vuelvas a entrar aquí.',
      signOutWaiting_other:
        '{{count}} elementos no se han enviado. Se quedan en este dispositivo y solo se envían cuando vuelvas a entrar aquí.',
    },
  },
);
