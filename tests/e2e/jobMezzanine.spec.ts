import { readDxf } from '../support/dxf';
import { AppDriver } from './support/appDriver';
import { DEV_PANEL_HEIGHT } from './support/environment';
import { createMezzanineWorkbook, MEZZANINE_LINES, MEZZANINE_MASS_KG } from './support/mezzanine';
import { takeOutboxEntry } from './support/outbox';
import { readPdfText } from './support/requests';
import { expect, test } from './support/test';

const YEAR = new Date().getFullYear();
/** Six plates of 340 × 320 × 25 mm with four holes of Ø 22 mm, at 7850 kg/m³. */
const BLANK_PLATES_MASS_KG = 6 * 340 * 320 * 25 * 7850e-9;
const HOLES_AREA_MM2 = 4 * Math.PI * 11 ** 2;
const PLATES_MASS_KG = BLANK_PLATES_MASS_KG - 6 * HOLES_AREA_MM2 * 25 * 7850e-9;
/** Each profile's total length, rounded up to a multiple of 6 m, is a lower bound that this list can reach. */
const BARS_MASS_KG = 18 * 30.4 + 36 * 36.1 + 96 * 15.8 + 36 * 25.3 + 24 * 9.63 + 24 * 2.552;

function formatMass(massKg: number) {
  return `${massKg.toLocaleString('de-DE', { maximumFractionDigits: 1 })} kg`;
}

async function chooseFile(app: AppDriver, buttonName: string | RegExp, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(buttonName)]);
  await chooser.setFiles(file);
}

async function sendRequest(app: AppDriver) {
  await app.press('Vorschau');
  await app.press('Senden');
  return takeOutboxEntry(app);
}

async function expectOrderContents(mail) {
  const text = await readPdfText(mail);
  expect(text).toContain(`IPE 270 S355J2 12000 mm 3 ${formatMass(36 * 36.1)}`);
  expect(text).toContain(`IPE 160 S235JR 12000 mm 8 ${formatMass(96 * 15.8)}`);
  expect(text).toContain(`S235JRH 6000 mm 4 ${formatMass(24 * 2.552)}`);
  expect(text).toContain(`Fußplatte 340 × 320 × 25 mm S355J2 6 ${formatMass(PLATES_MASS_KG)}`);
  expect(text).toContain(formatMass(BARS_MASS_KG));
  expect(readDxf(mail.files[1].bytes.toString())).toMatchObject({
    bounds: [0, 0, 340, 320],
    netArea: expect.closeTo(340 * 320 - HOLES_AREA_MM2),
  });
}

test.use({ locale: 'de-DE', viewport: { width: 1024, height: 768 + DEV_PANEL_HEIGHT } });

