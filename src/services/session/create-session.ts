import { replaceEqualDeep } from '@tanstack/react-query';
import { authRoutes } from '../../../core/contract/auth.contract';
import { companyRoutes } from '../../../core/contract/company.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { unreachable } from '../api/api-error';
import { requestOf, type Client } from '../api/client';
import type { ApiRequest, Credential } from '../api/transport';
import { createEmitter } from '../data-layer/primitives/emitter';
import { createObservable } from '../data-layer/primitives/observable';
import type { Tabs } from '../storage/device-parts';
import type { Revocations } from './revocations';
import type { SessionControl, SessionState } from './session-state';
import type { AccountCredential, Profile, Vault } from './vault';

/** Everything else on the device that belongs to an account. */
export interface Belongings {
  openOutbox(account: string): Promise<void>;
  open(account: string): Promise<void>;
  close(): void;
  /** Deletes the files that no outbox needs. */
  sweep(): Promise<void>;
}

interface SessionDependencies {
  client: Client;
  vault: Vault;
  revocations: Revocations;
  tabs: Tabs;
  belongings: Belongings;
  onFault(error: unknown): void;
}

const CHANNEL = 'session';
const NOBODY = { status: 'signedOut', me: null, company: null } as const;

function statusOf({ company }: Profile): SessionState['status'] {
  return company.subscriptionStatus === 'active' ? 'ready' : 'gated';
}

async function fetchProfile(
  send: (request: ApiRequest) => Promise<unknown>,
): Promise<Profile> {
  const [me, company] = await Promise.all([
    send(requestOf(peopleRoutes.getMe)),
    send(requestOf(companyRoutes.getCompany)),
  ]);
  return { me, company } as Profile;
}

/**
 * Each change is written to disk under a lock and then read back, here and in
 * the other tabs, so that they all agree and a restart finds the same.
 */
export function createSession({
  client,
  vault,
  revocations,
  tabs,
  belongings,
  onFault,
}: SessionDependencies): SessionControl {
  const state = createObservable<SessionState>({
    ...NOBODY,
    status: 'loading',
    serverUrl: null,
    endedByServer: false,
  });
  const signOuts = createEmitter();
  let credential: AccountCredential | null = null;
  let parting: AccountCredential | null = null;
  let deviceId = '';
  let latestRefresh = 0;

  function update(changes: Partial<SessionState>): void {
    state.set(replaceEqualDeep(state.get(), { ...state.get(), ...changes }));
  }

  function leave(endedByServer = false): void {
    parting = null;
    if (credential) {
      credential = null;
      update({ ...NOBODY, endedByServer });
      belongings.close();
      signOuts.emit();
    }
  }

  async function adoptSaved(): Promise<void> {
    const saved = await vault.read();
    if (saved.profile && saved.credential?.token === credential?.token) {
      return;
    }
    leave();
    if (saved.account) {
      await belongings.openOutbox(saved.account);
    }
    if (saved.credential && saved.profile) {
      await belongings.open(saved.credential.account);
      credential = saved.credential;
      update({
        ...saved.profile,
        status: statusOf(saved.profile),
        serverUrl: credential.serverUrl,
        endedByServer: false,
      });
    } else {
      await wipe();
      parting = saved.credential;
      state.set({ ...state.get(), ...NOBODY });
    }
  }

  async function wipe(): Promise<void> {
    await vault.eraseAccountData();
    await belongings.sweep().catch(onFault);
  }

  function change(writeToDisk: () => Promise<void>): Promise<void> {
    return tabs.exclusively(CHANNEL, async () => {
      await writeToDisk();
      tabs.announce(CHANNEL, null);
      await adoptSaved();
    });
  }

  /** Another tab may have signed someone else in since this token was saved. */
  function changeIfSaved(
    { token }: Credential,
    writeToDisk: () => Promise<void>,
  ): void {
    change(async () => {
      if ((await vault.read()).credential?.token === token) {
        await writeToDisk();
      }
    }).catch(onFault);
  }

  function leaveAndRevoke(): void {
    if (credential) {
      revocations.add(credential).catch(onFault);
    }
    leave();
  }

  async function signInWithToken(token: string): Promise<void> {
    const { serverUrl } = state.get();
    if (!serverUrl) {
      throw unreachable();
    }
    const profile = await fetchProfile(request =>
      client.sendAs({ serverUrl, token }, request),
    );
    const account = `${serverUrl} ${profile.me.id}`;
    await change(async () => {
      leaveAndRevoke();
      await wipe();
      await vault.save({ serverUrl, token, account }, profile);
    });
  }

  async function refresh({
    mayLiftGate,
  }: {
    mayLiftGate: boolean;
  }): Promise<void> {
    const thisRefresh = ++latestRefresh;
    const asker = credential;
    const profile = await fetchProfile(client.send);
    if (asker && asker === credential && thisRefresh === latestRefresh) {
      update({ ...profile, status: mayLiftGate ? statusOf(profile) : 'gated' });
      await vault.saveProfile(asker.account, profile).catch(onFault);
    }
  }

  // A code works once, so its token is kept for a retry if the signal drops just after.
  let unfinished: { proof: string; token: string } | undefined;

  return {
    getState: state.get,
    subscribe: state.subscribe,
    deviceId: () => deviceId,
    credential: () => credential,
    partingCredential: () => parting,
    signInWithToken,
    refresh: () => refresh({ mayLiftGate: true }),

    async restore(defaultServerUrl) {
      const followOtherTabs = (): Promise<void> =>
        tabs.exclusively(CHANNEL, adoptSaved);
      tabs.listen(CHANNEL, () => followOtherTabs().catch(onFault));
      try {
        update({ serverUrl: defaultServerUrl });
        update({ serverUrl: (await vault.serverUrl()) ?? defaultServerUrl });
        deviceId = await vault.deviceId();
        await followOtherTabs();
      } catch (error) {
        onFault(error);
        update(NOBODY);
      }
    },
    setServerUrl(serverUrl) {
      if (!credential) {
        update({ serverUrl });
      }
    },
    async signIn(body) {
      const proof = JSON.stringify([state.get().serverUrl, body]);
      if (unfinished?.proof !== proof) {
        const { token } = await client.call(authRoutes.verifySignIn, { body });
        unfinished = { proof, token };
      }
      await signInWithToken(unfinished.token);
      unfinished = undefined;
    },
    signOut() {
      leaveAndRevoke();
      return change(vault.eraseCredential);
    },
    onSignOut: listener =>
      signOuts.subscribe(() => (async () => listener())().catch(onFault)),
    handleTokenRefused() {
      const refused = credential;
      if (refused) {
        leave(true);
        changeIfSaved(refused, vault.eraseAccountData);
      }
    },
    dropPartingCredential() {
      const dropped = parting;
      if (dropped) {
        parting = null;
        changeIfSaved(dropped, vault.eraseCredential);
      }
    },
    handleSubscriptionRequired() {
      if (state.get().status === 'ready') {
        update({ status: 'gated' });
        // Only to name the state: lifting the gate here could loop with the 402.
        refresh({ mayLiftGate: false }).catch(() => undefined);
      }
    },
  };
}
