/**
 * Writes the sample workshop as a backup and a database in the current formats, each with a JSON dump of its rows.
 * Usage: npx tsx tests/release/writeFixtures.ts [--overwrite]
 * Pass --overwrite only while the current formats are unreleased.
 */
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { createBackupFile, recordBackupSaved } from '../../lib/backup';
import { getFormatVersion } from '../../lib/backup/migrations';
import { MIGRATIONS } from '../../lib/db/migrations';
import { createTestStorage } from '../support/database';
import { createWorkshop } from '../support/workshop';

const { values: options } = parseArgs({ options: { overwrite: { type: 'boolean' } } });

function writeFixture(path: string, bytes: Uint8Array, rows: unknown) {
  if (existsSync(path) && !options.overwrite) {
    console.log(`Kept ${path}`);
    return;
  }
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  writeFileSync(`${path}.json`, `${JSON.stringify(rows, null, 2)}\n`);
  console.log(`Wrote ${path}`);
}

async function main() {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'stalo-'));
  const databasePath = join(temporaryDirectory, 'stalo.db');
  const { storage, store, files } = await createWorkshop(createTestStorage(databasePath));
  const backupFile = await createBackupFile(store, files);
  await recordBackupSaved(store);
  const rows = storage.dumpRows();
  storage.sqlite.close();

  writeFixture(`tests/fixtures/backups/version-${getFormatVersion()}.stalo`, backupFile.bytes, rows);
  writeFixture(`tests/fixtures/databases/schema-${MIGRATIONS.length}.db`, readFileSync(databasePath), rows);
  rmSync(temporaryDirectory, { recursive: true });
}

void main();
