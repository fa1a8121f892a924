// One suite for the in-memory server and the real one, through the app's own HTTP client.

import { randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";
import { songArbitrary } from "@test/songs/arbitraries";
import { createSong } from "@test/songs/createSong";
import { serveInMemoryServer } from "@test/sync/httpServer";
import { InMemoryServer } from "@test/sync/inMemoryServer";
import fc from "fast-check";

import { createSyncClient } from "@/api/syncClient";
import { buildSong, type Song, toSongDraft, toTombstone } from "@/lib/song";
import type { RequestContext, SyncClient, Version, VersionedSong } from "@/lib/sync";

import { SERVER_BUILD_TIMEOUT_MS, startSyncServer, type SyncServer } from "./support/syncServer";

const SONG_ID = "7a1e5c1e-0000-4000-8000-000000000001";
const PHONE = "00000000-0000-4000-8000-00000000000a";
const TABLET = "00000000-0000-4000-8000-00000000000b";
const START = { since: 0, baseline: 0 };

const song = createSong({ Verse: "C | Am F | G7/B", Chorus: "F | | C" }, { id: SONG_ID });

async function startInMemoryServer(): Promise<SyncServer> {
  const server = new InMemoryServer();
  return {
    ...(await serveInMemoryServer(server)),
    getMailedCode: (email) => server.getMailedCode(email),
    rotateEpoch: async () => server.restoreBackup(server.createBackup()),
  };
}

function editOn(deviceId: string, vector: Version["vector"], patch: Partial<Song>): VersionedSong {
  return { song: { ...song, ...patch }, version: { deviceId, vector } };
}

const original = editOn(PHONE, { [PHONE]: 1 }, {});
const phoneEdit = editOn(PHONE, { [PHONE]: 2 }, { title: "Phone", revision: 2 });

function editOnTablet(patch: Partial<Song>): VersionedSong {
  return editOn(TABLET, { [PHONE]: 1, [TABLET]: 1 }, { title: "Tablet", revision: 2, ...patch });
}

for (const [name, startServer] of [
  ["in-memory server", startInMemoryServer],
  ["real server", () => startSyncServer()],
] as const) {
  test.describe(name, () => {
    let server: SyncServer;
    let client: SyncClient;
    let email: string;
    let context: RequestContext;

    async function signIn(address: string) {
      await client.requestCode(address);
      return client.verifyCode(address, server.getMailedCode(address));
    }

    async function pushAll(...changes: VersionedSong[]) {
      for (const change of changes) await client.pushSong(context, change);
    }

    async function pullPage(position = START, requestContext = context) {
      const result = await client.pullSongs(requestContext, position);
      if (result.type !== "page") throw new Error(`Expected a page, received ${result.type}`);
      return result;
    }

    async function pullTitles() {
      return (await pullPage()).changes.map((change) => change.song.title);
    }

    test.beforeAll(async () => {
      test.setTimeout(SERVER_BUILD_TIMEOUT_MS);
      server = await startServer();
      client = createSyncClient(server.url);
    });
    test.afterAll(() => server.close());
    test.beforeEach(async () => {
      email = `${randomUUID()}@example.com`;
      context = await signIn(email);
    });

    test("a code works once", async () => {
      await expect(client.verifyCode(email, server.getMailedCode(email))).rejects.toMatchObject({
        code: "unauthorized",
      });
    });

    test("a second sign-in reaches the same songs", async () => {
      await pushAll(original);
      expect((await pullPage(START, await signIn(email))).changes).toEqual([original]);
    });

    test("another account does not see the songs", async () => {
      await pushAll(original);
      expect((await pullPage(START, await signIn(`other-${email}`))).changes).toEqual([]);
    });

    test("an ended session is unauthorized", async () => {
      await client.endSession(context);
      await expect(pullPage()).rejects.toMatchObject({ code: "unauthorized" });
    });

    test("a deleted account starts again empty", async () => {
      await pushAll(original);
      await client.deleteAccount(context);
      expect((await pullPage(START, await signIn(email))).changes).toEqual([]);
    });

    test("songs that the app can build come back unchanged", async () => {
      const changes = fc.sample(songArbitrary, { seed: 1, numRuns: 30 }).map((sample) => ({
        ...original,
        song: buildSong(toSongDraft(sample), { id: randomUUID(), now: Date.now() }),
      }));
      await pushAll(...changes);
      expect((await pullPage()).changes).toEqual(changes);
    });

    test("an invalid song is refused", async () => {
      const result = await client.pushSong(context, editOn(PHONE, { [PHONE]: 1 }, { tempo: 241 }));
      expect(result).toEqual({ type: "refused" });
    });

    test("a retry does not advance the account revision", async () => {
      await pushAll(original, phoneEdit, original);
      expect(await pullPage()).toMatchObject({ changes: [phoneEdit], nextSince: 2 });
    });

    test("a version that includes the stored one wins whatever its revision", async () => {
      await pushAll(editOn(PHONE, { [PHONE]: 1 }, { revision: 9 }), editOnTablet({}));
      expect(await pullTitles()).toEqual(["Tablet"]);
    });

    test("of concurrent edits, the higher revision wins and follows its conflict copy", async () => {
      await pushAll(phoneEdit, editOnTablet({ revision: 3 }));
      expect(await pullTitles()).toEqual(["Phone", "Tablet"]);
    });

    test("on equal revisions, the later updatedAt wins", async () => {
      await pushAll(phoneEdit, editOnTablet({ updatedAt: "2026-01-02T00:00:00.000Z" }));
      expect(await pullTitles()).toEqual(["Phone", "Tablet"]);
    });

    test("on a full tie, the stored song wins", async () => {
      await pushAll(phoneEdit, editOnTablet({}));
      expect(await pullTitles()).toEqual(["Tablet", "Phone"]);
    });

    test("the winner's vector is the maximum of both", async () => {
      await pushAll(phoneEdit, editOnTablet({}));
      const winner = (await pullPage()).changes.at(-1);
      expect(winner?.version).toEqual({ deviceId: PHONE, vector: { [PHONE]: 2, [TABLET]: 1 } });
    });

    test("a conflict copy has a derived id, its source and the loser's version", async () => {
      const id = "d1c6f0da-5502-5ab7-9555-e4232021465b";
      await pushAll(phoneEdit, editOnTablet({}));
      expect((await pullPage()).changes[0]).toMatchObject({
        song: { id, conflictSourceSongId: SONG_ID, sections: [{ songId: id }, { songId: id }] },
        version: editOnTablet({}).version,
      });
    });

    test("concurrent edits with the same content make no copy", async () => {
      await pushAll(phoneEdit, editOnTablet({ title: "Phone", revision: 5 }));
      expect(await pullTitles()).toEqual(["Phone"]);
    });

    test("a losing deletion makes no copy", async () => {
      await pushAll(phoneEdit, editOnTablet(toTombstone(song)));
      expect(await pullTitles()).toEqual(["Phone"]);
    });

    test("an edit that loses to a deletion is kept as a copy", async () => {
      await pushAll(phoneEdit, editOnTablet({ ...toTombstone(song), revision: 3 }));
      expect(await pullTitles()).toEqual(["Phone", ""]);
    });

    test("a pull returns only the changes after since", async () => {
      await pushAll(original);
      const { nextSince, baseline } = await pullPage();
      expect((await pullPage({ since: nextSince, baseline })).changes).toEqual([]);
    });

    test("101 songs arrive in two pages under one baseline", async () => {
      for (let index = 0; index < 101; index += 1) {
        await pushAll({ ...original, song: createSong("C", { id: randomUUID() }) });
      }
      const first = await pullPage();
      const second = await pullPage({ since: first.nextSince, baseline: first.baseline });
      expect([first, second]).toMatchObject([
        { nextSince: 100, baseline: 101, hasMore: true },
        { nextSince: 101, baseline: 101, hasMore: false },
      ]);
    });

    test("a push and a pull both report a rotated epoch", async () => {
      const before = await pullPage();
      await server.rotateEpoch();
      const { epoch } = await pullPage();
      expect(epoch).not.toBe(before.epoch);
      expect(await client.pushSong(context, original)).toEqual({ type: "accepted", epoch });
    });

    test("the stream sends an event on connecting and after a change, and ends on sign-out", async () => {
      let eventCount = 0;
      const stream = client.watchChanges(context, () => (eventCount += 1));
      await expect.poll(() => eventCount).toBeGreaterThan(0);
      const countBeforePush = eventCount;
      await pushAll(original);
      await expect.poll(() => eventCount).toBeGreaterThan(countBeforePush);
      await client.endSession(context);
      await expect(stream).resolves.toBeUndefined();
    });
  });
}
