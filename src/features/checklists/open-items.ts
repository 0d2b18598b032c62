import { wordingOf } from '../../../core/rules/checklists/wording';
import { currentLanguage } from '../../i18n';
import { checklistText } from '../../i18n/texts/checklists.texts';
import {
  keptChecklist,
  tickWrites,
  undoWrites,
} from '../../services/api/endpoints/checklists.api';
import { session } from '../../services/session';
import { confirm } from '../../shared/components/dialog';
import { joinDetails } from '../../shared/components/ui';
import { showItems } from './shown-items';

const MOST_LISTED = 8;

export async function confirmOpenItems(shiftId: string): Promise<boolean> {
  const list = keptChecklist(shiftId);
  const { me } = session.getState();
  const open =
    list && me
      ? showItems(
          list,
          tickWrites.getItems(),
          undoWrites.getItems(),
          me,
        ).filter(({ tick }) => !tick)
      : [];
  if (open.length === 0) {
    return true;
  }
  const lines = open
    .slice(0, MOST_LISTED)
    .map(item =>
      joinDetails(
        list?.areas.find(({ id }) => id === item.areaId)?.name,
        wordingOf(item, currentLanguage()),
      ),
    );
  const rest = open.length - lines.length;
  return confirm({
    title: checklistText('stillOpen', { count: open.length }),
    message: [
      ...lines,
      ...(rest ? [checklistText('andMore', { count: rest })] : []),
    ].join('\n'),
    icon: 'clipboard-alert-outline',
    confirmLabel: checklistText('clockOutAnyway'),
    cancelLabel: checklistText('keepWorking'),
  });
}
