import type * as z from 'zod/mini';
import type { Store } from '../db';

/** The values that a form last had, or null if there are none that fit `schema`. */
export async function loadFormMemory<Values>(
  { db }: Store,
  formId: string,
  schema: z.ZodMiniType<Values>,
): Promise<Values | null> {
  const row = await db.selectFrom('formMemory').select('valuesJson').where('formId', '=', formId).executeTakeFirst();
  return row ? (schema.safeParse(JSON.parse(row.valuesJson)).data ?? null) : null;
}

export async function saveFormMemory({ db }: Store, formId: string, values: unknown): Promise<void> {
  await db
    .replaceInto('formMemory')
    .values({ formId, valuesJson: JSON.stringify(values) })
    .execute();
}
