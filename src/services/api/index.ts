export { ApiError, isApiError, isRefusal, isUnreachable } from './api-error';
export type { Failure } from './api-error';
export { itemsOf, pagedRead, read, write } from './builders';
export { callApi, fetchFile, fileRequest } from './calls';
export type { FileRequest } from './calls';
export type { CallArgs } from './client';
export { newRecordId } from './record-id';
