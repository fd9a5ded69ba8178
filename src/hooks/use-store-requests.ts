import { useState } from 'react';

import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';
import { purchasePremium, restorePremium } from '../actions/premium-actions';
import { useSetSnackbar } from '../ui/snackbar-provider';

export const STORE_MESSAGES = {
  purchased: 'Premium is active. Thank you!',
  pending: 'Purchase requested',
  declined: 'The payment was declined. Nothing has changed.',
  cancelled: 'Purchase cancelled. Nothing has changed.',
  restored: 'Premium restored',
  nothingToRestore: 'No purchases to restore',
  storeUnavailable: 'Store unavailable, try later',
};

type RequestType = 'purchase' | 'restore';

interface StoreRequests {
  activeRequest: RequestType | null;
  isAwaitingApproval: boolean;
  purchaseProduct(productId: string): void;
  restorePurchases(): void;
}

/** Sends one store request at a time, and shows its outcome on whichever screen is then open. */
export function useStoreRequests(): StoreRequests {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const setSnackbar = useSetSnackbar();
  const [activeRequest, setActiveRequest] = useState<RequestType | null>(null);

  const [isAwaitingApproval, setIsAwaitingApproval] = useState(false);

  async function sendRequest(
    type: RequestType,
    request: () => Promise<keyof typeof STORE_MESSAGES>,
  ): Promise<void> {
    if (activeRequest !== null) {
      return;
    }
    setActiveRequest(type);
    await guardErrors(async () => {
      const outcome = await request();
      if (outcome === 'pending') {
        setIsAwaitingApproval(true);
      }
      setSnackbar({ text: STORE_MESSAGES[outcome], isError: outcome === 'storeUnavailable' });
    });
    setActiveRequest(null);
  }

  return {
    activeRequest,
    isAwaitingApproval,
    purchaseProduct: (productId) =>
      void sendRequest('purchase', () => purchasePremium(app, productId)),
    restorePurchases: () => void sendRequest('restore', () => restorePremium(app)),
  };
}
