import { badValue, type RefusalWordings } from './wording';

export const checklistsRefusals = {
  template_empty: badValue(
    'A checklist needs at least one item.',
    'Una lista necesita al menos una tarea.',
  ),
  qr_item_needs_area: badValue(
    'An item that needs a QR scan must have an area.',
    'Una tarea que pide escanear un QR debe tener un área.',
  ),
  item_id_repeated: badValue(
    'Two items have the same id.',
    'Dos tareas tienen el mismo id.',
  ),
  template_of_other_site: badValue(
    'That checklist belongs to another site.',
    'Esa lista pertenece a otro sitio.',
  ),
  template_removed: {
    status: 422,
    en: 'That checklist was removed.',
    es: 'Esa lista se eliminó.',
  },
  wrong_area_code: {
    status: 422,
    en: 'Wrong area code',
    es: 'Código de área incorrecto',
  },
  scan_required: {
    status: 422,
    en: "Scan the area's label to finish this item.",
    es: 'Escanea la etiqueta del área para terminar esta tarea.',
  },
  scan_too_old: {
    status: 422,
    en: 'A scan is good for 30 minutes. Scan the label again.',
    es: 'Un escaneo vale por 30 minutos. Escanea la etiqueta de nuevo.',
  },
  item_photo_required: {
    status: 422,
    en: 'This item needs a photo.',
    es: 'Esta tarea necesita una foto.',
  },
  label_photo_required: {
    status: 422,
    en: 'Add a photo of the damaged label, or of where it should be.',
    es: 'Agrega una foto de la etiqueta dañada o del lugar donde debería estar.',
  },
  item_has_no_label: {
    status: 422,
    en: 'This item needs no scan, so it has no label to report.',
    es: 'Esta tarea no pide escaneo, así que no hay etiqueta que reportar.',
  },
  skip_reason_required: {
    status: 422,
    en: 'Say why this could not be done.',
    es: 'Explica por qué no se pudo hacer.',
  },
  not_on_visit: {
    status: 404,
    en: 'You are not part of that visit.',
    es: 'No formas parte de esa visita.',
  },
  not_on_checklist: {
    status: 404,
    en: "That item is not on this visit's checklist.",
    es: 'Esa tarea no está en la lista de esta visita.',
  },
  tick_off_the_clock: {
    status: 422,
    en: 'The checklist can be changed only while you are clocked in for that shift.',
    es: 'La lista solo se puede cambiar mientras tienes la entrada marcada en ese turno.',
  },
} satisfies RefusalWordings;
