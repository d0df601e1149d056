import { PAYWALL_TITLE, setDay } from './support/billing';
import { takeOutboxEntry } from './support/outbox';
import { previewAndSend, readPdfImages, readPdfText, toggleDeviceSwitch } from './support/requests';
import { expect, test } from './support/test';

const YEAR = new Date().getFullYear();
const SUPPLIER_NAME = '<b>Müller & Söhne</b>';

async function addGermanSupplier(app) {
  await app.press('Choose a supplier');
  await app.answerDialog('New supplier');
  await app.fillFields({ Name: SUPPLIER_NAME, 'E-mail address': 'verkauf@mueller.example' });
  await app.selectOption('Country', 'Germany');
  await app.press('Save');
  await app.waitForSheetToClose();
}

async function openGateQuote(app) {
  await app.open();
  await app.createProject('Gate');
  await app.addLines('IPE 200', [{ length: '6000', quantity: '3', mark: 'B1' }]);
  await app.press('Request quote');
}

/** Picks a red image of 12 megapixels. */
async function chooseLargeLogo({ page }) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    Object.assign(canvas.getContext('2d'), { fillStyle: '#f00' }).fillRect(0, 0, 4000, 3000);
    return canvas.toDataURL();
  });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByLabel('Choose logo').click()]);
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  });
  await page.getByTestId('logo').waitFor();
}

async function openSampleRequest(app, reference) {
  await app.open('/requests');
  await app.loadSampleWorkshop();
  await app.press(new RegExp(reference));
}

