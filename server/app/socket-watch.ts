import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../../core/contract/refusal';
import { closeCodes } from '../../core/contract/socket';
import { identifyAll } from '../features/auth';
import { channelsOf } from '../services/events/audience';
import type { Platform } from '../services/platform';
import type { Connection } from '../services/sockets/socket-hub';
import { beginWork } from '../services/work';

const SESSIONS_PER_QUERY = 200;

/** Closes each of these sockets whose session, role or subscription is no longer what it was. */
export async function closeLapsedSockets(
  platform: Platform,
  connections: Connection[],
): Promise<void> {
  for (let at = 0; at < connections.length; at += SESSIONS_PER_QUERY) {
    const batch = connections.slice(at, at + SESSIONS_PER_QUERY);
    const callerOf = await identifyAll(
      beginWork(platform),
      batch.map(({ sessionId }) => sessionId),
    );
    for (const { socket, sessionId, channels } of batch) {
      const caller = callerOf(sessionId);
      if (caller instanceof Refusal) {
        socket.close(
          caller.status === 402
            ? closeCodes.subscriptionRequired
            : closeCodes.signedOut,
          caller.code,
        );
      } else if (channelsOf(caller).join() !== channels.join()) {
        socket.close(closeCodes.accountChanged);
      }
    }
    await setImmediate();
  }
}
