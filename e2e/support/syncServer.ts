import { type ChildProcess, execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { promisify } from "node:util";

import { startMailSink } from "@dev/mailSink";
import { Client } from "pg";

const POSTGRES_URL = process.env.DATABASE_URL || "postgres://postgres@127.0.0.1:5432";
const CARGO_ARGUMENTS = ["run", "--quiet", "--manifest-path", "server/Cargo.toml"];

/** The first start compiles the server. */
export const SERVER_BUILD_TIMEOUT_MS = 900_000;

export type SyncServer = {
  url: string;
  getMailedCode(email: string): string;
  /** Runs the server's subcommand that follows a database restore. */
  rotateEpoch(): Promise<void>;
  close(): Promise<void>;
};

async function runStatement(statement: string): Promise<void> {
  const client = new Client({ connectionString: toDatabaseUrl("postgres") });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function toDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

function readListeningUrl(log: Readable): Promise<string> {
  const lines: string[] = [];
  return new Promise((resolve, reject) => {
    createInterface(log)
      .on("line", (line) => {
        lines.push(line);
        const url = /listening on (http:\/\/[\d.:]+)/.exec(line)?.[1];
        if (url) resolve(url);
      })
      .on("close", () => reject(new Error(`The sync server exited:\n${lines.join("\n")}`)));
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill();
  await once(child, "exit");
}

/** Starts the real server on a free port, with a new database and a mail sink of its own. */
export async function startSyncServer(allowedOrigin = ""): Promise<SyncServer> {
  const databaseName = `fifthwise_e2e_${randomUUID().replaceAll("-", "")}`;
  await runStatement(`CREATE DATABASE ${databaseName}`);
  const codesByEmail = new Map<string, string>();
  const mailSink = await startMailSink(({ email, code }) => codesByEmail.set(email, code));
  const env = {
    ...process.env,
    DATABASE_URL: toDatabaseUrl(databaseName),
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: "sign-in@fifthwise.test",
    BIND_ADDRESS: "127.0.0.1:0",
    ALLOWED_ORIGINS: allowedOrigin,
    RUST_LOG: "warn,fifthwise_server::application=info",
  };
  const child = spawn("cargo", CARGO_ARGUMENTS, { env, stdio: ["ignore", "ignore", "pipe"] });

  async function close(): Promise<void> {
    await stopProcess(child);
    await mailSink.close();
    await runStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  }

  const url = await readListeningUrl(child.stderr).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  return {
    url,
    close,
    getMailedCode(email) {
      const code = codesByEmail.get(email);
      if (!code) throw new Error(`No sign-in mail was sent to email ${email}`);
      return code;
    },
    async rotateEpoch() {
      await promisify(execFile)("cargo", [...CARGO_ARGUMENTS, "rotate-epoch"], { env });
    },
  };
}
