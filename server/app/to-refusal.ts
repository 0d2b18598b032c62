import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';
import { Refusal } from '../../core/contract/refusal';
import { isDuplicateKey, isStorageFull } from '../services/database/faults';

/** What the caller is told of an error. One that is our own fault is logged, and says nothing of its cause. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (isDuplicateKey(error)) {
    return new Refusal('id_taken');
  }
  const { code, statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) {
    return new Refusal(
      code === 'FST_REQ_FILE_TOO_LARGE' ? 'photo_too_heavy' : 'body_too_large',
    );
  }
  if (
    statusCode === 403 ||
    statusCode === 404 ||
    code === 'FST_ERR_MAX_PARAM_LENGTH'
  ) {
    return new Refusal('not_found');
  }
  if (statusCode < 500) {
    return new Refusal('unreadable_request', { cause: message });
  }
  log.error({ err: error }, 'request failed');
  return new Refusal(isStorageFull(error) ? 'storage_full' : 'server_fault');
}
