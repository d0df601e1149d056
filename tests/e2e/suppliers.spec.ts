import { takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';

test('a supplier is created, called, mailed, edited and deleted', async ({ app }) => {
  await app.open('/suppliers');
  await app.press('Add supplier');
  await app.fillFields({ Name: 'Acme', 'E-mail address': 'Sales <sales@acme.example>', Phone: '+44 (0)20 7946 0000' });
  await app.press('Save');
  await app.waitForSheetToClose();

  await app.press('Call Acme');
  expect((await takeOutboxEntry(app)).recipient).toBe('tel:+442079460000');
  await app.press('Mail Acme');
  expect((await takeOutboxEntry(app)).recipient).toBe('mailto:sales@acme.example');

  await app.press(/^Acme/);
  await app.fillFields({ Name: 'Acme Steel' });
  await app.press('Save');
  await app.waitForSheetToClose();
  await app.press(/^Acme Steel/);
  await app.press('Delete');
  await app.answerDialog('Delete');
  await expect(app.getText('No suppliers yet')).toBeVisible();
});

test('a merchant is found in the guide, and copying it asks for an e-mail address', async ({ app }) => {
  await app.open('/guide');
  await app.selectOption('Country', 'France');
  await app.selectOption('Range', 'Laser cutting');
  await expect(app.getByTestId('merchant-row')).toHaveText([/John Steel/, /Tolery/]);
  await app.fillFields({ 'Search by name or town': 'john' });
  await app.getByTestId('merchant-row').click();
  await app.answerDialog(/^Open website/);
  expect((await takeOutboxEntry(app)).recipient).toBe('https://www.john-steel.com');

  await app.getByTestId('merchant-row').click();
  await app.answerDialog('Copy to my suppliers');
  await app.press('Save');
  await expect(app.getText('Type one e-mail address')).toBeVisible();
  await app.fillFields({ 'E-mail address': 'devis@acier.example' });
  await app.press('Save');
  await expect(app.getByTestId('merchant-row')).toContainText('In my suppliers');
});

test("an online price hands over the plate's DXF and then opens the merchant's site", async ({ app }) => {
  await app.open('/plates');
  await app.loadSampleWorkshop();
  await app.getText('Pipe flange').click();
  await app.press('Export DXF');
  await app.press('Save and ask for a price');
  await app.press(/^Get a price online/);
  await app.answerDialog(/^Fractory/);
  expect(await takeOutboxEntry(app)).toMatchObject({
    kind: 'share',
    files: [{ name: expect.stringMatching(/^Pipe-flange.*\.dxf$/) }],
  });
  expect(await takeOutboxEntry(app)).toMatchObject({ kind: 'link', recipient: 'https://fractory.com' });
});
