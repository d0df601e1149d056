import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { AppState, Keyboard } from 'react-native';
import { type Entitlement, loadEntitlement, syncPurchases } from '@/lib/billing';
import { useShowDialog } from './DialogContext';
import { useServices } from './ServicesContext';
import { useStore } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

const QUERY_KEY = ['entitlement'];

const RequestAccessContext = createContext<(() => Promise<boolean>) | null>(null);

export function useEntitlement(): UseQueryResult<Entitlement> {
  const store = useStore();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => loadEntitlement(store) });
}

/** Advances the trial clock and asks the store for changes: at launch, on foreground and on each store event. */
function useEntitlementSync(): void {
  const store = useStore();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const syncEntitlement = async (): Promise<void> => {
      try {
        queryClient.setQueryData(QUERY_KEY, await loadEntitlement(store));
        await syncPurchases(store, billing);
        await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      } catch (error) {
        console.error('Syncing the entitlement failed', error);
      }
    };
    void syncEntitlement();
    const unsubscribe = billing.subscribe(syncEntitlement);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncEntitlement();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [store, billing, queryClient]);
}

type EntitlementProviderProps = { paywall: ComponentType<{ onClose: () => void }>; children: ReactNode };

/** Renders its children at once: nothing waits for the entitlement or the store. */
export function EntitlementProvider({ paywall: Paywall, children }: EntitlementProviderProps): ReactElement {
  const store = useStore();
  const showDialog = useShowDialog();
  const queryClient = useQueryClient();
  const openPaywall = useRef<Promise<unknown>>(null);
  useEntitlementSync();

  const requestAccess = useCallback(async (): Promise<boolean> => {
    // Not from the cache: the trial can end while a screen is open.
    const entitlement = await loadEntitlement(store);
    if (entitlement.status !== 'locked') return true;
    queryClient.setQueryData(QUERY_KEY, entitlement);
    Keyboard.dismiss();
    // Concurrent actions share one paywall.
    openPaywall.current ??= showDialog((close) => <Paywall onClose={close} />);
    await openPaywall.current;
    openPaywall.current = null;
    return (await loadEntitlement(store)).status !== 'locked';
  }, [store, queryClient, showDialog, Paywall]);

  return <RequestAccessContext value={requestAccess}>{children}</RequestAccessContext>;
}

/** The returned function opens the paywall if the app is locked, and resolves to whether paid work may go on. */
export function useRequestAccess(): () => Promise<boolean> {
  return useRequiredContext(RequestAccessContext, 'RequestAccessContext');
}
