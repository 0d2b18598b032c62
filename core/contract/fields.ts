import {
  boolean,
  object,
  string,
  type BooleanSchema,
  type ObjectShape,
  type StringSchema,
} from 'yup';
import { limits } from './limits';

// A test's name is the refusal code that its failure is reported under.

type OptionalText = StringSchema<string | undefined>;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE = /^2\d{3}-\d\d-\d\d$/;
const TIME_WITH_OFFSET =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function textWhere(
  code: string,
  passes: (value: string) => boolean,
  params?: Record<string, number>,
): OptionalText {
  return string().test({
    name: code,
    params,
    skipAbsent: true,
    test: value => passes(value ?? ''),
  });
}

function isDate(value: string): boolean {
  const parsed = new Date(`${value}T00:00:00Z`);
  return (
    DATE.test(value) &&
    !Number.isNaN(parsed.getTime()) &&
    parsed.toISOString().startsWith(value)
  );
}

/** An object that refuses keys it does not declare. */
export function shape<Fields extends ObjectShape>(
  fields: Fields,
): ReturnType<typeof object<object, Fields>> {
  return object<object, Fields>(fields).exact();
}

export function text(maxLength: number = limits.nameLength): OptionalText {
  return string().max(maxLength);
}

/** Text that may be left out, but not left blank. */
export function filledText(maxLength?: number): OptionalText {
  return text(maxLength).test('required', value => value !== '');
}

export function choice<const Option extends string>(
  options: readonly Option[],
): StringSchema<Option | undefined> {
  return string<Option>().oneOf(options);
}

export function flag(): BooleanSchema<boolean | undefined> {
  return boolean();
}

/** The id of an existing record. One that is unknown is a 404, not bad input. */
export function reference(): OptionalText {
  return filledText(64);
}

/** The id that a caller gives a new record, so that sending it again is safe. */
export function newId(): OptionalText {
  return textWhere('not_a_uuid', value => UUID.test(value));
}

export function calendarDate(): OptionalText {
  return textWhere('not_a_date', isDate).meta({
    jsonSchema: { format: 'date' },
  });
}

export function instant(): OptionalText {
  return textWhere(
    'not_an_instant',
    value =>
      isDate(value.slice(0, 10)) && TIME_WITH_OFFSET.test(value.slice(10)),
  ).meta({ jsonSchema: { format: 'date-time' } });
}

export function timeOfDay(): OptionalText {
  return textWhere('not_a_time', value =>
    /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
  );
}

export function emailAddress(): OptionalText {
  return textWhere(
    'not_an_email',
    value =>
      value.length <= 254 &&
      /^[^\s@<>,;:"()[\]\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u.test(value),
  ).meta({ jsonSchema: { format: 'email' } });
}

/** Money or a rate, as text so that it stays exact. */
export function decimal(places: number): OptionalText {
  const pattern = new RegExp(`^\\d{1,9}(\\.\\d{1,${places}})?$`);
  return textWhere('not_a_decimal', value => pattern.test(value), { places });
}

/** A whole number in a query string. */
export function digits(): OptionalText {
  return textWhere('not_whole', value => /^\d{1,9}$/.test(value));
}

/** A yes or no in a query string. */
export function queryFlag(): StringSchema<'true' | 'false' | undefined> {
  return choice(['true', 'false']);
}

export function photoUrl(): OptionalText {
  return textWhere(
    'not_a_photo_url',
    value => value.startsWith('/photos/') && UUID.test(value.slice(8)),
  );
}

export const paging = {
  limit: textWhere(
    'bad_page_size',
    value => /^[1-9]\d{0,2}$/.test(value) && +value <= limits.largestPage,
    { max: limits.largestPage },
  ),
  cursor: text(2_000),
};

export interface Paging {
  limit?: string;
  cursor?: string;
}
