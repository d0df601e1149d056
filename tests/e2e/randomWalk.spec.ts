import * as fc from 'fast-check';
import { fillRoute, getSampleParams, MISSING_PARAMS, ROUTE_PATTERNS } from '../support/routes';
import { readStoredRows } from './support/sampleRows';
import { expect, test } from './support/test';

const SEEDS = process.env.WALK_SEEDS?.split(',').map(Number) ?? [235, 355];
const EPISODE_COUNT = 14;
const STEPS_PER_EPISODE = 12;

const ODD_TEXTS = [
  '',
  '0',
  '-1',
  '1',
  '45',
  '1200,5',
  '6.000',
  '1e9',
  '99999999999',
  '0,0001',
  `6’ 3½”`,
  '1/0',
  'NaN',
  '=1+1',
  '<b>Müller & Söhne</b>',
  '🔥'.repeat(150),
];
const TAP_TARGETS = 'button, [role=radio], [role=tab], [role=checkbox], [role=switch]';
const TEXT_TARGETS = 'input:not([type=checkbox], [type=file]), textarea';
/** The walk must not delete on purpose, so that a missing row is always a fault. */
const FORBIDDEN_NAMES = '^(Delete|Remove|Language|Restore)';
const PERMANENT_TABLES = ['project', 'line', 'plate', 'supplier', 'request', 'delivery', 'savedCalculation'];

const stepArbitrary = fc.record({
  kind: fc.constantFrom('tap', 'tap', 'tap', 'doubleTap', 'type', 'type'),
  targetIndex: fc.nat(9999),
  text: fc.constantFrom(...ODD_TEXTS),
});
/** An episode follows a link, takes some steps and reloads. */
const episodeArbitrary = fc.record({
  pattern: fc.constantFrom(...ROUTE_PATTERNS),
  isRecordDeleted: fc.constantFrom(false, false, false, false, true),
  steps: fc.array(stepArbitrary, { minLength: STEPS_PER_EPISODE, maxLength: STEPS_PER_EPISODE }),
});

/** Runs in the page. Scrolls to the chosen control of the top layer and returns its centre. */
function locateTarget({ selector, targetIndex, forbiddenNames }) {
  const findLast = (layerSelector) => [...document.querySelectorAll(layerSelector)].at(-1);
  const layer =
    findLast('[role=dialog]') ??
    findLast('[data-testid=outbox]') ??
    findLast('[data-testid=sheet]') ??
    findLast('[data-testid=app]');
  const targets = [...layer.querySelectorAll(selector)].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true]') &&
      !new RegExp(forbiddenNames).test(element.ariaLabel ?? element.textContent),
  );
  const target = targets[targetIndex % targets.length];
  if (!target) return null;
  target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = target.getBoundingClientRect();
  const center = { x: x + width / 2, y: y + height / 2 };
  return target.contains(document.elementFromPoint(center.x, center.y)) ? center : null;
}

async function performStep(page, { kind, targetIndex, text }) {
  const selector = kind === 'type' ? TEXT_TARGETS : TAP_TARGETS;
  const center = await page.evaluate(locateTarget, { selector, targetIndex, forbiddenNames: FORBIDDEN_NAMES });
  if (!center) return;
  await page.mouse.click(center.x, center.y, { clickCount: kind === 'doubleTap' ? 2 : 1 });
  if (kind !== 'type') return;
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Delete');
  await page.keyboard.insertText(text);
}

for (const seed of SEEDS) {
  test(`random walk ${seed} raises no error and loses no data`, async ({ app, page }) => {
    test.setTimeout(900_000);
    // With a listener, Playwright keeps the system's file dialog closed.
    page.on('filechooser', () => undefined);
    await app.open();
    await app.loadSampleWorkshop();
    const rowsBefore = await readStoredRows(app);

    for (const { pattern, isRecordDeleted, steps } of fc.sample(episodeArbitrary, {
      seed,
      numRuns: EPISODE_COUNT,
      unbiased: true,
    })) {
      await app.open(fillRoute(pattern, isRecordDeleted ? MISSING_PARAMS : getSampleParams(rowsBefore)));
      for (const step of steps) {
        await app.waitUntilIdle(200);
        await performStep(page, step);
        expect(await page.locator('body').innerText(), `${pattern}: ${JSON.stringify(step)}`).not.toMatch(
          /Something went wrong|undefined|Infinity|∞|NaN ?(mm|kg|°)/,
        );
      }
      await app.open(page.url());
    }

    const rowsAfter = await readStoredRows(app);
    for (const table of PERMANENT_TABLES) {
      const listIds = (rows) => rows[table].map(({ id }) => id);
      expect(listIds(rowsAfter), table).toEqual(expect.arrayContaining(listIds(rowsBefore)));
    }
  });
}
