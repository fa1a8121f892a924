import { type RequestContext, type SyncClient, SyncError } from "@/lib/sync";

import type { InMemoryServer } from "./inMemoryServer";

export type InMemoryClient = SyncClient & { setOnline(isOnline: boolean): void };

/** Returns one device's connection to `server`. Going offline also drops its event streams. */
export function createInMemoryClient(server: InMemoryServer): InMemoryClient {
  const streamClosers = new Set<() => void>();
  let isOnline = true;

  async function sendRequest<T>(handle: () => T, context?: RequestContext): Promise<T> {
    if (!isOnline || context?.signal?.aborted) throw new SyncError("unreachable");
    return handle();
  }

  function openStream({ token, signal }: RequestContext, onEvent: () => void): Promise<void> {
    return new Promise((resolve) => {
      const closeOnServer = server.openStream({ token, onEvent, onEnd: resolve });
      const close = (): void => {
        streamClosers.delete(close);
        closeOnServer();
        resolve();
      };
      streamClosers.add(close);
      signal?.addEventListener("abort", close);
    });
  }

  return {
    requestCode: (email) => sendRequest(() => server.requestCode(email)),
    verifyCode: (email, code) => sendRequest(() => server.verifyCode(email, code)),
    endSession: (context) => sendRequest(() => server.endSession(context.token), context),
    deleteAccount: (context) => sendRequest(() => server.deleteAccount(context.token), context),
    pushSong: (context, change) =>
      sendRequest(() => server.pushSong(context.token, change), context),
    pullSongs: (context, position) =>
      sendRequest(() => server.pullSongs(context.token, position), context),
    watchChanges: async (context, onEvent) =>
      await sendRequest(() => openStream(context, onEvent), context),

    setOnline(value) {
      isOnline = value;
      if (!isOnline) for (const close of streamClosers) close();
    },
  };
}
