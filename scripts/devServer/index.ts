import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";

import { startMailSink } from "../../dev/mailSink";
import { prepareDatabase } from "./database";

const CARGO_ARGUMENTS = ["run", "--quiet", "--manifest-path", "server/Cargo.toml"];

/**
 * Runs the sync server and its mail sink until `signal` aborts. A failure is reported in one line
 * and never thrown, because the app works without the server.
 */
export async function runDevServer(previewPort: string, signal: AbortSignal): Promise<void> {
  let databaseUrl: string;
  try {
    databaseUrl = await prepareDatabase(process.env.DATABASE_URL);
  } catch (error) {
    reportFailure(`PostgreSQL is unreachable at DATABASE_URL (${describeError(error)})`);
    return;
  }

  const mailSink = await startMailSink(({ email, code }) => {
    console.log(`Sign-in code for ${email}: ${code}`);
  });
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: process.env.SMTP_URL || mailSink.smtpUrl,
    MAIL_FROM: process.env.MAIL_FROM || "Fifthwise <sign-in@fifthwise.test>",
    // A phone reaches the server over the LAN, as it does Metro.
    BIND_ADDRESS: process.env.BIND_ADDRESS || "0.0.0.0:8080",
    ALLOWED_ORIGINS: process.env.ALLOWED_ORIGINS || listPreviewOrigins(previewPort).join(","),
    RUST_LOG: process.env.RUST_LOG || "warn,fifthwise_server=info",
  };

  console.log("Starting the sync server. Its first build takes a few minutes.");
  try {
    // Standard input belongs to Expo's key commands.
    const server = spawn("cargo", CARGO_ARGUMENTS, { env, signal, stdio: ["ignore", 1, 2] });
    const [exitCode] = await once(server, "exit");
    if (exitCode) reportFailure(`The sync server exited with code ${exitCode}`);
  } catch (error) {
    if (!signal.aborted) reportFailure(`cargo did not start (${describeError(error)})`);
  } finally {
    await mailSink.close();
  }
}

/** The origins at which a browser can open the preview: this computer by name or by address. */
function listPreviewOrigins(port: string): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === "IPv4")
    .map((entry) => entry.address);
  return ["localhost", ...addresses].map((host) => new URL(`http://${host}:${port}`).origin);
}

function describeError(error: unknown): string {
  // A host with several addresses fails with an AggregateError, whose own message is empty.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

function reportFailure(cause: string): void {
  console.warn(`${cause}. The app runs without sync.`);
}
