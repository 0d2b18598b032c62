import type { Company } from '../../../core/contract/company.contract';
import type { Me } from '../../../core/contract/people.contract';
import type { BodyOf } from '../../../core/contract/route';
import type { authRoutes } from '../../../core/contract/auth.contract';
import type { Unsubscribe } from '../data-layer/primitives/emitter';
import type { AccountCredential } from './vault';

export interface SessionState {
  /** `gated` is signed in to a company whose subscription is not active. */
  status: 'loading' | 'signedOut' | 'gated' | 'ready';
  serverUrl: string | null;
  me: Me | null;
  company: Company | null;
  /** The person did not ask to be signed out. */
  endedByServer: boolean;
}

export interface Session {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  deviceId(): string;
  /** Takes effect only while signed out, and is remembered at sign-in. */
  setServerUrl(url: string): void;
  signIn(proof: BodyOf<typeof authRoutes.verifySignIn>): Promise<void>;
  signInWithToken(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** Fetches the person and their company again. */
  refresh(): Promise<void>;
  /** Called however the session ends, in every tab. */
  onSignOut(listener: () => unknown): Unsubscribe;
}

/** The rest of a session, which only the data layer uses. */
export interface SessionControl extends Session {
  restore(defaultServerUrl: string | null): Promise<void>;
  credential(): AccountCredential | null;
  /**
   * A token that the server has stopped taking. If its owner was deactivated,
   * it can still deliver their queued punches, and nothing else ever could.
   */
  partingCredential(): AccountCredential | null;
  dropPartingCredential(): void;
  handleTokenRefused(): void;
  handleSubscriptionRequired(): void;
}
