import { defineTexts } from '../define-texts';

export const { useTexts: useDeviceTexts, translate: deviceText } = defineTexts(
  'device',
  {
    en: {
      location_title: 'Location is not allowed',
      location_why:
        'A punch counts only at the work site, so the app needs your location. It is saved only when you clock in or out.',
      preciseLocation_title: 'Turn on precise location',
      preciseLocation_why:
        'Your device gives only a rough area, which cannot show that you are at the site.',
      camera_title: 'The camera is not allowed',
      camera_why:
        'The app needs the camera to scan area labels and take photos of the work.',
      notifications_title: 'Notifications are off',
      notifications_why:
        'Without them, alerts show only while the app is on screen.',
      openSettings: 'Open Settings',
      browserSettings: 'Allow it in your browser’s settings',
      stepOpen:
        '1. Tap the icon beside the address at the top of the browser, and open this site’s settings.',
      location_step: '2. Set Location to Allow.',
      preciseLocation_step:
        '2. Set Location to Allow. In your phone’s Settings, turn on Precise Location for the browser too.',
      camera_step: '2. Set Camera to Allow.',
      notifications_step: '2. Set Notifications to Allow.',
      stepReturn: '3. Come back here and try again.',
      stepInstalled:
        'If you opened the app from your home screen, look for it or for the browser in your phone’s Settings.',

      channel_message: 'Messages',
      channel_shift: 'Shifts',

      scanner: 'Camera view for scanning a label',
      aim: 'Point the camera at the label',
      starting: 'Starting the camera…',
      torchOn: 'Turn the flashlight on',
      torchOff: 'Turn the flashlight off',
      missing_title: 'No camera found',
      missing_hint: 'Use a phone or tablet with a camera to scan labels.',
      failed_title: 'The camera did not start',
      failed_hint: 'Close any other app that is using it, then try again.',

      mapOfSite: 'Map of the site and its {{radius}} clock-in zone',
      mapOfSites: 'Map of {{count}} sites',
      distanceFromSite: '{{label}}: {{distance}} from the site',
      position: 'Position',
      north: 'N',

      photoOf: 'Photo {{number}} of {{total}}',
      openPhoto: 'Open photo {{number}} of {{total}}',
      removePhoto: 'Remove photo {{number}}',
      previousPhoto: 'Previous photo',
      nextPhoto: 'Next photo',
      photoFailed: 'This photo could not be loaded',
      takePhoto: 'Take photo',
      choosePhoto: 'Choose photo',
      photoCount: '{{number}} of {{total}}',
      photo_denied:
        'The camera is not allowed. Allow it in Settings, or choose a photo instead.',
      photo_noCamera: 'No camera found. Choose a photo instead.',
      photo_unreadable:
        'A file could not be read as a photo. Use a JPEG or PNG.',
    },
    es: {
      location_title: 'La ubicación no está permitida',
      location_why:
        'Una marcación solo cuenta en el lugar de trabajo, así que la app necesita tu ubicación. Solo se guarda cuando marcas entrada o salida.',
      preciseLocation_title: 'Activa la ubicación precisa',
      preciseLocation_why:
        'Tu dispositivo solo da una zona aproximada, y eso no demuestra que estás en el sitio.',
      camera_title: 'La cámara no está permitida',
      camera_why:
        'La app necesita la cámara para escanear las etiquetas de las áreas y tomar fotos del trabajo.',
      notifications_title: 'Las notificaciones están desactivadas',
      notifications_why:
        'Sin ellas, los avisos solo aparecen mientras la app está en pantalla.',
      openSettings: 'Abrir Ajustes',
      browserSettings: 'Permítelo en los ajustes del navegador',
      stepOpen:
        '1. Toca el ícono junto a la dirección, arriba en el navegador, y abre los ajustes de este sitio.',
      location_step: '2. En Ubicación, elige Permitir.',
      preciseLocation_step:
        '2. En Ubicación, elige Permitir. En los Ajustes del teléfono, activa también la ubicación precisa para el navegador.',
      camera_step: '2. En Cámara, elige Permitir.',
      notifications_step: '2. En Notificaciones, elige Permitir.',
      stepReturn: '3. Vuelve aquí e inténtalo de nuevo.',
      stepInstalled:
        'Si abriste la app desde la pantalla de inicio, búscala (o busca el navegador) en los Ajustes del teléfono.',

      channel_message: 'Mensajes',
      channel_shift: 'Turnos',

      scanner: 'Vista de la cámara para escanear una etiqueta',
      aim: 'Apunta la cámara a la etiqueta',
      starting: 'Iniciando la cámara…',
      torchOn: 'Encender la linterna',
      torchOff: 'Apagar la linterna',
      missing_title: 'No se encontró una cámara',
      missing_hint:
        'Usa un teléfono o una tableta con cámara para escanear etiquetas.',
      failed_title: 'La cámara no se inició',
      failed_hint:
        'Cierra cualquier otra app que la esté usando e inténtalo de nuevo.',

      mapOfSite: 'Mapa del sitio y su zona de marcación de {{radius}}',
      mapOfSites: 'Mapa de {{count}} sitios',
      distanceFromSite: '{{label}}: a {{distance}} del sitio',
      position: 'Posición',
      north: 'N',

      photoOf: 'Foto {{number}} de {{total}}',
      openPhoto: 'Abrir la foto {{number}} de {{total}}',
      removePhoto: 'Quitar la foto {{number}}',
      previousPhoto: 'Foto anterior',
      nextPhoto: 'Foto siguiente',
      photoFailed: 'No se pudo cargar esta foto',
      takePhoto: 'Tomar foto',
      choosePhoto: 'Elegir foto',
      photoCount: '{{number}} de {{total}}',
      photo_denied:
        'La cámara no está permitida. Permítela en Ajustes o elige una foto.',
      photo_noCamera: 'No se encontró una cámara. Elige una foto.',
      photo_unreadable:
        'No se pudo leer un archivo como foto. Usa un JPEG o PNG.',
    },
  },
);
