import * as z from "zod/mini";

import { songSchema } from "@/lib/song";
import { type PullPage, type SyncClient, versionSchema } from "@/lib/sync";

import { readEventStream } from "./eventStream";
import { assertStatus, createRequestSender, parseBody } from "./httpClient";
import type { components, operations } from "./schema";

type Schemas = components["schemas"];

const REFUSAL_STATUSES = [400, 413, 422];
const CHANGES_PER_TASK = 10;

// `satisfies` fails to compile when the server's OpenAPI document changes one of these bodies.
const verifyResponseSchema = z.object({
  token: z.string(),
  accountId: z.string(),
}) satisfies z.ZodMiniType<Schemas["VerifyResponse"]>;

const epochResponseSchema = z.object({
  epoch: z.string(),
}) satisfies z.ZodMiniType<Schemas["PushResponse"] & Pick<Schemas["ErrorResponse"], "epoch">>;

const changeSchema = z.object({
  song: songSchema,
  version: versionSchema,
}) satisfies z.ZodMiniType<Schemas["VersionedSong"]>;

const songIdSchema = z.object({ song: z.object({ id: z.string() }) });

const pullResponseSchema = z.object({
  changes: z.array(z.unknown()),
  nextSince: z.int(),
  baseline: z.int(),
  hasMore: z.boolean(),
  epoch: z.string(),
}) satisfies z.ZodMiniType<Omit<Schemas["PullResponse"], "changes">>;

type ParsedChanges = Pick<PullPage, "changes" | "skippedSongIds">;

async function parseChanges(rawChanges: readonly unknown[]): Promise<ParsedChanges> {
  const parsed: ParsedChanges = { changes: [], skippedSongIds: [] };
  for (const [index, rawChange] of rawChanges.entries()) {
    // Validating a whole page in one task would block the UI for several frames.
    if (index > 0 && index % CHANGES_PER_TASK === 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    const result = changeSchema.safeParse(rawChange);
    if (result.success) parsed.changes.push(result.data);
    else parsed.skippedSongIds.push(parseBody(rawChange, songIdSchema).song.id);
  }
  return parsed;
}

export function createSyncClient(serverUrl: string): SyncClient {
  const baseUrl = serverUrl.replace(/\/+$/, "");
  const sendRequest = createRequestSender(baseUrl);

  return {
    async requestCode(email) {
      const data: Schemas["CodeRequest"] = { email };
      assertStatus(await sendRequest({ method: "POST", url: "/auth/request", data }), 204);
    },

    async verifyCode(email, code) {
      const data: Schemas["VerifyRequest"] = { email, code };
      const response = await sendRequest({ method: "POST", url: "/auth/verify", data });
      assertStatus(response, 200);
      return parseBody(response.data, verifyResponseSchema);
    },

    async endSession(context) {
      assertStatus(await sendRequest({ method: "DELETE", url: "/auth/session" }, context), 204);
    },

    async deleteAccount(context) {
      assertStatus(await sendRequest({ method: "DELETE", url: "/account" }, context), 204);
    },

    async pushSong(context, change) {
      const data: Schemas["VersionedSong"] = change;
      const url = `/songs/${encodeURIComponent(change.song.id)}`;
      const response = await sendRequest({ method: "PUT", url, data }, context);
      if (REFUSAL_STATUSES.includes(response.status)) return { type: "refused" };
      assertStatus(response, 200);
      return { type: "accepted", ...parseBody(response.data, epochResponseSchema) };
    },

    async pullSongs(context, position) {
      const params: operations["pull_songs"]["parameters"]["query"] = position;
      const response = await sendRequest({ method: "GET", url: "/songs", params }, context);
      if (response.status === 410) {
        return { type: "expired", ...parseBody(response.data, epochResponseSchema) };
      }
      assertStatus(response, 200);
      const page = parseBody(response.data, pullResponseSchema);
      return { type: "page", ...page, ...(await parseChanges(page.changes)) };
    },

    watchChanges: (context, onEvent) => readEventStream(`${baseUrl}/events`, context, onEvent),
  };
}

/**
 * Returns null, which makes sync unavailable, unless `serverUrl` is an https URL: plain HTTP
 * would expose the session token and the songs.
 */
export function createReleaseSyncClient(serverUrl: string | undefined): SyncClient | null {
  const trimmedUrl = serverUrl?.trim() ?? "";
  return /^https:\/\/[^\s/]\S*$/i.test(trimmedUrl) ? createSyncClient(trimmedUrl) : null;
}
