import type { AnyObjectSchema, InferType } from 'yup';
import type { ErrorReply } from '../../../core/contract/refusal';
import type { ServerFrame } from '../../../core/contract/socket';
import type { Caller } from '../work';

/** Answers one type of frame from an app. It gets no transaction. */
export interface FrameHandler<
  Schema extends AnyObjectSchema = AnyObjectSchema,
> {
  type: string;
  /** Of the frame without its `type`. */
  schema: Schema;
  /** What it returns goes to that socket alone. */
  handle(caller: Caller, frame: InferType<Schema>): Promise<ServerFrame | void>;
  /** The frame that reports a refusal, in place of the general `error`. */
  refuse?(frame: Record<string, unknown>, refusal: ErrorReply): ServerFrame;
}

export function onFrame<Schema extends AnyObjectSchema>(
  handler: FrameHandler<Schema>,
): FrameHandler {
  return handler;
}
