import { useState } from 'react';

import { purchasePremium, restorePremium } from '../actions/premium-actions';
import { useSetSnackbar } from '../ui/snackbar-provider';
import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';
import { useStore } from './use-store';

export const STORE_MESSAGES = {
  purchased: 'Premium is active. Thank you!',
  pending: 'Purchase requested',
  declined: 'The payment was declined. Nothing has changed.',
  cancelled: 'Purchase cancelled. Nothing has changed.',
  restored: 'Premium restored',
  nothingToRestore: 'No purchases to restore',
  storeUnavailable: 'Store unavailable, try later',
};

interface StoreRequests {
  isPurchasing: boolean;
  isAwaitingApproval: boolean;
  isRestoring: boolean;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
}

/** Shows the outcome of each store request on whichever screen is then open. */
export function useStoreRequests(): StoreRequests {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const setSnackbar = useSetSnackbar();
  const purchaseStatus = useStore(app.purchaseStatus);
  const [isRestoring, setIsRestoring] = useState(false);

  function showOutcome(request: Promise<keyof typeof STORE_MESSAGES>): Promise<void> {
    return guardErrors(async () => {
      const outcome = await request;
      setSnackbar({ text: STORE_MESSAGES[outcome], isError: outcome === 'storeUnavailable' });
    });
  }

  return {
    isPurchasing: purchaseStatus === 'inProgress',
    isAwaitingApproval: purchaseStatus === 'awaitingApproval',
    isRestoring,
    purchaseProduct: (productId) => showOutcome(purchasePremium(app, productId)),
    async restorePurchases() {
      if (!isRestoring) {
        setIsRestoring(true);
        await showOutcome(restorePremium(app));
        setIsRestoring(false);
      }
    },
  };
}
