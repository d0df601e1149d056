import { readPdfPages, takeOutboxEntry } from './support/outbox';
import { readPdfText, toggleDeviceSwitch } from './support/requests';
import { expect, test } from './support/test';

for (const hasExplicitPages of [false, true]) {
  test(`a long list has its header on each page and no split row (explicit pages: ${hasExplicitPages})`, async ({
    app,
  }) => {
    await app.open();
    await app.withDevPanel(() => app.press('Add 1000 lines'));
    if (hasExplicitPages) await toggleDeviceSwitch(app, 'Explicit PDF pages (iOS)');
    await app.openProject('1000 lines');
    await app.press('Project actions');
    await app.answerDialog('Share as PDF');
    const pages = await readPdfPages((await takeOutboxEntry(app)).files[0].bytes);

    const listRows = (page) => page.match(/P\d+ \w+ \S+ S\w+ \d+ mm Square \d [\d.,]+ kg/g) ?? [];
    expect(pages.flatMap(listRows)).toHaveLength(1000);
    for (const page of pages.filter((text) => listRows(text).length > 0)) {
      expect(page).toContain('No. Mark Profile Grade Length End cuts Qty Weight');
    }
  });
}

test("with no printer, the project's list is shared instead", async ({ app }) => {
  await app.open();
  await app.loadSampleWorkshop();
  await toggleDeviceSwitch(app, 'Printer');
  await app.openProject('Driveway gate');
  await app.press('Project actions');
  await app.answerDialog('Print');
  const entry = await takeOutboxEntry(app);
  expect(entry.kind).toBe('share');
  expect(await readPdfText(entry)).toMatch(/Cut list Driveway gate.*RHS 60x40x3.*Made with Stalo/);
});
