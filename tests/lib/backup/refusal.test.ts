import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { createBackupFile, readBackupFile } from '@/lib/backup';
import { createProjectWithLines } from '../../support/projects';
import { createInstallation, createWorkshop } from '../../support/workshop';
import { createBackupBytes, createEditedBackupBytes, createPickedFile } from './backupFiles';

let workshop;
let workshopBytes;
let target;
let targetRows;

beforeAll(async () => {
  workshop = await createWorkshop();
  workshopBytes = Buffer.from(await createBackupBytes(workshop));
  target = await createInstallation();
  await createProjectWithLines(target.store);
  targetRows = target.storage.dumpRows();
});

// Reading a file changes nothing, whether or not it is refused.
afterEach(() => {
  expect(target.storage.dumpRows()).toEqual(targetRows);
  expect(target.fileContents.size).toBe(0);
});

function expectRefusal(bytes, expected) {
  return expect(readBackupFile(target.store, createPickedFile(bytes))).rejects.toMatchObject(expected);
}

test('an intact backup is accepted', async () => {
  const { rows } = await readBackupFile(target.store, createPickedFile(workshopBytes));
  expect(rows.line).toHaveLength(workshop.storage.dumpRows().line.length);
});

test('the last line holds the standard CRC-32 of all lines before it', () => {
  const trailerStart = workshopBytes.lastIndexOf('{"crc32"');
  expect(JSON.parse(workshopBytes.subarray(trailerStart))).toEqual({
    crc32: crc32(workshopBytes.subarray(0, trailerStart)) | 0,
  });
});

test.each([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7\n'],
  ['a spreadsheet', 'Profile;Length\nIPE 200;6000\n'],
  ["another app's JSON", '{"format":"other-backup","version":1}\n'],
])('%s is foreign', (_, text) => expectRefusal(Buffer.from(text), { reason: 'foreign' }));

test('a later format version is refused as newer, whatever follows its header', () =>
  expectRefusal(Buffer.from('{"format":"stalo-backup","version":999}\n\0\0'), { reason: 'newerVersion' }));

test('a file past 100 MB is refused without being read', async () => {
  const file = { name: 'video.mp4', sizeBytes: 100_000_001, readBytes: jest.fn() };
  await expect(readBackupFile(target.store, file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('data that would exceed 100 MB gives a message instead of a backup that cannot be restored', async () => {
  const files = { ...workshop.files, read: async () => new Uint8Array(75_000_000) };
  await expect(createBackupFile(workshop.store, files)).rejects.toMatchObject({ messageKey: 'backup.dataTooLarge' });
});

test('a file that is truncated at the end of any line is damaged', async () => {
  const lines = workshopBytes.toString().trimEnd().split('\n');
  for (let lineCount = 1; lineCount < lines.length; lineCount++) {
    await expectRefusal(Buffer.from(`${lines.slice(0, lineCount).join('\n')}\n`), { reason: 'damaged' });
  }
});

test('a file with any one bit flipped is refused', async () => {
  const property = fc.asyncProperty(fc.nat(workshopBytes.length - 1), fc.nat(7), (byteIndex, bitIndex) => {
    const bytes = Buffer.from(workshopBytes);
    bytes[byteIndex] ^= 1 << bitIndex;
    return expectRefusal(bytes, { name: 'BackupRefusedError' });
  });
  await fc.assert(property, { seed: 32, numRuns: 200 });
});

describe('a backup with a valid checksum is damaged', () => {
  test.each([
    ['line', 'profileId', 'en-ipe-201'],
    ['line', 'gradeCode', 'S999'],
    ['line', 'lengthMm', '6000'],
    ['line', 'quantity', 0],
    ['project', 'id', '../settings'],
    ['project', 'updatedAtMs', 9e15],
    ['supplier', 'language', 'it'],
    ['company', 'logoPath', 'logos/../SQLite/stalo.db'],
    ['plate', 'geometryJson', '{}'],
    ['savedCalculation', 'valuesJson', '[]'],
    ['planBar', 'piecesJson', '[{"lengthMm":'],
    ['request', 'linesJson', '[{"profileId":"en-ipe-200"}]'],
  ])('if %s.%s is %j', async (table, column, value) => {
    const bytes = await createEditedBackupBytes(workshop, ({ rows }) => (rows[table][0][column] = value));
    await expectRefusal(bytes, { reason: 'damaged', message: `Invalid ${table}.${column}` });
  });

  test.each([
    ['a table is missing', ({ rows }) => delete rows.offcut, /list of tables/],
    ['it holds an entitlement', ({ rows }) => (rows.entitlement = [{ unlockedAtMs: 1 }]), /list of tables/],
    ['a column is unknown', ({ rows }) => (rows.project[0].colour = 'red'), /columns of project/],
    ['a setting is invalid', ({ rows }) => rows.setting.push({ key: 'units', valueJson: '"cubits"' }), /settings/],
    ['a row occurs twice', ({ rows }) => rows.line.push(rows.line[0]), /constraint of line/],
    ['a line has no project', ({ rows }) => (rows.line[0].projectId = 'missing'), /foreign key of line/],
    ['no row refers to one of its files', ({ files }) => files.set('scans/job.jpg', new Uint8Array(1)), /file path/],
  ])('if %s', async (_, edit, messagePattern) => {
    const bytes = await createEditedBackupBytes(workshop, edit);
    await expectRefusal(bytes, { reason: 'damaged', message: expect.stringMatching(messagePattern) });
  });
});
