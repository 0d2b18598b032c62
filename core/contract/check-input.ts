import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { Refusal } from './refusal';
import { isRefusalCode, type RefusalCode } from './refusals';

const DEEPEST_NESTING = 8;
const LONE_SURROGATE = /\p{Surrogate}/gu;

/** Trims and composes every string, so that what people type equals clean input. */
function tidy(value: unknown, field: string, depth: number): unknown {
  if (typeof value === 'string') {
    if (value.includes('\0')) {
      throw new Refusal('forbidden_character', { field });
    }
    return value.trim().replace(LONE_SURROGATE, '\uFFFD').normalize();
  }
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new Refusal('not_a_number', { field });
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (depth > DEEPEST_NESTING) {
    throw new Refusal('wrong_type', { field });
  }
  if (Array.isArray(value)) {
    return value.map((item, at) => tidy(item, `${field}[${at}]`, depth + 1));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      tidy(item, field ? `${field}.${key}` : key, depth + 1),
    ]),
  );
}

function codeOf({ type = '', params = {} }: ValidationError): RefusalCode {
  const isText = typeof params.value === 'string';
  const isList = Array.isArray(params.value);
  switch (type) {
    case 'optionality':
    case 'nullable':
      return 'required';
    case 'typeError':
      return params.type === 'number' ? 'not_a_number' : 'wrong_type';
    case 'exact':
      return 'unknown_field';
    case 'oneOf':
      return 'not_an_option';
    case 'integer':
      return 'not_whole';
    case 'max':
      return isText ? 'too_long' : isList ? 'too_many' : 'too_large';
    case 'min':
      if (params.more !== undefined) {
        return 'not_above';
      }
      return isText ? 'too_short' : isList ? 'too_few' : 'too_small';
    default:
      return isRefusalCode(type) ? type : 'wrong_type';
  }
}

function refusalOf(error: ValidationError): Refusal {
  const { min, max, more, places, values, properties } = error.params ?? {};
  const bounds = Object.entries({ min, max, more, places, values, properties });
  return new Refusal(codeOf(error), {
    ...(error.path ? { field: error.path } : {}),
    ...Object.fromEntries(bounds.filter(([, bound]) => bound !== undefined)),
  });
}

export type CheckedInput<Value> =
  | { value: Value; refusals?: undefined }
  | { refusals: [Refusal, ...Refusal[]] };

/** The one check of input, for forms and for the server. Each refusal names its field. */
export function checkInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
  report: 'first' | 'all' = 'all',
): CheckedInput<InferType<Schema>> {
  try {
    return {
      value: schema.validateSync(tidy(input, '', 0), {
        strict: true,
        abortEarly: report === 'first',
        disableStackTrace: true,
      }),
    };
  } catch (error) {
    if (error instanceof Refusal) {
      return { refusals: [error] };
    }
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const [first = error, ...others] = error.inner;
    return { refusals: [refusalOf(first), ...others.map(refusalOf)] };
  }
}

/** The tidied input, or its first refusal thrown. */
export function requireInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  const checked = checkInput(schema, input, 'first');
  if (checked.refusals) {
    throw checked.refusals[0];
  }
  return checked.value;
}
