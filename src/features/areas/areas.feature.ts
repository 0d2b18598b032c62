import { checklistTitle } from '../../i18n/texts/checklist-titles.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    Area: { areaId: string };
  }
}

export const areasFeature: FeatureDescription = {
  screens: [
    {
      name: 'Area',
      path: 'areas/:areaId',
      access: 'manager',
      title: () => checklistTitle('area'),
      load: async () => (await import('./screens/AreaScreen')).AreaScreen,
    },
  ],
};
