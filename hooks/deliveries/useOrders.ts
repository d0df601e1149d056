import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { findRequest, listRequests, type RequestSummary, type SupplierRequest } from '@/lib/requests';
import {
  compareDelivery,
  type Comparison,
  type Delivery,
  listDeliveries,
  listOrderItems,
  type OrderItem,
} from '@/lib/scan/deliveries';
import { useStoreQuery } from '../useStoreQuery';

export type OrderDeliveries = { order: SupplierRequest; items: OrderItem[]; deliveries: Delivery[] };

/** With no `projectId`, the orders of every project. */
export function useOrders(projectId?: string): UseQueryResult<RequestSummary[]> {
  return useStoreQuery(['orders', projectId], async (store) =>
    (await listRequests(store, projectId)).filter(({ kind }) => kind === 'order'),
  );
}

/** The data is null if `requestId` is not an order. */
export function useOrderDeliveries(requestId: string): UseQueryResult<OrderDeliveries | null> {
  return useStoreQuery(['orderDeliveries', requestId], async (store) => {
    const order = await findRequest(store, requestId);
    if (order?.kind !== 'order') return null;
    return { order, items: listOrderItems(order), deliveries: await listDeliveries(store, requestId) };
  });
}

/** The order against the sum of its saved deliveries. */
export function useOrderComparison({ items, deliveries }: OrderDeliveries): Comparison {
  return useMemo(() => {
    const deliveredLines = deliveries.flatMap(({ lines }) => lines);
    return compareDelivery(items, deliveredLines);
  }, [items, deliveries]);
}
