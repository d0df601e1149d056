import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from '@/contexts/StoreContext';
import type { Store } from '@/lib/db';

/** Reads from the database, and again after every action. `queryKey` holds all that `read` depends on. */
export function useStoreQuery<Data>(queryKey: unknown[], read: (store: Store) => Promise<Data>): UseQueryResult<Data> {
  const store = useStore();
  return useQuery({ queryKey, queryFn: () => read(store) });
}
