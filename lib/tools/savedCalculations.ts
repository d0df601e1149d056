import * as z from 'zod/mini';
import type { Store } from '../db';
import type { SavedCalculationRow } from '../db/tables/calculations';
import type { Tool } from './tool';

export const MAX_CALCULATION_NAME_LENGTH = 80;

export const calculationDetailsSchema = z.object({
  name: z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_CALCULATION_NAME_LENGTH)),
});

export type CalculationSummary = Omit<SavedCalculationRow, 'valuesJson'>;
export type SavedCalculation<Values> = { id: string; name: string; values: Partial<Values> };

/** The newest first. */
export function listSavedCalculations({ db }: Store): Promise<CalculationSummary[]> {
  return db
    .selectFrom('savedCalculation')
    .select(['id', 'toolId', 'name', 'savedAtMs'])
    .orderBy('savedAtMs', 'desc')
    .orderBy('name')
    .execute();
}

export async function findSavedCalculation<Values>(
  { db }: Store,
  tool: Tool<Values>,
  id: string,
): Promise<SavedCalculation<Values> | null> {
  const row = await db
    .selectFrom('savedCalculation')
    .selectAll()
    .where('id', '=', id)
    .where('toolId', '=', tool.id)
    .executeTakeFirst();
  return row ? { id, name: row.name, values: tool.storageSchema.parse(JSON.parse(row.valuesJson)) } : null;
}

/** Replaces `previous` if the name is still its own. Another name saves a new calculation and leaves `previous` as it is. */
export async function saveCalculation<Values>(
  { db, createId, getTimeMs }: Store,
  tool: Tool<Values>,
  input: { name: string; values: Values },
  previous?: SavedCalculation<Values>,
): Promise<SavedCalculation<Values>> {
  const { name } = calculationDetailsSchema.parse(input);
  const id = previous?.name === name ? previous.id : createId();
  await db
    .replaceInto('savedCalculation')
    .values({ id, toolId: tool.id, name, valuesJson: JSON.stringify(input.values), savedAtMs: getTimeMs() })
    .execute();
  return { id, name, values: input.values };
}

export async function deleteSavedCalculation({ db }: Store, id: string): Promise<void> {
  await db.deleteFrom('savedCalculation').where('id', '=', id).execute();
}
