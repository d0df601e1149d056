import { listBackupRecords, pickBackupFile, saveBackup } from './support/backup';
import { setDay } from './support/billing';
import { takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';

function listFilledTables(file) {
  return listBackupRecords(file).flatMap(({ table, rows }) => (rows?.length ? [table] : []));
}

test('a full workshop is backed up, reset and restored with every row', async ({ app }) => {
  await app.open('/projects');
  await app.loadSampleWorkshop();
  await app.getByTestId('project-row').first().waitFor();
  const projectTexts = await app.getByTestId('project-row').allTextContents();
  await app.open('/backup');
  const original = await saveBackup(app);
  expect(listFilledTables(original)).toEqual(
    expect.arrayContaining([
      'line',
      'offcut',
      'planBar',
      'plate',
      'savedCalculation',
      'company',
      'supplier',
      'request',
      'deliveryLine',
      'referenceCounter',
    ]),
  );

  await app.resetData();
  expect(listFilledTables(await saveBackup(app))).toEqual([]);
  await pickBackupFile(app, original);
  await expect(app.getByTestId('backupContents.projects')).toHaveText(String(projectTexts.length));
  await app.answerDialog('Replace');
  await expect(app.getByTestId('backup-outcome')).toContainText('Backup restored');

  await app.open('/backup');
  expect(listBackupRecords(await saveBackup(app))).toEqual(listBackupRecords(original));
  await app.press('Back');
  await app.openTab('Projects');
  await expect(app.getByTestId('project-row')).toHaveText(projectTexts);
});

test('on day 31 a restore works, the references can be raised, and an undo after a restart keeps them', async ({
  app,
}) => {
  await app.open('/backup');
  const emptyBackup = await saveBackup(app);
  await app.press('Back');
  await app.createProject('Gate');
  await setDay(app, 31);
  await app.open('/backup');
  await pickBackupFile(app, emptyBackup);
  await app.answerDialog('Replace');
  await expect(app.getByTestId('next-order')).toHaveText(/^O-\d{4}-0001$/);

  await app.press('Raise the numbers');
  await app.fillFields({ 'Next order': '0' });
  await app.press('Save');
  await expect(app.getText(/whole number from 1/)).toBeVisible();
  await app.fillFields({ 'Next order': '42' });
  await app.press('Save');
  await app.waitForSheetToClose();

  await app.page.reload();
  await app.getText('Back to what you had then: 1 project').click();
  await app.answerDialog('Replace');
  await expect(app.getByTestId('backup-outcome')).toContainText('Your earlier data is back');
  await expect(app.getByTestId('next-order')).toHaveText(/^O-\d{4}-0042$/);
  await app.press('Back');
  await app.openTab('Projects');
  await expect(app.getByTestId('project-row')).toContainText('Gate');
  await app.openTab('Settings');
  await expect(app.getByTestId('purchase-settings')).toContainText('Read-only');
});

test('a damaged, foreign or newer file is refused by name', async ({ app }) => {
  await app.open('/backup');
  const { bytes } = await saveBackup(app);
  for (const [file, expectedMessage] of [
    [{ name: 'half.stalo', bytes: bytes.subarray(0, 300) }, '“half.stalo” is damaged'],
    [{ name: 'quote.pdf', bytes: Buffer.from('%PDF-1.7') }, '“quote.pdf” is not a Stalo backup'],
    [
      { name: 'new.stalo', bytes: Buffer.from('{"format":"stalo-backup","version":999}\n') },
      '“new.stalo” comes from a newer',
    ],
  ] as const) {
    await pickBackupFile(app, file);
    await expect(app.getByTestId('backup-outcome')).toContainText(expectedMessage);
  }
  await expect(app.getByTestId('restore-point')).toHaveCount(0);
});

test('Settings shows the date of the last backup, and not of one that was cancelled', async ({ app }) => {
  await app.open('/settings');
  await expect(app.getByTestId('backup-settings')).toContainText('No backup yet');
  await app.getByTestId('backup-settings').click();
  await app.press('Make a backup');
  await takeOutboxEntry(app, 'Cancel');
  await app.answerDialog('No');
  await expect(app.getButton('Make a backup')).toBeEnabled();
  await expect(app.getByTestId('last-backup')).toHaveText('Never');

  await saveBackup(app);
  await app.press('Back');
  await expect(app.getByTestId('backup-settings')).toContainText(/Last backup: \d+ \w+ \d{4}/);
});
