import { defineTexts } from '../define-texts';

export const { useTexts: useChecklistTitles, translate: checklistTitle } =
  defineTexts('checklist-titles', {
    en: {
      checklist: 'Checklist',
      area: 'Area',
      visits: 'Visits',
      visitsHint: 'Tonight’s checklists, and each site’s history',
      visit: 'Visit',
      siteHistory: 'Cleaning history',
      newTemplate: 'New checklist',
      editTemplate: 'Edit checklist',
      queuedTick: 'Checklist item',
      queuedUndo: 'Undone item',
      queuedScan: 'Label scan',
    },
    es: {
      checklist: 'Lista de tareas',
      area: 'Área',
      visits: 'Visitas',
      visitsHint: 'Las listas de esta noche y el historial de cada sitio',
      visit: 'Visita',
      siteHistory: 'Historial de limpieza',
      newTemplate: 'Nueva lista',
      editTemplate: 'Editar lista',
      queuedTick: 'Tarea de la lista',
      queuedUndo: 'Tarea desmarcada',
      queuedScan: 'Escaneo de etiqueta',
    },
  });
