import { requireInput } from '../../core/contract/check-input';
import { Refusal } from '../../core/contract/refusal';
import type { ServerFrame } from '../../core/contract/socket';
import { identify } from '../features/auth';
import type { Platform } from '../services/platform';
import type { FrameHandler } from '../services/sockets/frame-handler';
import { beginWork } from '../services/work';
import { toRefusal } from './to-refusal';

function parseFrame(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    throw new Refusal('unreadable_request', {
      cause: 'a frame must be one JSON object.',
    });
  }
}

/** The reply to one frame from an app, if it has one. Never throws. */
export async function answerFrame(
  platform: Platform,
  sessionId: string,
  text: string,
  countFrame: () => Promise<void>,
): Promise<ServerFrame | void> {
  let handler: FrameHandler | undefined;
  let frame: Record<string, unknown> = {};
  try {
    const { type, ...fields } = parseFrame(text);
    if (type === 'ping') {
      return { type: 'pong' };
    }
    frame = fields;
    handler = platform.features
      .flatMap(({ frames = [] }) => frames)
      .find(known => known.type === type);
    if (!handler) {
      throw new Refusal('unreadable_request', {
        cause: 'the frame has no known type.',
      });
    }
    await countFrame();
    const caller = await identify(beginWork(platform), sessionId);
    return await handler.handle(caller, requireInput(handler.schema, frame));
  } catch (error) {
    const refusal = toRefusal(error, platform.log).toReply();
    return handler?.refuse?.(frame, refusal) ?? { type: 'error', ...refusal };
  }
}
