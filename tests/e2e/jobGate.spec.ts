import { readDxf } from '../support/dxf';
import { takeOutboxEntry } from './support/outbox';
import { readPdfText } from './support/requests';
import { expect, test } from './support/test';

const YEAR = new Date().getFullYear();
const COMPANY_ADDRESS = 'Ambachtsweg 12\n5911 AB Venlo';

test.use({ locale: 'nl-NL', colorScheme: 'dark' });

async function submitSheet(app, buttonName) {
  await app.press(buttonName);
  await app.waitForSheetToClose();
}

async function addSupplier(app, { name, email, country }) {
  await app.press('Kies een leverancier');
  await app.answerDialog('Nieuwe leverancier');
  await app.fillFields({ Naam: name, 'E-mailadres': email });
  await app.selectOption('Land', country);
  await submitSheet(app, 'Opslaan');
}

async function sendRequest(app) {
  await app.press('Voorbeeld');
  await app.press('Versturen');
  const mail = await takeOutboxEntry(app);
  await app.dismissToast('verstuurd');
  return mail;
}

async function enterQuotedPrice(app, price) {
  await app.press('Offerteprijs noteren');
  await app.fillFields({ Offerteprijs: price });
  await submitSheet(app, 'Opslaan');
}

test('job: a driveway gate, from a mitred frame to a short delivery and the reuse of its offcuts', async ({ app }) => {
  test.slow();

  await test.step('a mitred frame of 60x40x3 starts the project', async () => {
    await app.open();
    await app.openTab('Rekenen');
    await app.press(/^Verstek/);
    await app.fillFields({ Breedte: '3000', Hoogte: '1500' });
    await app.press(/^Profiel: /);
    await app.pickProfile('koker 60x40x3');
    // The diagonal is √(3000² + 1500²).
    await expect(app.getByTestId('tool-detail')).toHaveText(['45°', '3354,1 mm']);
    await app.press('Aan project toevoegen');
    await app.fillFields({ Projectnaam: 'Inrijpoort' });
    await submitSheet(app, 'Toevoegen');
    await app.dismissToast('4 stuks toegevoegd');
  });

  await test.step('the bars are spaced in the opening of that frame', async () => {
    await app.press('Spijlen in dit kader verdelen');
    // 3000 − 2 × 60 by 1500 − 2 × 60.
    await expect(app.getField('Dagmaat')).toHaveValue('2880');
    await expect(app.getField('Vrije hoogte')).toHaveValue('1380');
    await app.press(/^Spijl: /);
    await app.pickProfile('koker 20x20x2');
    // 23 bars would leave gaps of 100.8 mm; 24 leave (2880 − 24 × 20) / 25.
    await expect(app.getByTestId('tool-answer')).toHaveText('96 mm');
    await app.press('Aan project toevoegen');
    await expect(app.getByTestId('piece-row')).toContainText('24 × 1380 mm');
    await submitSheet(app, 'Toevoegen');
    await app.dismissToast('24 stuks toegevoegd aan “Inrijpoort”');
    await app.press('Terug');
    await app.press('Terug');
  });

  await test.step('two hinge plates join the same project', async () => {
    await app.press(/^Plaat → DXF/);
    await app.fillFields({ Breedte: '150', Hoogte: '80', Dikte: '10' });
    await app.press('Gat of uitsparing toevoegen');
    await app.answerDialog('Gat');
    await app.fillFields({ 'X vanaf links': '115', Diameter: '20' });
    await app.press('Opslaan');
    await app.fillFields({ 'Naam van de plaat': 'Scharnierplaat', Aantal: '2' });
    await app.getByRole('switch', 'Deel van een project').check();
    await submitSheet(app, 'Opslaan');
    await app.press('Naar project');
    // EN 10219-2: 9 m × 4.25 kg/m + 33.12 m × 1.05 kg/m.
    // Plates: 2 × (150 × 80 − π × 10²) × 10 mm³ × 7850 kg/m³ = 1.83 kg.
    await expect(app.getText('74,9 kg')).toBeVisible();
  });

  await test.step('the cutting plan needs 8 stock bars', async () => {
    await app.press('Zaagplan');
    // The frame is 9 m long, so it needs 2. Four pieces of 1380 mm fit in 6 m, so 24 need 6.
    await expect(app.getByTestId('bars-to-buy')).toHaveText('8 staven');
    await app.press('Plan opslaan');
    await app.dismissToast('Plan opgeslagen');
    await app.press('Terug');
  });

  await test.step('a German supplier is asked for a quote on the stock bars', async () => {
    await app.press('Offerte vragen');
    await addSupplier(app, { name: 'Muster Stahl', email: 'verkauf@muster-stahlhandel.example', country: 'Duitsland' });
    await app.press('Bedrijfsgegevens invullen');
    await app.fillFields({ Bedrijfsnaam: 'Smederij De Vonk', Adres: COMPANY_ADDRESS });
    await app.press('Opslaan');
    await app.pickRadio('Bezorgen');
    await expect(app.getField('Afleveradres')).toHaveValue(COMPANY_ADDRESS);

    const mail = await sendRequest(app);
    expect(mail).toMatchObject({
      recipient: 'verkauf@muster-stahlhandel.example',
      subject: `Angebotsanfrage Q-${YEAR}-0001 – Inrijpoort`,
    });
    const pdfText = await readPdfText(mail);
    // 12 m × 4.25 kg/m and 36 m × 1.05 kg/m.
    expect(pdfText).toContain('Rechteckrohr 60x40x3 kaltgefertigt, EN 10219-2 S235JRH 6000 mm 2 51,0 kg');
    expect(pdfText).toContain('Quadratrohr 20x20x2 kaltgefertigt, EN 10219-2 S235JRH 6000 mm 6 37,8 kg');
    expect(readDxf(mail.files[1].bytes.toString())).toMatchObject({
      bounds: [0, 0, 150, 80],
      circles: [[115, 40, 20]],
    });
    await enterQuotedPrice(app, '212,50');
  });

  await test.step('the same list goes to a French supplier, whose price is lower', async () => {
    await app.press('Naar een andere leverancier sturen');
    await addSupplier(app, { name: 'Aciers Exemple', email: 'devis@aciers.example', country: 'Frankrijk' });

    const mail = await sendRequest(app);
    expect(mail.subject).toBe(`Demande de devis Q-${YEAR}-0002 – Inrijpoort`);
    expect(await readPdfText(mail)).toContain('Tube carré 20x20x2 formé à froid, EN 10219-2 S235JRH 6000 mm 6 37,8 kg');
    await enterQuotedPrice(app, '198');
    await expect(app.getByTestId('compared-quote')).toHaveText([
      /Aciers Exemple.*Laagste prijs/,
      /Muster Stahl.*\+€\s14,50/,
    ]);
  });

  await test.step('the French quote becomes the order', async () => {
    await app.press('Omzetten in bestelling');
    const mail = await sendRequest(app);
    expect(mail).toMatchObject({
      recipient: 'devis@aciers.example',
      subject: `Bon de commande O-${YEAR}-0001 – Inrijpoort`,
    });
    expect(await readPdfText(mail)).toMatch(/Q-\d{4}-0002.*Ambachtsweg 12.*60x40x3.*Scharnierplaat/);
  });

  await test.step('the delivery is one stock bar short, and the supplier is told in French', async () => {
    await app.press('Levering controleren');
    await app.press('Zelf afvinken');
    await app.press('Alles afvinken');
    await app
      .getByTestId('comparison-row')
      .getByText(/20x20x2/)
      .click();
    await app.fillFields({ Aantal: '5' });
    await submitSheet(app, 'Klaar');
    await app.press('Levering opslaan');
    await app.press('Verschillen mailen');

    const mail = await takeOutboxEntry(app);
    expect(mail.recipient).toBe('devis@aciers.example');
    expect(mail.body).toContain('Tube carré 20x20x2 formé à froid – Il en manque 1');
    await expect(app.getByTestId('received-count')).toHaveText('9 / 10');
    await expect(app.getByTestId('comparison-row').filter({ hasText: '20x20x2' })).toContainText('1 te weinig');
    await app.press('Terug');
    await expect(app.getByTestId('delivery-status')).toContainText(/Verschillen.*9 \/ 10/);
  });

  await test.step('a second project is cut from the offcuts of the frame', async () => {
    await app.open('/projects');
    await app.press('Project aanmaken');
    await app.fillFields({ Projectnaam: 'Looppoort' });
    await submitSheet(app, 'Aanmaken');
    await app.press('Regel toevoegen');
    await app.pickProfile('koker 60x40x3');
    await app.fillFields({ Lengte: '1400', Aantal: '2' });
    // Each frame bar leaves 6000 − 3000 − 1500 − 2 × 3 / cos 45°.
    await expect(app.getByTestId('offcut-warning')).toContainText('2 × 1491');
    await app.press('Toevoegen');
    await expect(app.getField('Lengte')).toBeEmpty();
    await submitSheet(app, 'Klaar');
    await app.press('Terug');
    await app.press('Zaagplan');
    await expect(app.getByTestId('bars-to-buy')).toHaveText('0 staven');
    await expect(app.getByTestId('purchase-row')).toContainText('Alles uit reststukken');
    await app.press('Plan opslaan');
    await app.dismissToast('Plan opgeslagen');
    await app.open('/offcuts');
    await expect(app.getText('Nog geen reststukken')).toBeVisible();
  });
});
