import AxeBuilder from '@axe-core/playwright';
import { fillRoute, getSampleParams, ROUTE_PATTERNS } from '../support/routes';
import { listLayoutFaults } from './support/layoutFaults';
import { readStoredRows } from './support/sampleRows';
import { expect, test } from './support/test';

const DISPLAYS = [
  { width: 320, height: 664, colorScheme: 'dark', language: 'Deutsch' },
  { width: 1024, height: 792, colorScheme: 'light', language: 'Français' },
];

async function listAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { width, height, colorScheme, language } of DISPLAYS) {
  test(`no route has a layout or accessibility fault at ${width} points, ${colorScheme}, in ${language}`, async ({
    app,
    page,
  }) => {
    test.setTimeout(900_000);
    await app.open();
    await app.loadSampleWorkshop();
    const params = getSampleParams(await readStoredRows(app));
    await app.open('/settings');
    await app.selectOption('Language', language);
    await app.getButton(new RegExp(`: ${language}$`)).waitFor();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });

    const faults = [];
    for (const pattern of ROUTE_PATTERNS) {
      await app.open(fillRoute(pattern, params));
      await app.waitUntilIdle();
      const routeFaults = [...(await listLayoutFaults(page)), ...(await listAccessibilityFaults(page))];
      faults.push(...routeFaults.map((fault) => `${pattern}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
