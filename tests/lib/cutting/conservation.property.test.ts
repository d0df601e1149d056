import fc from 'fast-check';
import { deletePlan, listBars, loadPlanInputs, loadSavedPlan, savePlan, setCutTicked } from '@/lib/cutting';
import { UserError } from '@/lib/i18n';
import { deleteProject, listLines, updateLine } from '@/lib/projects';
import { addTestOffcut, createDraftPlan, listOffcutLengthsMm, planAndSave } from '../../support/cutting';
import { createTestStore } from '../../support/database';
import { createProjectWithLines } from '../../support/projects';

const INITIAL_OFFCUTS_MM = [1500, 2600, 2600, 4100];

const lineArbitrary = fc.record({
  lengthMm: fc.integer({ min: 300, max: 3500 }),
  quantity: fc.integer({ min: 1, max: 5 }),
});
const commandArbitrary = fc.record({
  kind: fc.constantFrom(
    'replan',
    'replan',
    'replan',
    'draft',
    'saveDraft',
    'tick',
    'editLine',
    'deletePlan',
    'deleteProject',
  ),
  projectIndex: fc.nat(2),
  choice: fc.nat(50),
  line: lineArbitrary,
});

function sumNumbers(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** What bars add to the offcut memory: the steel bought, less the pieces, cuts and scrap. */
function measureNetSteelMm(bars) {
  return sumNumbers(
    bars.map(({ sourceOffcutId, stockMm, pieces, count }) => {
      const cutMm = sumNumbers(pieces.map(({ lengthMm, quantity }) => quantity * (lengthMm + 3)));
      const consumedMm = stockMm - cutMm >= 500 ? cutMm : stockMm;
      return count * ((sourceOffcutId ? 0 : stockMm) - consumedMm);
    }),
  );
}

async function loadBars(store, projectId) {
  const plan = await loadSavedPlan(store, projectId);
  return plan ? listBars(plan) : [];
}

/** Runs a command on `project`. Resolves to the bars that stay cut although their plan is gone. */
async function runCommand(store, project, { kind, choice, line }) {
  const settings = { stock: [{ lengthMm: choice % 2 ? 6000 : 7500, count: null }] };
  const bars = await loadBars(store, project.id);
  if (kind === 'replan') await planAndSave(store, project.id, settings);
  if (kind === 'draft') project.draft = await createDraftPlan(store, project.id, settings);
  if (kind === 'saveDraft' && project.draft) {
    await savePlan(store, project.id, project.draft).catch((error) => expect(error).toBeInstanceOf(UserError));
  }
  if (kind === 'tick' && bars.length > 0) {
    const bar = bars[choice % bars.length];
    await setCutTicked(store, { barId: bar.id, copyIndex: choice % bar.count, cutIndex: 0 }, true);
  }
  if (kind === 'editLine') await updateLine(store, { ...(await listLines(store, project.id))[0], ...line });
  if (kind === 'deletePlan') {
    const { keptBars } = await loadPlanInputs(store, project.id);
    await deletePlan(store, project.id);
    return keptBars;
  }
  if (kind === 'deleteProject') {
    await deleteProject(store, project.id);
    project.id = (await createProjectWithLines(store, [line])).id;
    return bars;
  }
  return [];
}

test('steel is conserved over any order of saving, replanning, ticking and deleting', async () => {
  const projectLines = fc.array(fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }), {
    minLength: 3,
    maxLength: 3,
  });
  const commandList = fc.array(commandArbitrary, { minLength: 15, maxLength: 25 });
  const property = fc.asyncProperty(projectLines, commandList, async (linesByProject, commands) => {
    const store = await createTestStore();
    for (const lengthMm of INITIAL_OFFCUTS_MM) await addTestOffcut(store, lengthMm);
    const projects = [];
    for (const lines of linesByProject) projects.push({ id: (await createProjectWithLines(store, lines)).id });

    const barsWithoutPlan = [];
    for (const command of commands) {
      barsWithoutPlan.push(...(await runCommand(store, projects[command.projectIndex], command)));
      const savedBars = (await Promise.all(projects.map(({ id }) => loadBars(store, id)))).flat();
      const expectedMm = sumNumbers(INITIAL_OFFCUTS_MM) + measureNetSteelMm([...savedBars, ...barsWithoutPlan]);
      expect(sumNumbers(await listOffcutLengthsMm(store))).toBe(expectedMm);
    }
  });
  await fc.assert(property, { seed: 994, numRuns: 40 });
});
