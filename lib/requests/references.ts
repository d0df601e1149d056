import { sql } from 'kysely';
import { runTransaction, type Store } from '../db/store';
import type { RequestKind } from './request';

export type ReferenceCounter = { kind: RequestKind; year: number; nextNumber: number };

const PREFIXES: Record<RequestKind, string> = { quote: 'Q', order: 'O' };

export function formatReference({ kind, year, nextNumber }: ReferenceCounter): string {
  return `${PREFIXES[kind]}-${year}-${String(nextNumber).padStart(4, '0')}`;
}

/** Each year keeps its counter for ever, so a clock that is set back continues that year's numbers. */
export async function loadCurrentCounter({ db, getTimeMs }: Store, kind: RequestKind): Promise<ReferenceCounter> {
  const year = new Date(getTimeMs()).getFullYear();
  const counter = await db
    .selectFrom('referenceCounter')
    .selectAll()
    .where('kind', '=', kind)
    .where('year', '=', year)
    .executeTakeFirst();
  return counter ?? { kind, year, nextNumber: 1 };
}

/** Sets the counter to `counter.nextNumber` unless it is already higher. */
export async function raiseReferenceCounter({ db }: Store, counter: ReferenceCounter): Promise<void> {
  await db
    .insertInto('referenceCounter')
    .values(counter)
    .onConflict((conflict) =>
      conflict.columns(['kind', 'year']).doUpdateSet({ nextNumber: sql`max(nextNumber, excluded.nextNumber)` }),
    )
    .execute();
}

/** The reference that `allocateReference` would return. Writes nothing. */
export async function peekReference(store: Store, kind: RequestKind): Promise<string> {
  return formatReference(await loadCurrentCounter(store, kind));
}

export function allocateReference(outerStore: Store, kind: RequestKind): Promise<string> {
  return runTransaction(outerStore, async (store) => {
    const counter = await loadCurrentCounter(store, kind);
    await raiseReferenceCounter(store, { ...counter, nextNumber: counter.nextNumber + 1 });
    return formatReference(counter);
  });
}
