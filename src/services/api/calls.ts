import type { Route } from '../../../core/contract/route';
import { dataLayer } from '../data-layer/data-layer';
import { signedOut } from './api-error';
import { requestOf, type CallArgs } from './client';
import { headersOf } from './transport';

export const callApi = dataLayer.client.call;

export function fetchFile<R extends Route>(
  route: R,
  ...[call]: CallArgs<R>
): Promise<Blob> {
  return dataLayer.client.send(requestOf(route, call)) as Promise<Blob>;
}

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
}

/** For native code that does its own downloading. */
export function fileRequest<R extends Route>(
  route: R,
  ...[call]: CallArgs<R>
): FileRequest {
  const credential = dataLayer.session.credential();
  if (!credential) {
    throw signedOut();
  }
  return {
    url: credential.serverUrl + requestOf(route, call).url,
    headers: headersOf(credential),
  };
}
