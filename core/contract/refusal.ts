import { refusals, type RefusalCode } from './refusals';

/** `field` names the input at fault; the rest fill the wording's placeholders. */
export interface RefusalDetails {
  field?: string;
  [name: string]: unknown;
}

/** The body of every reply that is not a success. */
export interface ErrorReply {
  code: string;
  message: string;
  details?: RefusalDetails;
}

/** A request that the product turns down, for a reason that it can name. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly details?: RefusalDetails;

  constructor(code: RefusalCode, details?: RefusalDetails) {
    const { status, en } = refusals[code];
    super(en.replace(/{{(\w+)}}/g, (_, name) => String(details?.[name])));
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toReply(): ErrorReply {
    const { code, details } = this;
    // The wording of bad input is written to stand beside its field.
    const namesField = details?.field && 'besideField' in refusals[code];
    const message = namesField
      ? `${details.field}: ${this.message}`
      : this.message;
    return { code, message, details };
  }
}
