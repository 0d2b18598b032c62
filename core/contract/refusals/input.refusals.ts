import { badValue, type RefusalWordings } from './wording';

export const inputRefusals = {
  required: badValue('This is required.', 'Este dato es obligatorio.'),
  wrong_type: badValue(
    'This is the wrong kind of value.',
    'Este valor no es del tipo correcto.',
  ),
  unknown_field: badValue(
    'Unknown field: {{properties}}.',
    'Campo desconocido: {{properties}}.',
  ),
  forbidden_character: badValue(
    'This holds a character that cannot be stored (NUL).',
    'Contiene un carácter que no se puede guardar (NUL).',
  ),
  not_an_option: badValue(
    'Choose one of: {{values}}.',
    'Elige una opción: {{values}}.',
  ),
  too_long: badValue(
    'Use at most {{max}} characters.',
    'Usa {{max}} caracteres como máximo.',
  ),
  too_short: badValue(
    'Use at least {{min}} characters.',
    'Usa al menos {{min}} caracteres.',
  ),
  too_many: badValue('Add at most {{max}}.', 'Agrega {{max}} como máximo.'),
  too_few: badValue('Add at least {{min}}.', 'Agrega al menos {{min}}.'),
  too_large: badValue(
    'This must be {{max}} or less.',
    'Debe ser {{max}} o menos.',
  ),
  too_small: badValue(
    'This must be {{min}} or more.',
    'Debe ser {{min}} o más.',
  ),
  not_above: badValue(
    'This must be greater than {{more}}.',
    'Debe ser mayor que {{more}}.',
  ),
  not_a_number: badValue('Enter a number.', 'Escribe un número.'),
  ambiguous_number: badValue(
    '“{{typed}}” could mean {{small}} or {{large}}. Type the one you mean.',
    '“{{typed}}” puede ser {{small}} o {{large}}. Escribe el que corresponda.',
  ),
  not_whole: badValue('Enter a whole number.', 'Escribe un número entero.'),
  not_a_decimal: badValue(
    'Enter an amount of 0 or more, with at most {{places}} decimals.',
    'Escribe una cantidad de 0 o más, con {{places}} decimales como máximo.',
  ),
  not_a_uuid: badValue('This must be a UUID.', 'Debe ser un UUID.'),
  not_a_date: badValue(
    'Enter a date such as 2027-01-31.',
    'Escribe una fecha como 2027-01-31.',
  ),
  not_a_time: badValue(
    'Enter a time such as 18:30.',
    'Escribe una hora como 18:30.',
  ),
  not_an_instant: badValue(
    'Enter a date and time with its offset, such as 2027-01-31T18:00:00-06:00.',
    'Escribe la fecha y la hora con su desfase, como 2027-01-31T18:00:00-06:00.',
  ),
  not_an_email: badValue(
    'Enter an email address such as ana@example.com.',
    'Escribe un correo como ana@example.com.',
  ),
  not_a_phone: badValue(
    'Enter a phone number with its area code. Outside the US and Canada, start with + and the country code.',
    'Escribe un teléfono con su código de área. Fuera de EE. UU. y Canadá, empieza con + y el código del país.',
  ),
  not_a_position: badValue(
    'Enter latitude and longitude, such as 41.88, -87.63.',
    'Escribe la latitud y la longitud, como 41.88, -87.63.',
  ),
  not_a_timezone: badValue(
    'Choose a time zone such as America/Chicago.',
    'Elige una zona horaria como America/Chicago.',
  ),
  not_a_photo_url: badValue(
    'Use the url of a photo uploaded to this server.',
    'Usa la url de una foto subida a este servidor.',
  ),
  bad_page_size: badValue(
    'Ask for 1 to {{max}} items.',
    'Pide de 1 a {{max}} elementos.',
  ),
  bad_cursor: badValue(
    'Use the nextCursor of the page before.',
    'Usa el nextCursor de la página anterior.',
  ),
  end_before_start: badValue(
    'The end must be after the start.',
    'El final debe ser posterior al inicio.',
  ),
  range_too_long: badValue(
    'Choose a range of at most {{max}} days.',
    'Elige un periodo de {{max}} días como máximo.',
  ),
} satisfies RefusalWordings;
