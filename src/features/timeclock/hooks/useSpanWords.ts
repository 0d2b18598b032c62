import { useFormat } from '../../../shared/hooks';

interface OpenSpan {
  start?: string | null;
  end?: string | null;
}

const UNKNOWN = '?';

/** Words a span that may lack either end: "6:00 PM – ?". Empty when it has neither. */
export function useSpanWords(): (span: OpenSpan, withDay?: boolean) => string {
  const format = useFormat();
  return ({ start, end }, withDay) => {
    const known = start ?? end;
    if (!known) {
      return '';
    }
    const times = [start, end]
      .map(time => (time ? format.time(time) : UNKNOWN))
      .join(' – ');
    return withDay ? `${format.day(known)}, ${times}` : times;
  };
}
