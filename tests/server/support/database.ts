import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://stalo:stalo@127.0.0.1:5432/postgres';

export async function queryDatabase(databaseUrl: string, statement: string) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `stalo_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(SERVER_URL);
  url.pathname = name;
  try {
    await queryDatabase(SERVER_URL, `create database ${name}`);
  } catch (error) {
    throw new Error(
      `Cannot create a test database on ${url.host} as role "${url.username}": ${error.message || error.code}. ` +
        'Start PostgreSQL, and set DATABASE_URL to a role with the CREATEDB privilege.',
    );
  }
  return { url: url.href, drop: () => queryDatabase(SERVER_URL, `drop database if exists ${name} with (force)`) };
}
