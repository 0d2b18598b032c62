import type { InEachLanguage } from '../../../core/contract/language';
import type { Caller } from '../../services/work';
import { alertPeople, type UserRow } from '../people';

export type TimeNews = 'added' | 'corrected' | 'voided' | 'answered';

const titles: Record<TimeNews, InEachLanguage<string>> = {
  added: {
    en: 'Time was added to your hours',
    es: 'Se agregó tiempo a tus horas',
  },
  corrected: {
    en: 'Your hours were corrected',
    es: 'Se corrigieron tus horas',
  },
  voided: {
    en: 'Time was removed from your hours',
    es: 'Se quitó tiempo de tus horas',
  },
  answered: { en: 'Your claim was answered', es: 'Tu reclamo tiene respuesta' },
};

export async function tellAboutTime(
  caller: Caller,
  person: UserRow,
  id: string,
  news: TimeNews,
  reason: string | null,
): Promise<void> {
  const body = reason ? `${caller.name}: ${reason}` : caller.name;
  const { en, es } = titles[news];
  await alertPeople(caller, person.id === caller.userId ? [] : [person], {
    id,
    kind: 'workUpdates',
    path: 'hours',
    wording: { en: { title: en, body }, es: { title: es, body } },
    by: ['socket'],
  });
}
