import { defineTexts } from '../define-texts';

export const { useTexts: useComplaintTexts } = defineTexts('complaints', {
  en: {
    message: 'The client wrote',
    deleted: 'This message was deleted.',
    added: 'Already added',
    another: 'Add another task',
    task: 'Task for the cleaner',
    site: 'Site',
    text: 'What to do',
    instructions: 'Details',
    promise:
      'It joins the checklist of the next shift there and needs a photo. The client is told now, and gets the time and the photo when it is done.',
    scheduled: 'Added to the shift of {{when}}',
    noShift: 'No shift is planned there yet. It waits for the next one.',
    status_scheduled: 'Scheduled',
    status_carried_over: 'Carried over',
    status_done: 'Done',
    status_cancelled: 'Cancelled',
    cancel: 'Cancel the task',
    cancelHint: 'It leaves the checklist, and the client is told.',
  },
  es: {
    message: 'El cliente escribió',
    deleted: 'Este mensaje se eliminó.',
    added: 'Ya agregado',
    another: 'Agregar otra tarea',
    task: 'Tarea para el personal',
    site: 'Sitio',
    text: 'Qué hacer',
    instructions: 'Detalles',
    promise:
      'Se suma a la lista del próximo turno en ese sitio y pide una foto. Se avisa al cliente ahora, y recibirá la hora y la foto cuando esté hecho.',
    scheduled: 'Agregado al turno del {{when}}',
    noShift: 'Aún no hay un turno planeado en ese sitio. Esperará al próximo.',
    status_scheduled: 'Programado',
    status_carried_over: 'Pasó al siguiente turno',
    status_done: 'Hecho',
    status_cancelled: 'Cancelado',
    cancel: 'Cancelar la tarea',
    cancelHint: 'Sale de la lista de tareas y se avisa al cliente.',
  },
});
