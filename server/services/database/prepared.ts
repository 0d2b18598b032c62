import { CompiledQuery, type Compilable } from 'kysely';
import type { Work } from '../work';
import type { Db } from './tables';

/** Begins a statement in a transaction whose reply nobody waits for. */
export const UNAWAITED = '/* unawaited */ ';

/** A query with a longer list is built afresh. */
const LONGEST_KEPT_LIST = 32;

type Values = Record<string, unknown>;
type Build<Args, Row> = (db: Db, args: Args) => Compilable<Row>;

class Slot {
  constructor(readonly read: (args: Values) => unknown) {}
}

/** A list of ids repeats its last up to a power of two, so that few statements serve every length. */
function slotCount(list: unknown[]): number {
  return typeof list[0] === 'string'
    ? 2 ** Math.ceil(Math.log2(list.length))
    : list.length;
}

function slotsFor(name: string, value: unknown): unknown {
  if (!Array.isArray(value)) {
    return value === undefined ? value : new Slot(args => args[name]);
  }
  return Array.from({ length: slotCount(value) }, (_, at) => {
    const itemOf = (args: Values): Values => {
      const list = args[name] as Values[];
      return (list[at] ?? list.at(-1)) as Values;
    };
    return typeof value[0] === 'string'
      ? new Slot(itemOf)
      : Object.fromEntries(
          Object.keys(value[0]).map(column => [
            column,
            new Slot(args => itemOf(args)[column]),
          ]),
        );
  });
}

/** Equal for arguments that one statement serves, and undefined for those that get their own. */
function shapeOf(args: Values): string | undefined {
  let shape = '';
  for (const name in args) {
    const value = args[name];
    if (!Array.isArray(value)) {
      shape += value === undefined ? '' : `${name},`;
    } else if (value.length <= LONGEST_KEPT_LIST) {
      shape += `${name} ${slotCount(value)},`;
    } else {
      return undefined;
    }
  }
  return shape;
}

function compiler<Args extends object, Row>(
  build: Build<Args, Row>,
  prefix = '',
): (db: Db, args: Args) => CompiledQuery<Row> {
  const compile = (db: Db, args: object): CompiledQuery => {
    const { sql, parameters } = build(db, args as Args).compile();
    return CompiledQuery.raw(prefix + sql, [...parameters]);
  };
  const kept = new WeakMap<Db, Map<string, CompiledQuery>>();
  return (db, args) => {
    const shape = shapeOf(args as Values);
    if (shape === undefined) {
      return compile(db, args);
    }
    let compiled = kept.get(db)?.get(shape);
    if (!compiled) {
      const slots = Object.entries(args).map(([name, value]) => [
        name,
        slotsFor(name, value),
      ]);
      compiled = compile(db, Object.fromEntries(slots));
      kept.set(db, (kept.get(db) ?? new Map()).set(shape, compiled));
    }
    const parameters = compiled.parameters.map(value =>
      value instanceof Slot ? value.read(args as Values) : value,
    );
    const { sql, query, queryId } = compiled;
    return { sql, query, queryId, parameters };
  };
}

/**
 * Builds a hot query once. `build` gets placeholders rather than values, so it may only
 * hand them to Kysely, or see whether one is undefined. An argument may also be a list of
 * rows, or of ids for an `in`. Every row must have the same keys.
 * Reads that a transaction awaits together share one round trip.
 */
export function prepared<Args extends object, Row>(
  build: Build<Args, Row>,
): (work: Work, args: Args) => Promise<Row[]> {
  const compile = compiler(build);
  return async ({ db, platform }, args) => {
    const query = compile(platform.db, args);
    if (!db.isTransaction) {
      return (await db.executeQuery(query)).rows;
    }
    // Wrapped, so that the connection is free for the next one as soon as this is sent.
    const { reply } = await db
      .getExecutor()
      .provideConnection(async connection => ({
        reply: connection.executeQuery<Row>(query),
      }));
    return (await reply).rows;
  };
}

/**
 * Like `prepared`, for a write that gives nothing back. In a PostgreSQL transaction it
 * costs no round trip: if it fails, the next statement or the commit throws its error.
 */
export function preparedWrite<Args extends object>(
  build: Build<Args, unknown>,
): (work: Work, args: Args) => Promise<void> {
  const [alone, unawaited] = [compiler(build), compiler(build, UNAWAITED)];
  return async ({ db, platform }, args) => {
    const compile = db.isTransaction ? unawaited : alone;
    await db.executeQuery(compile(platform.db, args));
  };
}
