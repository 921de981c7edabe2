/**
 * String values of at most 1 MB each. Calls that overlap have no guaranteed order, so await a
 * write before starting the next. A failed read rejects; it never resolves as "absent".
 */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface StorageService {
  /** Opens the store called `name` (letters, digits and hyphens), such as one per user. */
  openStore(name: string): KeyValueStore;
}

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Null means signed out. A rejection (a locked keychain, for example) means "try again". */
  load(): Promise<AuthTokens | null>;
  save(tokens: AuthTokens): Promise<void>;
  clear(): Promise<void>;
}
