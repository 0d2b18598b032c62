import type { Company } from '../../../core/contract/company.contract';
import type { Me } from '../../../core/contract/people.contract';
import { newRecordId } from '../api/record-id';
import type { Credential } from '../api/transport';
import type { Keychain } from '../storage/device-parts';
import { parseStored, type Shelf } from '../storage/shelf';

export interface Profile {
  me: Me;
  company: Company;
}

export interface AccountCredential extends Required<Credential> {
  /** One person on one server. Their stored keys start with it. */
  account: string;
}

export interface SavedSession {
  /** Whose outbox is in use: the last person to sign in, even after they leave. */
  account: string | null;
  credential: AccountCredential | null;
  /** A credential without a profile is one that the server has stopped taking. */
  profile: Profile | null;
}

export interface Vault {
  deviceId(): Promise<string>;
  serverUrl(): Promise<string | null>;
  read(): Promise<SavedSession>;
  save(credential: AccountCredential, profile: Profile): Promise<void>;
  saveProfile(account: string, profile: Profile): Promise<void>;
  eraseCredential(): Promise<void>;
  /** Erases every profile, cached query and draft. */
  eraseAccountData(): Promise<void>;
}

interface VaultDependencies {
  keychain: Keychain;
  deviceShelf: Shelf;
  accountShelf: Shelf;
  onFault(error: unknown): void;
}

const profileKeyOf = (account: string): string => `${account} profile`;

/** What a session leaves on disk. */
export function createVault({
  keychain,
  deviceShelf,
  accountShelf,
  onFault,
}: VaultDependencies): Vault {
  const saveProfile: Vault['saveProfile'] = (account, profile) =>
    accountShelf.write(profileKeyOf(account), JSON.stringify(profile));

  return {
    async deviceId() {
      const id = (await deviceShelf.read('deviceId')) ?? newRecordId();
      await deviceShelf.write('deviceId', id).catch(onFault);
      return id;
    },
    serverUrl: () => deviceShelf.read('serverUrl'),
    async read() {
      const [account, secret] = await Promise.all([
        deviceShelf.read('account'),
        keychain.read().catch(onFault),
      ]);
      const credential = parseStored<AccountCredential>(secret ?? null);
      if (credential && credential.account === account) {
        const profile = await accountShelf.read(profileKeyOf(account));
        return { account, credential, profile: parseStored<Profile>(profile) };
      }
      // After a reinstall, iOS still holds the token of whoever had the phone.
      if (secret) {
        await keychain.erase();
      }
      return { account, credential: null, profile: null };
    },
    async save(credential, profile) {
      await keychain.write(JSON.stringify(credential));
      await deviceShelf.write('serverUrl', credential.serverUrl);
      await deviceShelf.write('account', credential.account);
      await saveProfile(credential.account, profile);
    },
    saveProfile,
    eraseCredential: () => keychain.erase(),
    eraseAccountData: () => accountShelf.removeWhere(() => true),
  };
}
