import axios, { type AxiosResponse } from 'axios';
import { Refusal, type ErrorReply } from '../../../core/contract/refusal';
import type { Method } from '../../../core/contract/route';
import { ApiError, unreachable } from './api-error';

export interface Credential {
  serverUrl: string;
  token?: string;
}

export interface ApiRequest {
  method: Method;
  url: string;
  /** JSON, or `FormData` for an upload. */
  body?: unknown;
  /** The reply is a file of this type, given as a Blob. */
  fileType?: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

const http = axios.create({
  adapter: ['xhr', 'fetch'],
  validateStatus: null,
});

export function headersOf({ token }: Credential): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function contentTypeOf(body: unknown): string | false {
  if (body === undefined) {
    return false;
  }
  return body instanceof FormData ? 'multipart/form-data' : 'application/json';
}

function isErrorReply(data: unknown): data is ErrorReply {
  const reply = data as Partial<ErrorReply> | null | undefined;
  return typeof reply?.code === 'string' && typeof reply.message === 'string';
}

/** Anything that our server would not have written came from a portal or a proxy. */
async function readReply(
  { status, headers, data }: AxiosResponse<unknown>,
  fileType?: string,
): Promise<unknown> {
  if (status === 204) {
    return undefined;
  }
  if (status < 300) {
    const isOurs = fileType
      ? String(headers['content-type']).startsWith(fileType)
      : typeof data === 'object' && data !== null;
    if (isOurs) {
      return data;
    }
    throw unreachable();
  }
  const reply: unknown = fileType
    ? await new Response(data as Blob).json().catch(() => null)
    : data;
  if (isErrorReply(reply)) {
    throw new ApiError({ ...reply, status });
  }
  // A proxy's size limit refuses the same body every time.
  if (status === 413) {
    throw new ApiError({ ...new Refusal('body_too_large').toReply(), status });
  }
  throw unreachable();
}

/** One HTTP exchange. A file may take any time, as long as it keeps moving. */
export async function exchange(
  credential: Credential,
  { method, url, body, fileType, signal, onProgress }: ApiRequest,
  timeoutMs: number,
): Promise<unknown> {
  // iOS may label a request without a body as a form, which the server refuses.
  const data = body ?? (method === 'GET' ? undefined : {});
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let deadline = setTimeout(abort, timeoutMs);
  const extendDeadline = (): void => {
    clearTimeout(deadline);
    deadline = setTimeout(abort, timeoutMs);
  };
  signal?.addEventListener('abort', abort);

  const response = await http
    .request<unknown>({
      method,
      url: credential.serverUrl + url,
      data,
      headers: {
        ...headersOf(credential),
        'Content-Type': contentTypeOf(data),
      },
      responseType: fileType ? 'blob' : undefined,
      signal: controller.signal,
      onDownloadProgress: fileType ? extendDeadline : undefined,
      onUploadProgress:
        body instanceof FormData
          ? ({ progress = 0 }) => {
              extendDeadline();
              onProgress?.(progress);
            }
          : undefined,
    })
    .catch((error: unknown) => {
      throw signal?.aborted ? error : unreachable();
    })
    .finally(() => {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', abort);
    });
  return readReply(response, fileType);
}
