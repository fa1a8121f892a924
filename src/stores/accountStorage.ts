import * as z from "zod/mini";

import type { Session } from "@/lib/sync";
import type { KeyValueStorage, SecureStorage } from "@/services/storage";

import { createPersistedRecord } from "./persistedRecord";

export const ACCOUNT_KEY = "sync.account";
export const SESSION_KEY = "sync.session";

const accountSchema = z.object({ accountId: z.string(), email: z.string() });
const sessionSchema = z.object({ accountId: z.string(), token: z.string() });

/** The account that this device's songs were last synced with. It outlives a sign-out. */
export type Account = z.infer<typeof accountSchema>;

type AccountStorage = {
  read(): Promise<{ account: Account | null; session: Session | null }>;
  write(account: Account, session: Session): Promise<void>;
  removeSession(): Promise<void>;
  removeAccount(): Promise<void>;
};

export function createAccountStorage(
  storage: KeyValueStorage,
  secureStorage: SecureStorage,
): AccountStorage {
  const accountRecord = createPersistedRecord(storage, ACCOUNT_KEY, accountSchema);
  const sessionRecord = createPersistedRecord(secureStorage, SESSION_KEY, sessionSchema);

  async function readSession(account: Account | null): Promise<Session | null> {
    const session = await sessionRecord.read();
    if (!session || session.accountId === account?.accountId) return session;
    // The iOS keychain survives a reinstall, and the new installation must not be signed in.
    await secureStorage.removeItem(SESSION_KEY);
    return null;
  }

  return {
    async read() {
      const account = await accountRecord.read();
      // An unavailable keychain signs the user out for this launch; it does not stop the app.
      const session = await readSession(account).catch(() => null);
      return { account, session };
    },
    async write(account, session) {
      await accountRecord.write(account);
      await sessionRecord.write(session);
    },
    removeSession: () => secureStorage.removeItem(SESSION_KEY),
    removeAccount: () => storage.removeItem(ACCOUNT_KEY),
  };
}
