import { createParser } from "eventsource-parser";

import { type RequestContext, SyncError } from "@/lib/sync";

import { createTimeoutSignal } from "./timeoutSignal";

/** The server sends a heartbeat every 15 s, so this tolerates one that is lost. */
export const HEARTBEAT_TIMEOUT_MS = 40_000;

/**
 * Reads server-sent events until the stream ends, is aborted or misses its heartbeats.
 * Expo replaces the global `fetch` with expo/fetch, which streams; axios on a phone does not.
 */
export async function readEventStream(
  url: string,
  { token, signal }: RequestContext,
  onEvent: () => void,
): Promise<void> {
  const timeout = createTimeoutSignal(HEARTBEAT_TIMEOUT_MS, signal);
  try {
    const response = await fetch(url, {
      headers: { Accept: "text/event-stream", Authorization: `Bearer ${token}` },
      signal: timeout.signal,
    });
    if (response.status === 401) throw new SyncError("unauthorized");
    if (!response.ok || !response.body) throw new SyncError("serverFailure");
    await parseEvents(response.body, onEvent, timeout.restart);
  } catch (error) {
    throw error instanceof SyncError ? error : new SyncError("unreachable");
  } finally {
    timeout.dispose();
  }
}

async function parseEvents(
  body: ReadableStream<Uint8Array>,
  onEvent: () => void,
  onChunk: () => void,
): Promise<void> {
  const parser = createParser({ onEvent });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onChunk();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
