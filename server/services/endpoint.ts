import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type {
  BodyOf,
  FileReply,
  ParamsOf,
  QueryOf,
  ReplyOf,
  Route,
} from '../../core/contract/route';
import { isDuplicateKey } from './database/faults';
import { claimFreshIds, claimId, redirectId } from './receipts';
import { inTransaction, type Caller, type Work } from './work';

/** A request's parts, already checked against the route's schemas. */
export interface Input<R extends Route = Route> {
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
  /** The bytes of an upload. */
  file?: Buffer;
}

export interface Download {
  content: Buffer | Readable;
  /** Given, the browser saves the file under this name. */
  fileName?: string;
}

export interface Outcome<Value = unknown> {
  value: Value;
  /** A create that made nothing new: it answers 200 rather than 201. */
  existed?: boolean;
}

export interface Endpoint {
  route: Route;
  /** Gets a `Caller` unless the route is public. */
  run(scope: never, input: never): Promise<Outcome>;
}

type ScopeOf<R extends Route> = R['access'] extends 'public' ? Work : Caller;
type ResultOf<R extends Route> =
  ReplyOf<R> extends FileReply ? Download : ReplyOf<R>;

interface TypedEndpoint<R extends Route> extends Endpoint {
  run(scope: ScopeOf<R>, input: Input<R>): Promise<Outcome<ResultOf<R>>>;
}

/** For a handler that opens its own transactions, as it must around slow file work. */
export function serveUnwrapped<R extends Route>(
  route: R,
  run: (scope: ScopeOf<R>, input: Input<R>) => Promise<Outcome<ResultOf<R>>>,
): TypedEndpoint<R> {
  return { route, run };
}

/** Anything but a GET runs in one transaction. */
export function serve<R extends Route>(
  route: R,
  handle: (scope: ScopeOf<R>, input: Input<R>) => Promise<ResultOf<R>>,
): TypedEndpoint<R> {
  return serveUnwrapped(route, async (scope, input) => ({
    value: await (route.method === 'GET'
      ? handle(scope, input)
      : inTransaction(scope, writing => handle(writing, input))),
  }));
}

interface Creation<R extends Route, Created> {
  /** May answer with a record that already served the purpose, under its own id. */
  create(caller: Caller, input: Input<R> & { id: string }): Promise<Created>;
  /** Reads the record again for a resend. */
  read(caller: Caller, id: string, input: Input<R>): Promise<Created>;
}

function idGivenIn({ body }: { body: unknown }): string | undefined {
  return (body as { id?: string } | undefined)?.id;
}

/** Creates a record under the caller's id, once, however often the request is sent. */
export function createOnce<R extends Route, Created extends { id: string }>(
  caller: Caller,
  route: R,
  input: Input<R>,
  { create, read }: Creation<R, Created>,
): Promise<Outcome<Created>> {
  const givenId = idGivenIn(input);
  const id = givenId ?? randomUUID();
  return inTransaction(caller, async writing => {
    const earlierId = givenId && (await claimId(writing, id, route, input));
    if (earlierId) {
      return { value: await read(writing, earlierId, input), existed: true };
    }
    const value = await create(writing, { ...input, id });
    if (givenId && value.id !== id) {
      await redirectId(writing, id, value.id);
    }
    return { value, existed: value.id !== id };
  });
}

/**
 * `createOnce` with one round trip fewer, as it asks whether the id is new only after that
 * has failed. `create` must keep the id, and read something before it refuses.
 */
export async function createOnceEagerly<
  R extends Route,
  Created extends { id: string },
>(
  caller: Caller,
  route: R,
  input: Input<R>,
  creation: Creation<R, Created>,
): Promise<Outcome<Created>> {
  const id = idGivenIn(input);
  if (id && !caller.db.isTransaction) {
    try {
      return await inTransaction(caller, async writing => {
        const { userId } = caller;
        await claimFreshIds(writing, route, [{ id, userId, request: input }]);
        return { value: await creation.create(writing, { ...input, id }) };
      });
    } catch (error) {
      if (!isDuplicateKey(error)) {
        throw error;
      }
    }
  }
  return createOnce(caller, route, input, creation);
}

export function serveCreate<R extends Route>(
  route: R,
  create: Creation<R, ReplyOf<R> & { id: string }>['create'],
  read: Creation<R, ReplyOf<R> & { id: string }>['read'],
): Endpoint & {
  run(caller: Caller, input: Input<R>): Promise<Outcome<ReplyOf<R>>>;
} {
  return {
    route,
    run: (caller: Caller, input: Input<R>) =>
      createOnce(caller, route, input, { create, read }),
  };
}
