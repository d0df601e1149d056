import { scanFirstPhoto } from './support/scan';
import { expect, test } from './support/test';

// Tall enough for the virtual list to render every row.
test.use({ viewport: { width: 390, height: 1900 } });

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.loadSampleWorkshop();
  await app.openProject('Warehouse mezzanine');
  await app.press('Delivery check');
});

function getRow(app, text) {
  return app.getByTestId('comparison-row').filter({ hasText: text });
}

test('correcting a misread length removes its difference', async ({ app }) => {
  await app.press('Scan note');
  await scanFirstPhoto(app);
  await expect(getRow(app, '1890 mm')).toContainText('6 × wrong length');

  await getRow(app, '1890 mm').getByText('Check the reading').click();
  await app.fillFields({ Length: '1,89 m' });
  await app.press('Done');
  await app.press('Save delivery');
  await expect(app.getByTestId('delivery-row')).toHaveCount(2);
  await expect(getRow(app, '1890 mm')).toContainText('As ordered');
});

test('deliveries that are ticked off by hand fill the order', async ({ app }) => {
  await app.press('Tick off by hand');
  await app.getByRole('checkbox', /HEA 160/).click();
  await app.press(/^Delivery note number/);
  await app.fillFields({ 'Delivery note number (optional)': 'PB-58290' });
  await app.press('Done');
  await app.press('Save delivery');
  await expect(app.getByTestId('delivery-row').last()).toContainText(/PB-58290.*4 pieces/);

  await app.press('Tick off by hand');
  await app.press('Tick all');
  await app.press('Save delivery');
  await expect(app.getText('Everything was delivered as ordered.')).toBeVisible();
});
