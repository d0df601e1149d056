import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import {
  type ProductId,
  purchaseProduct,
  type PurchaseResult,
  restorePurchases,
  type RestoreResult,
} from '@/lib/billing';
import { useAction } from '../useAction';

export type CheckoutResult = PurchaseResult | RestoreResult | 'notStored';
type CheckoutRequest = ProductId | 'restore';
type CheckoutAnswer = { request: CheckoutRequest; result: CheckoutResult };

export type Checkout = {
  /** The store's own price, or undefined while there is none. */
  getPrice: (productId: ProductId) => string | undefined;
  priceStatus: 'loading' | 'loaded' | 'unreachable';
  reloadPrices: () => void;
  purchase: (productId: ProductId) => void;
  restore: () => void;
  /** What the store is working on. */
  activeRequest: CheckoutRequest | undefined;
  lastAnswer: CheckoutAnswer | undefined;
};

/** Prices, purchase and restore. Results are state and not toasts, which a dialog would cover. */
export function useCheckout(): Checkout {
  const store = useStore();
  const { billing } = useServices();
  const [lastRequest, setLastRequest] = useState<CheckoutRequest>();
  const [lastAnswer, setLastAnswer] = useState<CheckoutAnswer>();
  // 'static' exempts the store from the refresh that follows every action.
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), staleTime: 'static' });

  const action = useAction('free', async (request: CheckoutRequest) => {
    setLastRequest(request);
    try {
      const result = await (request === 'restore'
        ? restorePurchases(store, billing)
        : purchaseProduct(store, billing, request));
      setLastAnswer({ request, result });
    } catch (error) {
      console.error(`Storing the result of ${request} failed`, error);
      setLastAnswer({ request, result: 'notStored' });
    }
  });
  const startRequest = (request: CheckoutRequest): void => {
    if (!action.isPending) void action.run(request);
  };
  const settledPriceStatus = products.data?.length ? 'loaded' : 'unreachable';

  return {
    getPrice: (productId) => products.data?.find(({ id }) => id === productId)?.displayPrice,
    priceStatus: products.isFetching ? 'loading' : settledPriceStatus,
    reloadPrices() {
      setLastAnswer(undefined);
      void products.refetch();
    },
    purchase: startRequest,
    restore: () => startRequest('restore'),
    activeRequest: action.isPending ? lastRequest : undefined,
    lastAnswer: action.isPending ? undefined : lastAnswer,
  };
}
