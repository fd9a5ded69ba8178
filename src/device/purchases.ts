import { Storage } from 'expo-sqlite/kv-store';

import type { PurchaseService } from '../services/purchase-service';

const ENTITLEMENT_KEY = 'premiumEntitlement';

async function readEntitlement(): Promise<boolean> {
  return (await Storage.getItem(ENTITLEMENT_KEY)) === 'true';
}

/** Reads the locally stored entitlement flag. It has no products and never writes the flag. */
export const purchases: PurchaseService = {
  getProducts: async () => [],

  async purchase(productId) {
    throw new Error(`Cannot purchase productId="${productId}": this build has no store adapter`);
  },

  restore: readEntitlement,
  isPremiumActive: readEntitlement,
};
