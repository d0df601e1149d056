import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { BACKUP_MIGRATIONS, getFormatVersion } from '@/lib/backup/migrations';
import { MIGRATIONS } from '@/lib/db/migrations';
import { loadLogoDataUri } from '@/lib/suppliers';
import { createTestStorage } from '../../support/database';
import { createProjectWithLines } from '../../support/projects';
import { createInstallation } from '../../support/workshop';
import {
  createBackupBytes,
  createEditedBackupBytes,
  dumpUserRows,
  omitDeviceTables,
  restoreBytes,
} from './backupFiles';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'stalo-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function listFixtures(directory, extension) {
  const fileNames = readdirSync(`tests/fixtures/${directory}`).filter((name) => name.endsWith(extension));
  return fileNames.map((name) => `tests/fixtures/${directory}/${name}`);
}

/** The rows that the database held when the fixture was written. Later versions may add tables and columns. */
function readExpectedRows(fixturePath) {
  return JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));
}

function openDatabaseCopy(fixturePath) {
  const copyPath = join(mkdtempSync(join(temporaryDirectory, 'copy-')), basename(fixturePath));
  copyFileSync(fixturePath, copyPath);
  return createInstallation(createTestStorage(copyPath));
}

const BACKUP_PATHS = listFixtures('backups', '.stalo');
const DATABASE_PATHS = listFixtures('databases', '.db');

test('the current formats have fixtures; tests/release/writeFixtures.ts writes them', () => {
  expect(BACKUP_PATHS).toContain(`tests/fixtures/backups/version-${getFormatVersion()}.stalo`);
  expect(DATABASE_PATHS).toContain(`tests/fixtures/databases/schema-${MIGRATIONS.length}.db`);
});

describe.each(BACKUP_PATHS)('%s', (fixturePath) => {
  test('restores with every row and its logo', async () => {
    const target = await createInstallation();
    await restoreBytes(target, readFileSync(fixturePath));
    expect(dumpUserRows(target)).toMatchObject(omitDeviceTables(readExpectedRows(fixturePath)));
    expect(await loadLogoDataUri(target.store, target.files)).toMatch(/^data:image\/png;base64,iVBORw0KGg/);
  });
});

describe.each(DATABASE_PATHS)('%s', (fixturePath) => {
  test('opens with every row', async () => {
    const { storage } = await openDatabaseCopy(fixturePath);
    expect(storage.dumpRows()).toMatchObject(readExpectedRows(fixturePath));
  });

  test('migrates to the schema of a fresh install', async () => {
    const readSchema = ({ storage }) => storage.sqlite.all('select name, sql from sqlite_schema order by name');
    expect(readSchema(await openDatabaseCopy(fixturePath))).toEqual(readSchema(await createInstallation()));
  });

  test('can be backed up and restored', async () => {
    const [source, target] = [await openDatabaseCopy(fixturePath), await createInstallation()];
    await restoreBytes(target, await createBackupBytes(source));
    expect(dumpUserRows(target)).toEqual(dumpUserRows(source));
  });
});

describe('after a release that adds project.notes', () => {
  const addNotes = (rows) => ({ ...rows, project: rows.project.map((row) => ({ ...row, notes: 'migrated' })) });
  let installation;

  beforeEach(async () => {
    installation = await createInstallation();
    await createProjectWithLines(installation.store);
  });
  afterEach(() => void BACKUP_MIGRATIONS.pop());

  test('an older backup is migrated before it is checked', async () => {
    const oldBytes = await createEditedBackupBytes(installation, ({ rows }) => delete rows.project[0].notes);
    BACKUP_MIGRATIONS.push(addNotes);
    await restoreBytes(installation, oldBytes);
    expect(dumpUserRows(installation).project).toMatchObject([{ notes: 'migrated' }]);
  });

  test('a new backup is not migrated again', async () => {
    BACKUP_MIGRATIONS.push(addNotes);
    await restoreBytes(installation, await createBackupBytes(installation));
    expect(dumpUserRows(installation).project).toMatchObject([{ notes: '' }]);
  });
});
