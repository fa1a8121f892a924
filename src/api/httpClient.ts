import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type * as z from "zod/mini";

import { type RequestContext, SyncError } from "@/lib/sync";

import { createTimeoutSignal } from "./timeoutSignal";

export const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves for every HTTP status. Rejects with "unreachable" if no complete answer arrives. */
export type SendRequest = (
  config: AxiosRequestConfig,
  context?: RequestContext,
) => Promise<AxiosResponse<unknown>>;

export function createRequestSender(serverUrl: string): SendRequest {
  const instance = axios.create({ baseURL: serverUrl, validateStatus: null });

  return async (config, context) => {
    // axios's `timeout` option is an idle timeout on iOS, so a slow answer would never hit it.
    const timeout = createTimeoutSignal(REQUEST_TIMEOUT_MS, context?.signal);
    const headers = context && { Authorization: `Bearer ${context.token}` };
    try {
      return await instance.request({ ...config, headers, signal: timeout.signal });
    } catch {
      // The AxiosError is not kept as the cause, because it holds the token.
      throw new SyncError("unreachable");
    } finally {
      timeout.dispose();
    }
  };
}

/** Throws the SyncError that corresponds to the response's status, unless that is `expected`. */
export function assertStatus(response: AxiosResponse<unknown>, expected: number): void {
  switch (response.status) {
    case expected:
      return;
    case 401:
      throw new SyncError("unauthorized");
    case 422:
      throw new SyncError("invalidRequest");
    case 429:
      throw new SyncError("rateLimited", Number(response.headers["retry-after"]) || null);
    default:
      throw new SyncError("serverFailure");
  }
}

export function parseBody<T>(body: unknown, schema: z.ZodMiniType<T>): T {
  const result = schema.safeParse(body);
  if (!result.success) throw new SyncError("serverFailure");
  return result.data;
}
