import { photosRoutes, type Photo } from '../../core/contract/photos.contract';
import type { ErrorReply } from '../../core/contract/refusal';
import {
  urlOf,
  type CallOf,
  type ReplyOf,
  type Route,
} from '../../core/contract/route';

export interface LooseCall {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
  file?: Uint8Array;
}

export interface Answer<Body> {
  status: number;
  /** Parsed JSON, or a file's bytes. */
  body: Body;
  headers: Headers;
}

type CallArguments<R extends Route> =
  unknown extends CallOf<R> ? [] : [CallOf<R>];

function encodeBody({ body, file }: LooseCall): FormData | string | undefined {
  if (!file) {
    return body === undefined ? undefined : JSON.stringify(body);
  }
  const form = new FormData();
  Object.entries(body ?? {}).forEach(([name, value]) =>
    form.append(name, String(value)),
  );
  form.append(
    'file',
    new Blob([new Uint8Array(file)], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}

/** Calls a running server over HTTP as one person. The demo's history and the tests are made with it. */
export class ApiUser {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Whatever the server answers, to whatever is sent. */
  async attempt<R extends Route>(
    route: R,
    call: LooseCall = {},
  ): Promise<Answer<ReplyOf<R> & ErrorReply>> {
    const body = encodeBody(call);
    const response = await fetch(this.serverUrl + urlOf(route, call), {
      method: route.method,
      body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    } as Answer<ReplyOf<R> & ErrorReply>;
  }

  /** The reply to a call that must succeed. */
  async call<R extends Route>(
    route: R,
    ...[call]: CallArguments<R>
  ): Promise<ReplyOf<R>> {
    const { status, body } = await this.attempt(route, call as LooseCall);
    if (status >= 300) {
      throw new Error(
        `${route.method} ${route.path} answered ${status} ${JSON.stringify(body)}`,
      );
    }
    return body;
  }

  uploadPhoto(file: Uint8Array): Promise<Photo> {
    const upload = { body: {}, file };
    return this.call(photosRoutes.uploadPhoto, upload);
  }
}
