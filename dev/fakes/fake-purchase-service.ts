import { type Store, updateStore } from '../../src/actions/store';
import type { Product, PurchaseService } from '../../src/services/purchase-service';
import { type KeyValueStorage, createPersistedStore } from './persisted-store';

/** Longer than the app's timeout. */
const SLOW_RESPONSE_MS = 15_000;

const PRODUCTS: Product[] = [
  { id: 'premium_yearly', period: 'yearly', price: '$7.99' },
  { id: 'premium_monthly', period: 'monthly', price: '$0.99' },
];

export type StoreMode =
  'online' | 'offline' | 'slow' | 'declined' | 'cancelled' | 'pending' | 'noProducts';

interface FakePurchaseState {
  mode: StoreMode;
  isEntitled: boolean;
}

export interface FakePurchaseService extends PurchaseService {
  state: Store<FakePurchaseState>;
}

export function createFakePurchaseService(storage: KeyValueStorage): FakePurchaseService {
  const state = createPersistedStore<FakePurchaseState>(storage, 'purchases', {
    mode: 'online',
    isEntitled: false,
  });

  /** Resolves to the state at the time of the request, as a delayed response would. */
  async function sendRequest(): Promise<FakePurchaseState> {
    const response = state.get();
    if (response.mode === 'offline') {
      throw new Error('Cannot reach the store: mode is "offline"');
    }
    if (response.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return response;
  }

  return {
    state,
    getProducts: async () => ((await sendRequest()).mode === 'noProducts' ? [] : PRODUCTS),
    async purchase() {
      const { mode } = await sendRequest();
      if (mode === 'declined' || mode === 'cancelled' || mode === 'pending') {
        return mode;
      }
      updateStore(state, { isEntitled: true });
      return 'purchased';
    },
    restore: async () => (await sendRequest()).isEntitled,
    isPremiumActive: async () => (await sendRequest()).isEntitled,
  };
}
