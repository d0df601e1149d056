import type { UseQueryResult } from '@tanstack/react-query';
import {
  findRequest,
  listQuotesForSameItems,
  listRequests,
  type RankedQuote,
  rankQuotes,
  type RequestSummary,
  type SupplierRequest,
} from '@/lib/requests';
import { useStoreQuery } from '../useStoreQuery';

/** With no `projectId` it lists all requests. */
export function useRequests(projectId?: string): UseQueryResult<RequestSummary[]> {
  return useStoreQuery(['requestSummaries', projectId], (store) => listRequests(store, projectId));
}

/** The data is null if the request does not exist. */
export function useRequest(requestId: string): UseQueryResult<SupplierRequest | null> {
  return useStoreQuery(['supplierRequest', requestId], (store) => findRequest(store, requestId));
}

export function useRankedQuotes(requestId: string): RankedQuote[] {
  const query = useStoreQuery(['quotesForSameItems', requestId], (store) => listQuotesForSameItems(store, requestId));
  return rankQuotes(query.data ?? []);
}
