import { insertRows, runTransaction, type Store } from '../../db/store';
import type { DeliveryLineRow } from '../../db/tables/scans';
import { UserError } from '../../i18n/userError';
import { type Delivery, isLineComplete } from './delivery';

/** Oldest first. */
export async function listDeliveries({ db }: Store, requestId: string): Promise<Delivery[]> {
  const deliveryQuery = db.selectFrom('delivery').where('requestId', '=', requestId);
  const rows = await deliveryQuery.selectAll().orderBy('receivedAtMs').execute();
  const lineRows = await db
    .selectFrom('deliveryLine')
    .selectAll()
    .where('deliveryId', 'in', deliveryQuery.select('id'))
    .orderBy('position')
    .execute();
  const deliveriesById = new Map<string, Delivery>(rows.map((row) => [row.id, { ...row, lines: [] }]));
  for (const { deliveryId, position, isUncertain, ...columns } of lineRows) {
    deliveriesById.get(deliveryId)?.lines.push({ ...columns, isUncertain: isUncertain === 1 });
  }
  return [...deliveriesById.values()];
}

export async function deleteDelivery({ db }: Store, deliveryId: string): Promise<void> {
  await db.deleteFrom('delivery').where('id', '=', deliveryId).execute();
}

/** Inserts or replaces `delivery`, without its incomplete lines. */
export async function saveDelivery(outerStore: Store, { lines, ...delivery }: Delivery): Promise<void> {
  const lineRows = lines.filter(isLineComplete).map((line, position): DeliveryLineRow => ({
    ...line,
    position,
    deliveryId: delivery.id,
    isUncertain: line.isUncertain ? 1 : 0,
  }));
  if (lineRows.length === 0) throw new UserError('deliveries.nothingToSave');
  await runTransaction(outerStore, async (store) => {
    await deleteDelivery(store, delivery.id);
    await insertRows(store, 'delivery', [{ ...delivery, noteNumber: delivery.noteNumber.trim() }]);
    await insertRows(store, 'deliveryLine', lineRows);
  });
}
