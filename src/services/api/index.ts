export { ApiError, isApiError } from './api-error';
export type { Failure } from './api-error';
export { itemsOf } from './builders';
export { callApi, fetchFile } from './calls';
export type { FileRequest } from './calls';
export type { CallArgs } from './client';
export { newRecordId } from './record-id';
