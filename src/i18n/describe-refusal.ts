import type { RefusalDetails } from '../../core/contract/refusal';
import { isRefusalCode, refusals } from '../../core/contract/refusals';
import { createFormat } from './format';
import { currentLanguage } from './language';
import { commonText } from './texts/common.texts';

/** A `Refusal`, the server's error reply, or an error that carries one. */
export interface Refused {
  code: string;
  message?: string;
  details?: RefusalDetails;
}

const DATE = /^\d{4}-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

let zoneOfInstants: string | undefined;

/** Refusals are also worded outside React, where no provider can name the zone. */
export function showRefusalTimesIn(timezone: string | undefined): void {
  zoneOfInstants = timezone;
}

export function isRefused(error: unknown): error is Refused {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    typeof error.code === 'string'
  );
}

function readable(detail: unknown): string {
  const format = createFormat(currentLanguage(), zoneOfInstants);
  const text = Array.isArray(detail) ? detail.join(', ') : String(detail ?? '');
  if (Number.isNaN(Date.parse(text))) {
    return text;
  }
  if (DATE.test(text)) {
    return format.day(text);
  }
  return INSTANT.test(text) ? format.dayTime(text) : text;
}

/** Anything thrown or refused, as a sentence in the reader's language. */
export function describeRefusal(error: unknown): string {
  if (!isRefused(error)) {
    return commonText('unexpected');
  }
  const { code, message, details } = error;
  if (code === 'unreachable') {
    return commonText('unreachable');
  }
  if (!isRefusalCode(code)) {
    return message || commonText('unexpected');
  }
  return refusals[code][currentLanguage()].replace(
    /{{(\w+)}}/g,
    (_, name: string) => readable(details?.[name]),
  );
}