test('check 5: a quote to a German supplier is a German mail and PDF with logo, reference and footer', async ({
  app,
}) => {
  await openGateQuote(app);
  await app.fillFields({ Remark: 'Bitte anrufen' });
  await addGermanSupplier(app);
  await app.press('Add company details');
  await app.fillFields({ 'Company name': 'De Vonk', Address: 'Ambachtsweg 12' });
  await chooseLargeLogo(app);
  await app.press('Save');
  const mail = await previewAndSend(app);

  expect(mail).toMatchObject({
    kind: 'mail',
    recipient: 'verkauf@mueller.example',
    subject: `Angebotsanfrage Q-${YEAR}-0001 – Gate`,
    body: expect.stringContaining('Sehr geehrte Damen und Herren'),
  });
  const text = await readPdfText(mail);
  for (const expected of [
    `Angebotsanfrage Q-${YEAR}-0001`,
    SUPPLIER_NAME,
    'De Vonk Ambachtsweg 12',
    'Bemerkung Bitte anrufen',
    'B1 IPE 200 S235JR 6000 mm Gerade 3 403,2 kg',
    'Erstellt mit Stalo',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/IBAN|Konto|Bank/i);
  expect(await readPdfImages(mail)).toEqual([{ widthPx: 600, heightPx: 450, firstPixel: [255, 0, 0] }]);
  await expect(app.getButton('Status: Sent')).toBeVisible();
});

test('check 6: the reference of a deleted request is not reused', async ({ app }) => {
  await openGateQuote(app);
  await addGermanSupplier(app);
  expect(await readPdfText(await previewAndSend(app))).toContain(`Q-${YEAR}-0001`);
  await app.press('More actions');
  await app.answerDialog('Delete');
  await app.answerDialog('Delete');
  await expect(app.getByTestId('line-row')).toBeVisible();
  await expect(app.getButton(/^Quotes and orders/)).toBeHidden();

  await app.page.reload();
  await app.press('Request quote');
  expect(await readPdfText(await previewAndSend(app))).toContain(`Q-${YEAR}-0002`);
});

test('a draft keeps its input and number through a failed PDF, a cancelled mail and an edit', async ({ app }) => {
  await openGateQuote(app);
  await addGermanSupplier(app);
  await app.fillFields({ Remark: 'Eilig' });
  await toggleDeviceSwitch(app, 'PDF creation');
  await app.press('Preview');
  await app.press('Send');
  await app.dismissToast('The PDF could not be made');

  await toggleDeviceSwitch(app, 'PDF creation');
  await app.press('Send');
  await takeOutboxEntry(app, 'Cancel');
  await app.dismissToast('is kept as a draft');
  await app.press('Edit');
  await app.pickRadio('Pick up');
  expect(await readPdfText(await previewAndSend(app))).toMatch(/Q-\d{4}-0001.*Selbstabholung.*Eilig/);

  await expect(app.getButton('Status: Sent')).toBeVisible();
  await app.press('Back');
  await app.press(/^Quotes and orders/);
  await expect(app.getByTestId('request-row')).toContainText(`Q-${YEAR}-0001`);
});

test('Back leads from the preview to the form, and then asks before a remark is lost', async ({ app }) => {
  await openGateQuote(app);
  await app.fillFields({ Remark: 'Urgent' });
  await app.press('Choose a supplier');
  await app.answerDialog('Merchant guide');
  await app.press(/^Aalco/);
  await app.answerDialog('Copy to my suppliers');
  await app.fillFields({ 'E-mail address': 'sales@metal.example' });
  await app.press('Save');
  await app.press(/^Wanted by/);
  await app.press('Next month');
  await app.pickRadio(/^15 /);
  await app.press('Preview');
  await expect(app.getByTestId('document-preview')).toContainText(/Q-\d{4}-0001.*Aalco.*Wanted by15 .*Urgent/s);

  await app.press('Back');
  await expect(app.getField('Remark')).toHaveValue('Urgent');
  await app.press('Back');
  await app.answerDialog('Discard');
  await expect(app.getByTestId('line-row')).toBeVisible();
});

test('with no mail account the PDF goes to the share sheet, and the app asks whether it was sent', async ({ app }) => {
  await openSampleRequest(app, `Q-${YEAR}-0001`);
  await toggleDeviceSwitch(app, 'Mail account');
  await app.press('Send to another supplier');
  await app.selectOption('Supplier', /^Muster Stahl/);
  const entry = await previewAndSend(app);
  expect(entry.kind).toBe('share');
  expect(await readPdfText(entry)).toContain(`Angebotsanfrage Q-${YEAR}-0003`);
  await app.answerDialog('Yes, sent');
  await expect(app.getByTestId('toast')).toContainText(`Q-${YEAR}-0003 sent`);
});

test('the lowest quote becomes an order that names it', async ({ app }) => {
  await openSampleRequest(app, `Q-${YEAR}-0001`);
  await app.press('Change the quoted price');
  await app.fillFields({ 'Quoted price': '199,50' });
  await app.press('Save');
  await expect(app.getByTestId('compared-quote')).toHaveText([/Voorbeeld.*Lowest price€199\.50/, /Muster.*\+€41\.50/]);
  await app.waitForSheetToClose();
  await app.press('Turn into an order');
  expect(await readPdfText(await previewAndSend(app))).toMatch(/Bestelling O-\d{4}-0002.*Onze aanvraag Q-\d{4}-0001/);
  await expect(app.getButton('Delivery check')).toBeVisible();
});

test('after the trial a request can be read, but its PDF meets the paywall', async ({ app }) => {
  await openSampleRequest(app, `Q-${YEAR}-0002`);
  await setDay(app, 31);
  await app.press(/^View the document/);
  await expect(app.getByTestId('document-preview')).toContainText('Rechteckrohr 60x40x3');
  await app.press('Open or share the PDF');
  await expect(app.getText(PAYWALL_TITLE)).toBeVisible();
});

test("an order with a project's plate has its drawing and DXF", async ({ app }) => {
  await openSampleRequest(app, `O-${YEAR}-0001`);
  await app.press('Send again');
  const mail = await takeOutboxEntry(app);
  expect(await readPdfText(mail)).toContain('Nr. 7 · Column base plate');
  expect(mail.files[1].name).toMatch(/^O-\d{4}-0001-7_Column-base-plate_.*\.dxf$/);
});

test('an order from an outdated quote can take the current list, as whole bars plus what no bar covers', async ({
  app,
}) => {
  await app.open();
  await app.loadSampleWorkshop();
  await app.openProject('Driveway gate');
  await app.addLines('IPE 200', [
    { length: '2500', quantity: '4' },
    { length: '7000', quantity: '1' },
  ]);
  await app.press(/^Quotes and orders/);
  await app.press(/^Muster Stahl/);
  await app.press('Turn into an order');
  await app.press('Use the current list');
  await app.pickRadio('Whole bars');
  await expect(app.getText('The saved plan was out of date')).toBeVisible();
  await expect(app.getText('1 × IPE 200, 7000 mm')).toBeVisible();
  expect(await readPdfText(await previewAndSend(app))).toMatch(
    /Ganze Stangen.*IPE 200 S235JR 6000 mm 2 268,8 kg.*Fixlängen.*IPE 200 S235JR 7000 mm Gerade 1 /,
  );
});
