import { checklistTitle } from '../../i18n/texts/checklist-titles.texts';
import type { FeatureDescription } from '../../services/navigation';
import { ChecklistsBackground } from './components/ChecklistsBackground';

declare global {
  interface AppScreens {
    Checklist: { shiftId: string };
    NewTemplate: { siteId: string };
    EditTemplate: { templateId: string };
  }
}

export const checklistsFeature: FeatureDescription = {
  screens: [
    {
      name: 'Checklist',
      path: 'shifts/:shiftId/checklist',
      tab: 'Today',
      access: 'employee',
      title: () => checklistTitle('checklist'),
      load: async () =>
        (await import('./screens/ChecklistScreen')).ChecklistScreen,
    },
    {
      name: 'NewTemplate',
      path: 'sites/:siteId/new-checklist',
      access: 'manager',
      title: () => checklistTitle('newTemplate'),
      load: async () =>
        (await import('./screens/TemplateScreens')).NewTemplateScreen,
    },
    {
      name: 'EditTemplate',
      path: 'checklist-templates/:templateId',
      access: 'manager',
      title: () => checklistTitle('editTemplate'),
      load: async () =>
        (await import('./screens/TemplateScreens')).EditTemplateScreen,
    },
  ],
  Background: ChecklistsBackground,
  queuedKinds: {
    tick: {
      icon: 'checkbox-marked-outline',
      label: () => checklistTitle('queuedTick'),
    },
    untick: { icon: 'undo', label: () => checklistTitle('queuedUndo') },
    scan: { icon: 'qrcode-scan', label: () => checklistTitle('queuedScan') },
  },
};
