// Each id here is the digest of a secret, which is never stored.

export interface SessionRow {
  id: string;
  userId: string;
  lastUsedAt: number;
  /** Kept on the session, so that reactivating a person revives no old token. */
  deactivatedAt: number | null;
}

export interface SignInCodeRow {
  id: string;
  userId: string;
  /** Null once the code has ended. Its link still works. */
  codeDigest: string | null;
  wrongTries: number;
  expiresAt: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    sessions: SessionRow;
    socketTokens: { id: string; sessionId: string; expiresAt: number };
    signInCodes: SignInCodeRow;
    wrongCodes: { id: string; userId: string; at: number };
  }
}
