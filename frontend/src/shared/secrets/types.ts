/** Holds tokens. A key has only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  /** Rejects where it cannot tell, which never means that there is none. */
  get(key: string): Promise<string | null | undefined>;
  set(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}
