import type { Compilable, CompiledQuery } from 'kysely';
import type { Work } from '../work';
import type { Db } from './tables';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * Builds a hot query once. `build` gets placeholders rather than values, so it
 * may only hand them to Kysely, and every call must pass the same keys.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (work: Work, args: Args) => Promise<Row[]> {
  const compiledFor = new WeakMap<Db, CompiledQuery<Row>>();
  return async ({ db, platform }, args) => {
    let compiled = compiledFor.get(platform.db);
    if (!compiled) {
      const slots = Object.keys(args).map(name => [name, new Slot(name)]);
      compiled = build(platform.db, Object.fromEntries(slots)).compile();
      compiledFor.set(platform.db, compiled);
    }
    const parameters = compiled.parameters.map(value =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
