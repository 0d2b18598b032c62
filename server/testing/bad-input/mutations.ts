import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  ArraySchema,
  ObjectSchema,
  type AnyObjectSchema,
  type Schema,
} from 'yup';
import { limits } from '../../../core/contract/limits';
import type { Route } from '../../../core/contract/route';
import type { LooseCall } from '../../client/api-user';
import { oddCursors, oddScalars, oddShapes } from './odd-values';

type Fields = Record<string, unknown>;

const anything = fc.constantFrom(...oddScalars, ...oddShapes);
const acceptedBy = new WeakMap<Schema, unknown[]>();

function accepted(schema: Schema): unknown[] {
  if (!acceptedBy.has(schema)) {
    const candidates = [...oddScalars, ...schema.describe().oneOf];
    const passes = (value: unknown): boolean =>
      schema.isValidSync(value, { strict: true });
    acceptedBy.set(schema, candidates.filter(passes));
  }
  return acceptedBy.get(schema) ?? [];
}

function mostly<Value>(
  usual: fc.Arbitrary<Value>,
  rare: fc.Arbitrary<unknown>,
): fc.Arbitrary<Value> {
  return fc.oneof({ arbitrary: usual, weight: 7 }, rare as fc.Arbitrary<Value>);
}

/** A value that the field's check is likely to let through. */
function plausible(
  schema: Schema,
  name: string,
  good: unknown,
  ids: string[],
): fc.Arbitrary<unknown> {
  if (schema instanceof ObjectSchema) {
    return mutated(schema, good as Fields | undefined, ids);
  }
  if (schema instanceof ArraySchema && schema.innerType) {
    const goodItems = (good ?? []) as unknown[];
    const item = plausible(schema.innerType as Schema, name, goodItems[0], ids);
    return mostly(
      fc
        .array(mostly(item, anything), { maxLength: 3 })
        .chain(items => fc.constantFrom(items, [...goodItems, ...items])),
      fc
        .tuple(item, fc.constantFrom(2, limits.listItems))
        .map(([one, count]) => Array(count).fill(goodItems[0] ?? one)),
    );
  }
  const values = fc.constantFrom(undefined, ...accepted(schema));
  if (name === 'cursor') {
    return mostly(fc.constantFrom(...oddCursors), values);
  }
  return /(^id|Ids?)$/.test(name)
    ? mostly(fc.constantFrom(...ids), values)
    : values;
}

/** A good object with a few fields changed, and with any that it must have. */
export function mutated(
  { fields }: AnyObjectSchema,
  good: Fields | undefined,
  ids: string[],
): fc.Arbitrary<Fields> {
  const schemas = fields as Record<string, Schema>;
  const names = Object.keys(schemas);
  const lacking = names.filter(
    name => good?.[name] === undefined && !schemas[name]?.spec.optional,
  );
  const valueOf = (name: string): fc.Arbitrary<unknown> =>
    mostly(
      plausible(schemas[name] as Schema, name, good?.[name], ids),
      anything,
    );
  return fc
    .subarray(names, {
      minLength: Math.min(1, names.length),
      maxLength: Math.min(3, names.length),
    })
    .chain(changed =>
      fc.record(
        Object.fromEntries(
          [...lacking, ...changed].map(name => [name, valueOf(name)]),
        ),
      ),
    )
    .map(changes => ({
      ...good,
      // A used id would be refused before the rest was looked at.
      ...(good?.id !== undefined && { id: randomUUID() }),
      ...changes,
    }));
}

/** A URL can carry only well-formed text. */
function asUrlParts(fields: Fields): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value = '']) => [
      name,
      Buffer.from(
        typeof value === 'string' ? value : JSON.stringify(value),
      ).toString(),
    ]),
  );
}

/** Calls that differ from one that succeeds. `ids` are records of every kind, to be named in the wrong places. */
export function mutatedCalls(
  route: Route,
  good: LooseCall,
  ids: string[],
): fc.Arbitrary<LooseCall> {
  const strayParam = fc.oneof(fc.constantFrom(...ids), anything);
  const hasMoreInput = route.body ?? route.query;
  const params = Object.entries(good.params ?? {}).map(([name, value]) => [
    name,
    hasMoreInput ? mostly(fc.constant(value), strayParam) : strayParam,
  ]);
  const { file } = good;
  const none = fc.constant(undefined);
  return fc.record({
    params: fc.record<Fields>(Object.fromEntries(params)).map(asUrlParts),
    query: route.query
      ? mutated(route.query, good.query, ids).map(asUrlParts)
      : none,
    body: route.body
      ? mutated(route.body, good.body as Fields, ids).map(body =>
          file ? asUrlParts(body) : body,
        )
      : none,
    file: file
      ? fc
          .tuple(fc.nat(file.length), fc.nat(255), fc.boolean())
          .map(([at, byte, isCut]) =>
            isCut
              ? file.subarray(0, at)
              : Buffer.from(file).fill(byte, at, Math.min(at + 1, file.length)),
          )
      : none,
  });
}
