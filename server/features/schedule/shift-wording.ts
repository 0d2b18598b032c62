import type { InEachLanguage, Language } from '../../../core/contract/language';
import type { Alert } from '../../../core/contract/socket';
import type { ShiftRow } from './schedule.tables';

export type Wording = InEachLanguage<Pick<Alert, 'title' | 'body'>>;
export type ShiftAtSite = ShiftRow & { siteName: string };
export type ChangeKind = 'added' | 'moved' | 'removed';

export interface ShiftChange {
  kind: ChangeKind;
  shift: ShiftAtSite;
}

const changeWords: InEachLanguage<Record<ChangeKind | 'title', string>> = {
  en: {
    title: 'Your schedule changed',
    added: 'New shift',
    moved: 'Moved to',
    removed: 'Removed',
  },
  es: {
    title: 'Tu horario cambió',
    added: 'Turno nuevo',
    moved: 'Se movió a',
    removed: 'Eliminado',
  },
};

// Making a formatter costs far more than using one.
const formatters = new Map<
  string,
  Record<'start' | 'end', Intl.DateTimeFormat>
>();

function describeShift(
  shift: ShiftAtSite,
  language: Language,
  timeZone: string,
): string {
  const key = `${language} ${timeZone}`;
  const time = { hour: 'numeric', minute: '2-digit', timeZone } as const;
  const day = { weekday: 'short', month: 'short', day: 'numeric' } as const;
  const { start, end } = formatters.get(key) ?? {
    start: new Intl.DateTimeFormat(`${language}-US`, { ...day, ...time }),
    end: new Intl.DateTimeFormat(`${language}-US`, time),
  };
  formatters.set(key, { start, end });
  return `${start.format(shift.startAt)} – ${end.format(shift.endAt)} · ${shift.siteName}`;
}

export function changesWording(
  changes: readonly ShiftChange[],
  zone: string,
): Wording {
  const word = (language: Language): Wording[Language] => ({
    title: changeWords[language].title,
    body: changes
      .map(
        ({ kind, shift }) =>
          `${changeWords[language][kind]}: ${describeShift(shift, language, zone)}`,
      )
      .join('\n'),
  });
  return { en: word('en'), es: word('es') };
}

export function reminderWording(shift: ShiftAtSite, zone: string): Wording {
  return {
    en: {
      title: 'Your shift starts soon',
      body: describeShift(shift, 'en', zone),
    },
    es: {
      title: 'Tu turno empieza pronto',
      body: describeShift(shift, 'es', zone),
    },
  };
}

export function missedWording(
  shift: ShiftAtSite & { userName: string },
  zone: string,
): Wording {
  return {
    en: {
      title: `Missed shift: ${shift.userName}`,
      body: `No clock-in for ${describeShift(shift, 'en', zone)}`,
    },
    es: {
      title: `Turno sin cubrir: ${shift.userName}`,
      body: `No marcó entrada: ${describeShift(shift, 'es', zone)}`,
    },
  };
}
