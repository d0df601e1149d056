import { createPlanDocument, createPlanWorking, drawBar, listBars, summarizePlan } from '@/lib/cutting';
import { formatWorking } from '@/lib/calc';
import { renderDocumentHtml } from '@/lib/documents';
import { getTranslator } from '@/lib/i18n';
import { createFormatter } from '@/lib/units';
import { CHECK_4_LINES, createDraftPlan } from '../../support/cutting';
import { createTestStore, TEST_TIME_MS } from '../../support/database';
import { listLabelFaults } from '../../support/drawing';
import { createProjectWithLines } from '../../support/projects';

const LOCALE = { translate: getTranslator('en'), formatter: createFormatter('en', 'metric') };

async function planLines(lines) {
  const store = await createTestStore();
  return createDraftPlan(store, (await createProjectWithLines(store, lines)).id);
}

test('waste is the cuts and scrap, without the reusable leftover', async () => {
  // 6 cuts of 3 mm and 2 × 294 mm of scrap.
  expect(summarizePlan((await planLines(CHECK_4_LINES)).profiles)).toMatchObject({ wasteMm: 606, reusableMm: 994 });
});

test("the working shows the fit rule with the user's values", async () => {
  const plan = await planLines(CHECK_4_LINES);
  const { working } = createPlanWorking(plan, summarizePlan(plan.profiles));
  expect(formatWorking(working, LOCALE.formatter, LOCALE.translate).find((line) => line.symbol === 'r')).toMatchObject({
    substitution: 'max(0; 6000 mm − 0 mm − 5700 mm − 6 mm)',
    result: '294 mm',
  });
});

test('a bar is drawn to scale', async () => {
  const [bar] = listBars(await planLines(CHECK_4_LINES));
  const { shapes } = drawBar(bar, { widthPx: 600, fullWidthMm: 6000, formatter: LOCALE.formatter });
  const getMarkXPx = (mark) => shapes.find((shape) => shape.text === mark).at.xPx;
  // The middles of the pieces are at 1600 mm and 4453 mm.
  expect([getMarkXPx('B'), getMarkXPx('A')]).toEqual([expect.closeTo(160, -0.6), expect.closeTo(445.3, -0.6)]);
});

test.each(['metric', 'imperial'])('%s labels stay apart and on the canvas on a narrow screen', async (units) => {
  const lines = Array.from({ length: 30 }, (_, index) => ({
    lengthMm: 15 + 5.5 * index ** 2,
    quantity: 1 + (index % 9),
    mark: `P${10 ** (index % 6)}`,
  }));
  const options = { widthPx: 288, fullWidthMm: 6000, formatter: createFormatter('en', units) };
  expect(listBars(await planLines(lines)).flatMap((bar) => listLabelFaults(drawBar(bar, options)))).toEqual([]);
});

describe('the PDF', () => {
  async function renderPlanHtml(lines, isStale = false) {
    const options = { projectName: 'Gate', language: 'en', timeMs: TEST_TIME_MS, isStale };
    return renderDocumentHtml(createPlanDocument(await planLines(lines), options, LOCALE));
  }

  test('names a line that needs a joint', async () => {
    expect(await renderPlanHtml([{ lengthMm: 7000, mark: 'B1' }])).toContain('Needs joint · B1: 3 × 7000 mm');
  });

  test('warns when the plan is stale', async () => {
    expect(await renderPlanHtml(CHECK_4_LINES, true)).toContain('The cut list has changed');
  });
});
