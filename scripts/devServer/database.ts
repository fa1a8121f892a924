import { Client, DatabaseError, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres@127.0.0.1:5432";
const DEFAULT_DATABASE_NAME = "fifthwise_dev";
const CONNECT_TIMEOUT_MS = 5000;
const SQLSTATE_UNKNOWN_DATABASE = "3D000";

/** Creates the development database if it is missing, and returns its address. */
export async function prepareDatabase(configuredUrl: string | undefined): Promise<string> {
  const url = new URL(configuredUrl || DEFAULT_DATABASE_URL);
  if (url.pathname.length <= 1) url.pathname = DEFAULT_DATABASE_NAME;

  try {
    await runStatement(url, "SELECT 1");
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== SQLSTATE_UNKNOWN_DATABASE) throw error;
    const name = decodeURIComponent(url.pathname.slice(1));
    const maintenanceUrl = new URL(url);
    maintenanceUrl.pathname = "postgres";
    await runStatement(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
  return url.href;
}

async function runStatement(url: URL, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
