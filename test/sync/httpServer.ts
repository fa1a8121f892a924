import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SyncError } from "@/lib/sync";

import type { InMemoryServer } from "./inMemoryServer";

export type HttpServer = { url: string; close(): Promise<void> };

type Reply = { status: number; body?: object };

/** Serves `listener` on a free loopback port. */
export async function startHttpServer(listener: RequestListener): Promise<HttpServer> {
  const httpServer = createServer(listener).listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, "close");
    },
  };
}

/** Serves `server` over HTTP, with the real server's routes and statuses. */
export function serveInMemoryServer(server: InMemoryServer): Promise<HttpServer> {
  return startHttpServer(async (request, response) => {
    const token = request.headers.authorization?.replace("Bearer ", "") ?? "";
    try {
      if (request.url === "/events") streamEvents(server, token, response);
      else sendReply(response, await routeRequest(server, token, request));
    } catch (error) {
      sendReply(response, { status: error instanceof SyncError ? 401 : 500 });
    }
  });
}

function sendReply(response: ServerResponse, { status, body }: Reply): void {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

function streamEvents(server: InMemoryServer, token: string, response: ServerResponse): void {
  response.setHeader("Content-Type", "text/event-stream");
  const closeStream = server.openStream({
    token,
    onEvent: (revision) => response.write(`data: ${revision}\n\n`),
    onEnd: () => response.end(),
  });
  response.on("close", closeStream);
}

async function routeRequest(
  server: InMemoryServer,
  token: string,
  request: IncomingMessage,
): Promise<Reply> {
  const { pathname, searchParams } = new URL(request.url ?? "/", "http://127.0.0.1");
  const body = JSON.parse((await text(request)) || "{}");

  switch (`${request.method} ${pathname.replace(/^\/songs\/.+/, "/songs/{id}")}`) {
    case "POST /auth/request":
      server.requestCode(body.email);
      return { status: 204 };
    case "POST /auth/verify":
      return { status: 200, body: server.verifyCode(body.email, body.code) };
    case "DELETE /auth/session":
      server.endSession(token);
      return { status: 204 };
    case "DELETE /account":
      server.deleteAccount(token);
      return { status: 204 };
    case "PUT /songs/{id}": {
      const { type, ...result } = server.pushSong(token, body);
      return { status: type === "accepted" ? 200 : 422, body: result };
    }
    case "GET /songs": {
      const since = Number(searchParams.get("since"));
      const baseline = Number(searchParams.get("baseline"));
      const { type, ...result } = server.pullSongs(token, { since, baseline });
      return { status: type === "page" ? 200 : 410, body: result };
    }
    default:
      return { status: 404 };
  }
}
