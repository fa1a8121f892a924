import { EventEmitter, once } from "node:events";
import type { RequestListener, ServerResponse } from "node:http";

import { createSong } from "@test/songs/createSong";
import { type HttpServer, startHttpServer } from "@test/sync/httpServer";

import { HEARTBEAT_TIMEOUT_MS } from "../eventStream";
import { REQUEST_TIMEOUT_MS } from "../httpClient";
import { createReleaseSyncClient, createSyncClient } from "../syncClient";

const CONTEXT = { token: "secret" };
const START = { since: 0, baseline: 0 };
const CHANGE = { song: createSong("C"), version: { deviceId: "phone", vector: { phone: 1 } } };

let server: HttpServer | undefined;

afterEach(async () => {
  jest.useRealTimers();
  await server?.close();
  server = undefined;
});

async function connectTo(listener: RequestListener) {
  server = await startHttpServer(listener);
  return createSyncClient(server.url);
}

function connectToReply(status: number, body: unknown = {}, headers = {}) {
  return connectTo((_, response) => response.writeHead(status, headers).end(JSON.stringify(body)));
}

/** Connects to a server that leaves each response to the test. Timers are faked. */
async function connectToManualServer() {
  const requests = new EventEmitter();
  const client = await connectTo((_, response) => requests.emit("request", response));
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  const waitForRequest = async () => (await once(requests, "request"))[0] as ServerResponse;
  return { client, waitForRequest };
}

describe("statuses", () => {
  test.each([
    [401, "unauthorized"],
    [422, "invalidRequest"],
    [429, "rateLimited"],
    [503, "serverFailure"],
  ])("%i rejects with %s", async (status, code) => {
    const client = await connectToReply(status);
    await expect(client.requestCode("a@example.com")).rejects.toMatchObject({ code });
  });

  test("429 carries Retry-After", async () => {
    const client = await connectToReply(429, {}, { "Retry-After": "120" });
    await expect(client.requestCode("a@example.com")).rejects.toMatchObject({
      retryAfterSeconds: 120,
    });
  });

  test.each([400, 413, 422])("%i refuses the pushed song", async (status) => {
    const client = await connectToReply(status);
    expect(await client.pushSong(CONTEXT, CHANGE)).toEqual({ type: "refused" });
  });

  test("410 expires the cursor", async () => {
    const client = await connectToReply(410, { code: "cursor_expired", epoch: "e1" });
    expect(await client.pullSongs(CONTEXT, START)).toEqual({ type: "expired", epoch: "e1" });
  });
});

describe("bodies", () => {
  test("a 200 from a Wi-Fi login page does not acknowledge a push", async () => {
    const client = await connectToReply(200, "<html>Log in</html>");
    await expect(client.pushSong(CONTEXT, CHANGE)).rejects.toMatchObject({ code: "serverFailure" });
  });

  test("an invalid song is skipped, and the rest of its page is kept", async () => {
    const changes = [{ ...CHANGE, song: { ...CHANGE.song, id: "invalid", tempo: 0 } }, CHANGE];
    const page = { changes, nextSince: 1, baseline: 1, hasMore: false, epoch: "e1" };
    const client = await connectToReply(200, page);
    expect(await client.pullSongs(CONTEXT, START)).toMatchObject({
      changes: [CHANGE],
      skippedSongIds: ["invalid"],
    });
  });
});

describe("connection", () => {
  test("a reset connection is unreachable", async () => {
    const client = await connectTo((request) => request.socket.destroy());
    await expect(client.pullSongs(CONTEXT, START)).rejects.toMatchObject({ code: "unreachable" });
  });

  test("an answer that is incomplete at the timeout is unreachable", async () => {
    const { client, waitForRequest } = await connectToManualServer();
    const pull = client.pullSongs(CONTEXT, START);
    (await waitForRequest()).write("{");
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expect(pull).rejects.toMatchObject({ code: "unreachable" });
  });

  test("the caller's signal cancels a request", async () => {
    const { client, waitForRequest } = await connectToManualServer();
    const controller = new AbortController();
    const pull = client.pullSongs({ ...CONTEXT, signal: controller.signal }, START);
    await waitForRequest();
    controller.abort();
    await expect(pull).rejects.toMatchObject({ code: "unreachable" });
  });
});

describe("event stream", () => {
  test("events are reported and heartbeats are not", async () => {
    const client = await connectTo((_, response) =>
      response.end("data: 1\n\n: ping\n\ndata: 2\n\n"),
    );
    const onEvent = jest.fn();
    await client.watchChanges(CONTEXT, onEvent);
    expect(onEvent).toHaveBeenCalledTimes(2);
  });

  test("a silent stream ends at the heartbeat timeout", async () => {
    const { client, waitForRequest } = await connectToManualServer();
    const stream = client.watchChanges(CONTEXT, jest.fn());
    (await waitForRequest()).flushHeaders();
    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);
    await expect(stream).rejects.toMatchObject({ code: "unreachable" });
  });

  test("received data restarts the heartbeat timeout", async () => {
    const { client, waitForRequest } = await connectToManualServer();
    const events = new EventEmitter();
    const stream = client.watchChanges(CONTEXT, () => events.emit("event"));
    const response = await waitForRequest();
    for (const revision of [1, 2]) {
      jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
      response.write(`data: ${revision}\n\n`);
      await once(events, "event");
    }
    response.end();
    await expect(stream).resolves.toBeUndefined();
  });
});

describe("createReleaseSyncClient", () => {
  test.each([undefined, "", "http://sync.example.com", "sync.example.com", "https://"])(
    "refuses %p",
    (serverUrl) => {
      expect(createReleaseSyncClient(serverUrl)).toBeNull();
    },
  );

  test.each(["https://sync.example.com", " HTTPS://sync.example.com/api/ "])(
    "accepts %p",
    (serverUrl) => {
      expect(createReleaseSyncClient(serverUrl)).not.toBeNull();
    },
  );
});
