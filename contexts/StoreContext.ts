import { createContext } from 'react';
import type { Store } from '@/lib/db';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}
