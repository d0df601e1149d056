import * as z from 'zod/mini';
import { runTransaction, type Store } from '../db';
import { loadCurrentCounter, raiseReferenceCounter, type ReferenceCounter } from '../requests/references';
import type { RequestKind } from '../requests/request';

/** A counter cannot be lowered again, so the limit catches a slip of the finger. */
export const MAX_NEXT_NUMBER = 99_999;

export type NextNumbers = Record<RequestKind, number>;
export type CurrentCounters = Record<RequestKind, ReferenceCounter>;

export async function loadCurrentCounters(store: Store): Promise<CurrentCounters> {
  return { quote: await loadCurrentCounter(store, 'quote'), order: await loadCurrentCounter(store, 'order') };
}

export function createNextNumbersSchema({ quote, order }: CurrentCounters): z.ZodMiniType<NextNumbers, NextNumbers> {
  const numberSchema = z.int().check(z.maximum(MAX_NEXT_NUMBER));
  return z.object({
    quote: numberSchema.check(z.minimum(quote.nextNumber)),
    order: numberSchema.check(z.minimum(order.nextNumber)),
  });
}

export function raiseCounters(store: Store, counters: CurrentCounters, nextNumbers: NextNumbers): Promise<void> {
  return runTransaction(store, async (transaction) => {
    for (const counter of Object.values(counters)) {
      await raiseReferenceCounter(transaction, { ...counter, nextNumber: nextNumbers[counter.kind] });
    }
  });
}
