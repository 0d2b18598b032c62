import { Refusal } from '../contract/refusal';

// People type numbers in the habits of both languages, so a comma or a point
// may each be the decimal mark or a thousands separator.

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}(?:([., '’])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const READS_BOTH_WAYS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function exactText(whole: string, fraction = ''): string {
  const units = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${units}.${decimals}` : units;
}

/** `1,250` or `1.250`: settled by what the field can hold, or else refused. */
function settleMark(
  [typed, whole = '', mark, digits = '']: RegExpExecArray,
  places: number | undefined,
  field: string | undefined,
): string {
  const small = exactText(whole, digits);
  const large = whole + digits;
  const holdsThousandths = places === undefined || places >= 3;
  if (mark === '.' && holdsThousandths) {
    return small;
  }
  if (mark === ',' && (!holdsThousandths || digits === '000')) {
    return large;
  }
  throw new Refusal('ambiguous_number', { field, typed, small, large });
}

function readUnsigned(text: string, places?: number, field?: string): string {
  const doubtful = READS_BOTH_WAYS.exec(text);
  if (doubtful) {
    return settleMark(doubtful, places, field);
  }
  const [, plainWhole, plainFraction] = PLAIN.exec(text) ?? [];
  if (plainWhole || plainFraction) {
    return exactText(plainWhole ?? '', plainFraction);
  }
  const [, whole, , fraction] = GROUPED.exec(text) ?? [];
  if (whole) {
    return exactText(whole, fraction);
  }
  throw new Refusal('not_a_number', { field });
}

/** A typed amount as exact text: `$1,082.50` is `1082.5`. `places` is how many decimals the field holds. */
export function readDecimal(
  typed: string,
  places?: number,
  field?: string,
): string {
  const text = typed.normalize('NFKC').trim();
  if (text === '') {
    throw new Refusal('required', { field });
  }
  const bare = text.replace(/^([-−+]?)\s*\$?\s*/, '').replace(/ ?\$$/, '');
  const amount = readUnsigned(bare, places, field);
  return /^[-−]/.test(text) && amount !== '0' ? `-${amount}` : amount;
}

export function readNumber(
  typed: string,
  places?: number,
  field?: string,
): number {
  return Number(readDecimal(typed, places, field));
}

/** For live totals, where half-typed text is no fault yet. */
export function numberOrNull(typed: string, places?: number): number | null {
  try {
    return readNumber(typed, places);
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
}
