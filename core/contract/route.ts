import type { AnyObjectSchema, InferType } from 'yup';

export type Role = 'manager' | 'staff' | 'client';

/** Who may call a route. `employee` is staff or a manager. */
export type Access = 'public' | 'signedIn' | 'employee' | 'manager' | 'admin';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** Carries a reply's type through a declaration; only `fileType` exists at run time. */
export interface Reply<Value> {
  readonly value?: Value;
  readonly fileType?: string;
}

export interface FileReply {
  readonly isFile: true;
}

export interface Route {
  method: Method;
  /** Parameters are written `:name`. */
  path: string;
  summary: string;
  access: Access;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** The body is multipart, with a `file` field beside those of `body`. */
  upload?: true;
  reply: Reply<unknown>;
  /** The status of a success; 200 unless given. */
  status?: 201 | 202 | 204;
  /** Callers whom every other route turns away. */
  admits?: readonly ('lapsedSubscription' | 'deactivated')[];
}

type ParamNames<Path extends string> =
  Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | ParamNames<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type QueryOf<R extends Route> = R['query'] extends AnyObjectSchema
  ? InferType<R['query']>
  : undefined;
export type BodyOf<R extends Route> = R['body'] extends AnyObjectSchema
  ? InferType<R['body']>
  : undefined;
export type ReplyOf<R extends Route> =
  R['reply'] extends Reply<infer Value> ? Value : never;

/** What a caller supplies: only the parts that the route declares. */
export type CallOf<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: ParamsOf<R> }) &
  (R['query'] extends AnyObjectSchema ? { query: QueryOf<R> } : unknown) &
  (R['body'] extends AnyObjectSchema ? { body: BodyOf<R> } : unknown);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

export function replies<Value>(): Reply<Value> {
  return {};
}

export function repliesWithFile(fileType: string): Reply<FileReply> {
  return { fileType };
}

export function mayCall(
  access: Access,
  { role, isAdmin }: { role: Role; isAdmin: boolean },
): boolean {
  switch (access) {
    case 'admin':
      return role === 'manager' && isAdmin;
    case 'manager':
      return role === 'manager';
    case 'employee':
      return role !== 'client';
    case 'signedIn':
    case 'public':
      return true;
  }
}

interface UrlParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
}

/** The path and query string of one call. Empty query values are left out. */
export function urlOf(
  { path }: Route,
  { params = {}, query = {} }: UrlParts = {},
): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value ? [`${name}=${encodeURIComponent(value)}`] : [],
    )
    .join('&');
  return search ? `${filled}?${search}` : filled;
}
