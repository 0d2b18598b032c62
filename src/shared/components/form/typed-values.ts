import {
  ArraySchema,
  NumberSchema,
  ObjectSchema,
  Schema,
  StringSchema,
  type AnyObjectSchema,
} from 'yup';
import {
  checkInput,
  type CheckedInput,
} from '../../../../core/contract/check-input';
import { Refusal } from '../../../../core/contract/refusal';
import { readDecimal, readNumber } from '../../../../core/rules/typed-input';

interface Slot {
  schema: unknown;
  path: string;
  typed: unknown;
  /** What the form held here when it opened. */
  initial: unknown;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isBlank(value: unknown): boolean {
  return typeof value === 'string' ? value.trim() === '' : value === null;
}

/** Emptying a field must clear it or be refused; left out, it would silently stay. */
function readBlank(schema: Schema, initial: unknown): unknown {
  if (schema.spec.nullable) {
    return null;
  }
  if (initial === undefined || isBlank(initial)) {
    const mustBeSentEmpty =
      !schema.spec.optional && schema.isValidSync('', { strict: true });
    return mustBeSentEmpty ? '' : undefined;
  }
  return schema.isValidSync('', { strict: true }) ? '' : null;
}

function readText(schema: Schema, typed: string, path: string): unknown {
  const { tests } = schema.describe();
  const declared = tests.find(test => test.params?.places)?.params?.places;
  const places = typeof declared === 'number' ? declared : undefined;
  if (schema instanceof NumberSchema) {
    const isWhole = tests.some(test => test.name === 'integer');
    return readNumber(typed, isWhole ? 0 : places, path);
  }
  return places === undefined ? typed : readDecimal(typed, places, path);
}

function read(
  { schema, path, typed, initial }: Slot,
  refusals: Refusal[],
): unknown {
  const earlier = isRecord(initial) ? initial : {};
  if (!(schema instanceof Schema) || typed === undefined) {
    return typed;
  }
  if (isBlank(typed)) {
    return readBlank(schema, initial);
  }
  if (schema instanceof ArraySchema && Array.isArray(typed)) {
    return typed.map((item, at) =>
      read(
        {
          schema: schema.innerType,
          path: `${path}[${at}]`,
          typed: item,
          initial: earlier[at],
        },
        refusals,
      ),
    );
  }
  if (schema instanceof ObjectSchema && isRecord(typed)) {
    const entries = Object.entries(schema.fields).map(([key, field]) => [
      key,
      read(
        {
          schema: field,
          path: path ? `${path}.${key}` : key,
          typed: typed[key],
          initial: earlier[key],
        },
        refusals,
      ),
    ]);
    return Object.fromEntries(entries.filter(([, got]) => got !== undefined));
  }
  if (schema instanceof StringSchema && isRecord(typed)) {
    // A picked option stands for its id.
    return typed.id;
  }
  try {
    return typeof typed === 'string' ? readText(schema, typed, path) : typed;
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    refusals.push(error);
    return undefined;
  }
}

/** Turns what a form holds into the body that a schema asks for, and checks it. */
export function checkTypedValues<Body extends AnyObjectSchema>(
  schema: Body,
  typed: unknown,
  initial?: unknown,
): CheckedInput<Body['__outputType']> {
  const unreadable: Refusal[] = [];
  const body = read({ schema, path: '', typed, initial }, unreadable);
  const checked = checkInput(schema, body);
  const [first, ...others] = [...unreadable, ...(checked.refusals ?? [])];
  return first ? { refusals: [first, ...others] } : checked;
}
