import type {
  ErrorReply,
  RefusalDetails,
} from '../../../core/contract/refusal';

export interface Failure extends ErrorReply {
  /** The HTTP status, or 0 when the server gave no answer. */
  status: number;
}

export class ApiError extends Error implements Failure {
  readonly status: number;
  readonly code: string;
  readonly details?: RefusalDetails;

  constructor({ status, code, message, details }: Failure) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function unreachable(): ApiError {
  return new ApiError({
    status: 0,
    code: 'unreachable',
    message: 'The server could not be reached.',
  });
}

/** The account that made the call is not the one signed in now. */
export function signedOut(): ApiError {
  return new ApiError({
    status: 0,
    code: 'signed_out',
    message: 'Sign in to continue.',
  });
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return (
    error instanceof ApiError && (code === undefined || error.code === code)
  );
}

export function isUnreachable(error: unknown): boolean {
  return isApiError(error, 'unreachable');
}

const ABOUT_THE_MOMENT = [401, 402, 408, 429];

/** The server turned down the request itself, so repeating it would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    isApiError(error) &&
    error.status >= 400 &&
    error.status < 500 &&
    !ABOUT_THE_MOMENT.includes(error.status)
  );
}
