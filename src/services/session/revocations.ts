import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { authRoutes } from '../../../core/contract/auth.contract';
import { isRefusal } from '../api/api-error';
import { requestOf } from '../api/client';
import type { ApiRequest, Credential } from '../api/transport';
import type { Shelf } from '../storage/shelf';

const PREFIX = 'revoke ';

export interface Revocations {
  /** Resolves once it is on disk, and sends it meanwhile. */
  add(credential: Required<Credential>): Promise<void>;
  sendWaiting(): Promise<void>;
}

/**
 * Tokens that their server has yet to end, as after signing out with no network.
 * Only a digest is kept, which can end its token and do nothing else.
 */
export function createRevocations(
  shelf: Shelf,
  send: (serverUrl: string, request: ApiRequest) => Promise<unknown>,
): Revocations {
  async function revoke(digest: string, serverUrl: string): Promise<void> {
    const isAnswered = await send(
      serverUrl,
      requestOf(authRoutes.revokeToken, { body: { digest } }),
    ).then(() => true, isRefusal);
    if (isAnswered) {
      await shelf.remove(PREFIX + digest);
    }
  }

  return {
    async add({ serverUrl, token }) {
      const digest = bytesToHex(
        sha256(Uint8Array.from(token, letter => letter.charCodeAt(0))),
      );
      const stored = shelf.write(PREFIX + digest, serverUrl);
      // A digest that stays on disk is only sent again.
      revoke(digest, serverUrl).catch(() => undefined);
      await stored;
    },
    async sendWaiting() {
      for (const [digest, serverUrl] of await shelf.readAll(PREFIX)) {
        await revoke(digest, serverUrl);
      }
    },
  };
}