test('job: a mezzanine goes from a spreadsheet to an order of whole bars, and on to a new tablet', async ({
  app,
  browser,
}) => {
  test.slow();

  await test.step('import 60 lines and a plate from a spreadsheet', async () => {
    await app.open();
    await app.openTab('Projekte');
    await app.press('Liste einlesen');
    await chooseFile(app, /^Datei wählen/, createMezzanineWorkbook());
    await expect(app.getField('Projektname')).toHaveValue('Lagerbühne');
    await app.press('61 Zeilen hinzufügen');
    await expect(app.getByTestId('total-mass')).toHaveText(formatMass(MEZZANINE_MASS_KG + BLANK_PLATES_MASS_KG));
  });

  await test.step('give the imported base plates their holes', async () => {
    await app.getByTestId('plate-row').getByText('Blech 201').click();
    await expect(app.getField('Dicke')).toHaveValue('25');
    await app.press('Bohrung oder Ausschnitt hinzufügen');
    await app.answerDialog('Vier Eckbohrungen');
    await app.fillFields({ Durchmesser: '22' });
    await app.press('Speichern');
    await app.fillFields({ 'Name des Blechs': 'Fußplatte' });
    await app.press('Speichern');
    await app.waitForSheetToClose();
    await app.press('Zurück');
    await expect(app.getByTestId('total-mass')).toHaveText(formatMass(MEZZANINE_MASS_KG + PLATES_MASS_KG));
  });

  await test.step('plan the cuts on 6 m and 12 m stock', async () => {
    await app.press('Schnittplan');
    await expect(app.getText('3 Teile passen auf keine Stange')).toBeVisible();
    await app.press(/^Lagerlänge 12\sm ergänzen/);
    await expect(app.getButton(/^Stangen und Säge/)).toContainText('6000 mm, 12000 mm');
    // The merchant stocks the tube in 6 m only.
    await app.getByTestId('purchase-row').filter({ hasText: 'Rundrohr' }).click();
    await app.press('Länge 2 löschen');
    await app.press('Plan aktualisieren');
    await app.waitForSheetToClose();
    await expect(app.getByTestId('plan-quality')).toContainText('Optimal');
    await app.press('Plan speichern');
    await app.dismissToast('Plan gespeichert');
    await app.getButton('Bestellen').scrollIntoViewIfNeeded();
  });

  await test.step('share the plan as a PDF', async () => {
    await app.press('Aktionen für den Plan');
    await app.answerDialog(/PDF/);
    const entry = await takeOutboxEntry(app);
    const text = await readPdfText(entry);
    expect(text).toContain(`234 m ${formatMass(BARS_MASS_KG)}`);
    for (const { lengthMm } of MEZZANINE_LINES) expect(text).toContain(`× ${lengthMm} mm`);
  });

  await test.step('order whole bars and the plates', async () => {
    await app.press('Bestellen');
    await app.press('Lieferant wählen');
    await app.answerDialog('Neuer Lieferant');
    await app.fillFields({ Name: 'Stahlhandel Weiß', 'E-Mail-Adresse': 'verkauf@weiss.example' });
    await app.press('Speichern');
    await app.waitForSheetToClose();
    await app.press('Firmendaten eintragen');
    await app.fillFields({ Firmenname: 'Metallbau Köhler', Anschrift: 'Am Amboss 4\n44135 Dortmund' });
    await app.press('Speichern');
    await app.pickRadio('Ganze Stangen');
    const mail = await sendRequest(app);
    expect(mail).toMatchObject({
      recipient: 'verkauf@weiss.example',
      subject: `Bestellung O-${YEAR}-0001 – Lagerbühne`,
    });
    await expectOrderContents(mail);
    await expect(app.getButton('Status: Gesendet')).toBeVisible();
  });

  const backupFile = await test.step('make a backup', async () => {
    await app.open();
    await app.openTab('Optionen');
    await app.press(/^Datensicherung/);
    await app.press('Sicherung erstellen');
    const [{ name, bytes }] = (await takeOutboxEntry(app)).files;
    await app.answerDialog('Ja, gespeichert');
    await expect(app.getByTestId('backup-outcome')).toHaveText('Sicherung erstellt.');
    return { name, mimeType: 'application/octet-stream', buffer: bytes };
  });

  // A new page of the browser has its own, empty storage.
  const newApp = new AppDriver(await browser.newPage());
  await test.step('restore it on an empty app', async () => {
    await newApp.open();
    await newApp.openTab('Projekte');
    await expect(newApp.getText('Noch keine Projekte')).toBeVisible();
    await newApp.press('Sicherung wiederherstellen');
    await newApp.getByTestId('last-backup').waitFor();
    await chooseFile(newApp, 'Sicherung wiederherstellen', backupFile);
    await expect(newApp.getByTestId('backupContents.lines')).toHaveText('60');
    await newApp.answerDialog('Ersetzen');
    await expect(newApp.getByTestId('next-order')).toHaveText(`O-${YEAR}-0002`);
  });

  await test.step('the restored plan gives the same order under a new reference', async () => {
    await newApp.press('Zurück');
    await newApp.openProject('Lagerbühne');
    await newApp.press('Bestellen');
    await newApp.pickRadio('Ganze Stangen');
    const mail = await sendRequest(newApp);
    expect(mail.subject).toBe(`Bestellung O-${YEAR}-0002 – Lagerbühne`);
    await expectOrderContents(mail);
  });
  await newApp.page.close();
});
