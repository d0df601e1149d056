import fc from 'fast-check';
import { createLargeLineList } from '@/dev/samples/largeProject';
import {
  createBackupFile,
  listRestorePoints,
  loadCurrentCounters,
  raiseCounters,
  readBackupFile,
  restoreBackup,
} from '@/lib/backup';
import { loadEntitlement } from '@/lib/billing';
import { createProject } from '@/lib/projects';
import { findRequest, listRequests, peekReference } from '@/lib/requests';
import { createRequestPdf } from '@/lib/requests/documents';
import { loadLogoDataUri, saveLogo } from '@/lib/suppliers';
import { createTestStore, expectAtomic } from '../../support/database';
import { createProjectWithLines } from '../../support/projects';
import { createTestDeviceServices } from '../../support/services/device';
import { createInstallation, createWorkshop } from '../../support/workshop';
import {
  createBackupBytes,
  createEditedBackupBytes,
  createPickedFile,
  dumpUserRows,
  restoreBytes,
  undoRestore,
} from './backupFiles';

const OWN_LOGO_URI = 'data:image/png;base64,AQID';

/** Has one project and a logo of its own. */
async function createSmallWorkshop() {
  const installation = await createInstallation();
  await createProjectWithLines(installation.store);
  await saveLogo(installation.store, installation.files, new Uint8Array([1, 2, 3]));
  return installation;
}

async function raiseNextNumbers({ store }, nextNumbers) {
  await raiseCounters(store, await loadCurrentCounters(store), nextNumbers);
}

let workshop;
let workshopBytes;

beforeAll(async () => {
  workshop = await createWorkshop();
  workshopBytes = await createBackupBytes(workshop);
});

