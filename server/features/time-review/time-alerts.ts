import type { InEachLanguage, Language } from '../../../core/contract/language';
import { reasonIn } from '../../../core/rules/standard-reasons';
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
  const worded = (language: Language): { title: string; body: string } => ({
    title: titles[news][language],
    body: reason
      ? `${caller.name}: ${reasonIn(language, reason)}`
      : caller.name,
  });
  await alertPeople(caller, person.id === caller.userId ? [] : [person], {
    id,
    kind: 'workUpdates',
    path: 'hours',
    wording: { en: worded('en'), es: worded('es') },
    by: ['socket'],
  });
}
