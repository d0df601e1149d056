import { runTransaction, type Store } from '../db';
import { loadFormMemory, saveFormMemory } from '../settings';
import type { UnitSystem } from '../units';
import { getSlopeDeg, type Slope, slopeSchema } from './slope';
import type { Tool } from './tool';

const SLOPE_FORM_ID = 'tool.slope';

/** One memory per unit system, so that each opens with its own round numbers. */
function getFormId<Values>(tool: Tool<Values>, units: UnitSystem): string {
  return `tool.${tool.id}.${units}`;
}

/** Only the values that the user has set; the rest keep following the defaults and the settings. */
export async function loadToolMemory<Values>(
  store: Store,
  tool: Tool<Values>,
  units: UnitSystem,
): Promise<Partial<Values>> {
  return (await loadFormMemory(store, getFormId(tool, units), tool.storageSchema)) ?? {};
}

/** The last slope typed in any tool, other than level or plumb. */
export function loadLastSlope(store: Store): Promise<Slope | null> {
  return loadFormMemory(store, SLOPE_FORM_ID, slopeSchema);
}

function isSlope(value: unknown): value is Slope {
  return typeof value === 'object' && value !== null && 'runMm' in value;
}

function isInclined(slope: Slope): boolean {
  const slopeDeg = Math.abs(getSlopeDeg(slope));
  return slopeDeg > 0 && slopeDeg < 90;
}

/** Merges `changes` into what the tool opens with. */
export function updateToolMemory<Values>(
  outerStore: Store,
  tool: Tool<Values>,
  units: UnitSystem,
  changes: Partial<Values>,
): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    await saveFormMemory(store, getFormId(tool, units), { ...(await loadToolMemory(store, tool, units)), ...changes });
    const slope = Object.values(changes).filter(isSlope).find(isInclined);
    if (slope) await saveFormMemory(store, SLOPE_FORM_ID, slope);
  });
}