test('the workshop of these tests has a row in every table that a backup holds', () => {
  expect(Object.entries(dumpUserRows(workshop)).filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test("a restore replaces every row with the backup's", async () => {
  const target = await createSmallWorkshop();
  await restoreBytes(target, workshopBytes);
  expect(dumpUserRows(target)).toEqual(dumpUserRows(workshop));
});

test("a request's PDF is the same after a change of logo and a restore", async () => {
  const renderFirstRequest = async ({ store, files }) => {
    const request = await findRequest(store, (await listRequests(store))[0].id);
    const { bytes } = await createRequestPdf(store, { ...createTestDeviceServices(), files }, request);
    return Buffer.from(bytes).toString();
  };
  const [source, target] = [await createWorkshop(), await createInstallation()];
  const originalPdf = await renderFirstRequest(source);
  await saveLogo(source.store, source.files, new Uint8Array([4]));
  await restoreBytes(target, await createBackupBytes(source));
  expect(await renderFirstRequest(target)).toBe(originalPdf);
});

test("a restore replaces the logo file with the backup's", async () => {
  const target = await createSmallWorkshop();
  await restoreBytes(target, workshopBytes);
  const [logoPath] = await workshop.files.list('logos');
  expect(await target.files.list('logos')).toEqual([logoPath]);
  expect([...target.fileContents.get(logoPath)]).toEqual([...workshop.fileContents.get(logoPath)]);
});

test('any text and any length come back exactly', async () => {
  const notes = fc.string({
    unit: fc.oneof(fc.constantFrom('\n', '\r', '"', "'", '\\', '\u2028'), fc.string({ unit: 'grapheme' })),
  });
  const property = fc.asyncProperty(notes, fc.double({ min: 1, max: 24_000, noNaN: true }), async (text, lengthMm) => {
    const [source, target] = [await createInstallation(), await createInstallation()];
    await createProject(source.store, { name: "'); drop table line; --", notes: text, pricePerKg: null });
    await createProjectWithLines(source.store, [{ lengthMm }]);
    await restoreBytes(target, await createBackupBytes(source));
    expect(dumpUserRows(target)).toEqual(dumpUserRows(source));
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
});

test('a table of several batches comes back whole', async () => {
  const [source, target] = [await createInstallation(), await createInstallation()];
  await createProjectWithLines(source.store, createLargeLineList(1201));
  await restoreBytes(target, await createBackupBytes(source));
  expect(dumpUserRows(target)).toEqual(dumpUserRows(source));
});

test('the file is named after the local date and time', async () => {
  const store = { ...workshop.store, getTimeMs: () => new Date(2027, 0, 8, 23, 5).getTime() };
  expect((await createBackupFile(store, workshop.files)).name).toBe('Stalo_backup_2027-01-08-2305.stalo');
});

test('a backup holds no purchase or scan balance', () => {
  expect(Buffer.from(workshopBytes).toString()).not.toMatch(/entitlement|unlockedAtMs|ScansLeft/);
});

test('neither a restore nor its undo touches the entitlement or the scan queue', async () => {
  const target = await createSmallWorkshop();
  await loadEntitlement(target.store);
  await target.files.write('scans/job.jpg', new Uint8Array([9]));
  await target.store.db
    .insertInto('scanJob')
    .values({
      id: 'job',
      serverJobId: 'job',
      kind: 'drawing',
      targetId: target.storage.dumpRows().project[0].id,
      imagePath: 'scans/job.jpg',
      status: 'queued',
      linesJson: '[]',
      mayBeCounted: 0,
      refundsLeftAtSend: 2,
      createdAtMs: 1,
    })
    .execute();
  const { entitlement, scanJob } = target.storage.dumpRows();

  await restoreBytes(target, workshopBytes);
  expect(target.storage.dumpRows()).toMatchObject({ entitlement, scanJob });
  await undoRestore(target);
  expect(target.storage.dumpRows()).toMatchObject({ entitlement, scanJob });
  expect(await target.files.list('scans')).toEqual(['scans/job.jpg']);
});

test('a restore takes the higher of each reference counter', async () => {
  const [source, target] = [await createInstallation(), await createInstallation()];
  await raiseNextNumbers(source, { quote: 40, order: 3 });
  await raiseNextNumbers(target, { quote: 7, order: 12 });
  await restoreBytes(target, await createBackupBytes(source));
  expect(await peekReference(target.store, 'quote')).toBe('Q-2027-0040');
  expect(await peekReference(target.store, 'order')).toBe('O-2027-0012');
});

test('an undo after a restart brings back every row and the logo, and lowers no counter', async () => {
  const target = await createSmallWorkshop();
  const rowsBefore = dumpUserRows(target);
  await restoreBytes(target, workshopBytes);

  const restarted = { ...target, store: await createTestStore(target.storage) };
  await undoRestore(restarted);
  expect(dumpUserRows(restarted)).toEqual({ ...rowsBefore, referenceCounter: dumpUserRows(workshop).referenceCounter });
  expect(await loadLogoDataUri(restarted.store, restarted.files)).toBe(OWN_LOGO_URI);
});

test('the data from before two wrong restores can still be brought back', async () => {
  const target = await createSmallWorkshop();
  await restoreBytes(target, workshopBytes);
  await restoreBytes(target, workshopBytes);
  await undoRestore(target, 1);
  expect(dumpUserRows(target).project).toMatchObject([{ name: 'Gate' }]);
});

test('work done after a restore survives an undo as a restore point', async () => {
  const target = await createSmallWorkshop();
  await restoreBytes(target, workshopBytes);
  await createProjectWithLines(target.store, [{}], 'Added later');
  const rowsBeforeUndo = dumpUserRows(target);
  await undoRestore(target);
  await undoRestore(target);
  expect(dumpUserRows(target)).toEqual(rowsBeforeUndo);
});

test('five restore points are kept, with their files', async () => {
  const target = await createSmallWorkshop();
  for (let restoreCount = 0; restoreCount < 7; restoreCount++) await restoreBytes(target, workshopBytes);
  expect(await listRestorePoints(target.store)).toHaveLength(5);
  expect(await target.files.list('restore-points')).toHaveLength(5);
});

test('a backup cannot overwrite the logo file that is in use', async () => {
  const target = await createSmallWorkshop();
  const bytes = await createEditedBackupBytes(target, ({ rows, files }) =>
    files.set(rows.company[0].logoPath, new Uint8Array([6])),
  );
  await restoreBytes(target, bytes);
  expect(await loadLogoDataUri(target.store, target.files)).toBe(OWN_LOGO_URI);
});

test('a storage failure at any statement of a restore leaves the old data whole', async () => {
  const { storage, store, files } = await createSmallWorkshop();
  const backup = await readBackupFile(store, createPickedFile(workshopBytes));
  const logoPathsBefore = await files.list('logos');
  await expectAtomic(storage, async () => {
    expect([...(await files.list('logos')), ...(await files.list('restore-points'))]).toEqual(logoPathsBefore);
    await restoreBackup(store, files, backup);
  });
});

test.each(['restore-points', 'logos'])('a failed write to %s leaves the old data whole', async (directory) => {
  const target = await createSmallWorkshop();
  const [rowsBefore, filesBefore] = [target.storage.dumpRows(), new Map(target.fileContents)];
  const write = async (path, bytes) => {
    await target.files.write(path, bytes);
    if (path.startsWith(directory)) throw new Error('ENOSPC');
  };
  await expect(restoreBytes({ ...target, files: { ...target.files, write } }, workshopBytes)).rejects.toThrow('ENOSPC');
  expect(target.storage.dumpRows()).toEqual(rowsBefore);
  expect(target.fileContents).toEqual(filesBefore);
});
