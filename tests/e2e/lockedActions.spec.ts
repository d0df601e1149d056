import { OPEN_SCAN_ACTIONS, ORDERING_ACTIONS, SCAN_ACTIONS } from './lockedActions/ordering';
import { CUTTING_ACTIONS, PROJECT_ACTIONS } from './lockedActions/projects';
import { PLATE_ACTIONS, TOOL_ACTIONS } from './lockedActions/tools';
import { listBackupRecords, saveBackup } from './support/backup';
import { PAYWALL_TITLE, setDay, triggerStoreEvent } from './support/billing';
import { expect, test } from './support/test';

const ACTIONS_BY_AREA = {
  project: PROJECT_ACTIONS,
  cutting: CUTTING_ACTIONS,
  ordering: ORDERING_ACTIONS,
  scan: SCAN_ACTIONS,
  'open scan': OPEN_SCAN_ACTIONS,
  tool: TOOL_ACTIONS,
  plate: PLATE_ACTIONS,
};

/** All stored work. Viewing alone updates the form memory and the recent profiles. */
async function dumpWork(app) {
  await app.open('/backup');
  return listBackupRecords(await saveBackup(app)).filter(
    ({ table }) => !['formMemory', 'profileBookmark'].includes(table),
  );
}

async function resolvePaths(app, declaredActions) {
  const actions = [];
  for (const { path, ...action } of declaredActions) {
    if (typeof path === 'function') await path(app);
    actions.push({ ...action, path: typeof path === 'function' ? app.page.url() : path });
  }
  return actions;
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
// Tall enough for a virtual list to render every row.
test.use({ viewport: { width: 390, height: 1400 } });

for (const [area, declaredActions] of Object.entries(ACTIONS_BY_AREA)) {
  test(`every ${area} action is locked on day 31, and works after the purchase is restored`, async ({ app }) => {
    test.slow();
    await app.open();
    await app.loadSampleWorkshop();
    const actions = await resolvePaths(app, declaredActions);
    await setDay(app, 31);
    await triggerStoreEvent(app, 'Buy on other device');
    const workBefore = await dumpWork(app);

    for (const { name, path, start } of actions) {
      await test.step(`locked: ${name}`, async () => {
        await app.open(path);
        await start(app);
        await expect(app.getText(PAYWALL_TITLE)).toBeVisible();
        await app.answerDialog('Not now');
        await expect(app.page.getByTestId('outbox-kind')).toHaveCount(0);
      });
    }
    expect(await dumpWork(app)).toEqual(workBefore);

    for (const [index, { name, path, start, expectDone }] of actions.entries()) {
      await test.step(`unlocked: ${name}`, async () => {
        await app.open(path);
        await start(app);
        if (index === 0) await app.answerDialog('Restore purchase');
        await expectDone(app);
      });
    }
  });
}
