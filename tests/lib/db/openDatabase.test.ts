import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@/lib/db';
import { MIGRATIONS } from '@/lib/db/migrations';
import { createTestStorage, createTestStore } from '../../support/database';
import { createProjectWithLines } from '../../support/projects';

const NEXT_MIGRATIONS = [
  ...MIGRATIONS,
  ['alter table project add column customer text', "update project set customer = 'x'"],
];

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'stalo-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

async function createFilledStorage(path?) {
  const storage = createTestStorage(path);
  await createProjectWithLines(await createTestStore(storage));
  return storage;
}

function readVersion({ sqlite }) {
  return sqlite.get('pragma user_version').user_version;
}

test('a snapshot of the old data is saved before a migration', async () => {
  const storage = await createFilledStorage();
  const rows = storage.dumpRows();
  await openDatabase(storage, NEXT_MIGRATIONS);
  expect(storage.snapshots).toEqual([{ name: `schema-${MIGRATIONS.length}`, rows }]);
});

test('a failure at any statement of a migration leaves the old data and version', async () => {
  const storage = await createFilledStorage();
  const rows = storage.dumpRows();
  for (let statementIndex = 0; ; statementIndex++) {
    storage.failAtStatement(statementIndex);
    if ((await openDatabase(storage, NEXT_MIGRATIONS)).ok) break;
    expect([storage.dumpRows(), readVersion(storage)]).toEqual([rows, MIGRATIONS.length]);
  }
  expect(readVersion(storage)).toBe(NEXT_MIGRATIONS.length);
});

test.each([
  ['newerVersion', 'a higher version number', (bytes) => bytes.writeUInt32BE(999, 60)],
  ['damaged', 'an overwritten header', (bytes) => bytes.fill(0x55, 0, 100)],
  ['damaged', 'an overwritten page', (bytes) => bytes.fill(0x55, bytes.length / 2)],
])('reports %s for a file with %s, and leaves it untouched', async (failure, _, corrupt) => {
  const path = join(directory, 'stalo.db');
  (await createFilledStorage(path)).sqlite.close();
  const bytes = readFileSync(path);
  corrupt(bytes);
  writeFileSync(path, bytes);

  expect(await openDatabase(createTestStorage(path))).toEqual({ ok: false, failure });
  expect(readFileSync(path).equals(bytes)).toBe(true);
});
