import type { Store } from '../db';
import type { UnitSystem } from '../units';
import { findSavedCalculation, type SavedCalculation } from './savedCalculations';
import type { Slope } from './slope';
import type { Tool } from './tool';
import { loadLastSlope, loadToolMemory } from './toolMemory';

/** What a tool's form starts from. `opened` is the saved calculation that supplied `initialValues`, if any. */
export type ToolSession<Values> = {
  initialValues: Partial<Values>;
  opened?: SavedCalculation<Values>;
  lastSlope: Slope | null;
};

/** Resolves to null if `calculationId` names no saved calculation of this tool. */
export async function loadToolSession<Values>(
  store: Store,
  tool: Tool<Values>,
  units: UnitSystem,
  calculationId?: string,
): Promise<ToolSession<Values> | null> {
  const lastSlope = await loadLastSlope(store);
  if (calculationId === undefined) return { initialValues: await loadToolMemory(store, tool, units), lastSlope };
  const opened = await findSavedCalculation(store, tool, calculationId);
  return opened && { initialValues: opened.values, opened, lastSlope };
}
