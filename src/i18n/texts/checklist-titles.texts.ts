import { defineTexts } from '../define-texts';

export const { useTexts: useChecklistTitles, translate: checklistTitle } =
  defineTexts('checklist-titles', {
    en: {
      checklist: 'Checklist',
      area: 'Area',
      newTemplate: 'New checklist',
      editTemplate: 'Edit checklist',
      queuedTick: 'Checklist item',
      queuedUndo: 'Undone item',
      queuedScan: 'Label scan',
    },
    es: {
      checklist: 'Lista de tareas',
      area: 'Área',
      newTemplate: 'Nueva lista',
      editTemplate: 'Editar lista',
      queuedTick: 'Tarea de la lista',
      queuedUndo: 'Tarea desmarcada',
      queuedScan: 'Escaneo de etiqueta',
    },
  });
