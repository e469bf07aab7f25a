import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const MISSING_DATABASE_CODE = '3D000';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (!(cause instanceof DatabaseError && cause.code === MISSING_DATABASE_CODE)) throw error;
    await executeSql(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeSql(databaseUrl: string, statement: string): Promise<void> {
  const url = new URL(databaseUrl);
  // The server's driver defaults to the system user, and pg to $USER, which can be unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const reason = cause instanceof DatabaseError ? cause.message : 'no connection';
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} (${reason}). Start it, or set DATABASE_URL in .env.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}
