import pTimeout from 'p-timeout';

import { getSettings, updateSettings } from '../db/settings-queries';
import { SECOND_MS, toUtcString } from '../domain/instant';
import type { Product, PurchaseOutcome } from '../services/purchase-service';
import type { AppContext } from './app-context';
import { commitWrite } from './commit';

const STORE_TIMEOUT = { milliseconds: 10 * SECOND_MS };

type RestoreOutcome = 'restored' | 'nothingToRestore' | 'storeUnavailable';

export function loadProducts(app: AppContext): Promise<Product[] | 'storeUnavailable'> {
  return callStore(app, pTimeout(app.purchases.getProducts(), STORE_TIMEOUT));
}

/** Saves the store's answer. Without one, the cached entitlement stays until it expires. */
export async function refreshPremium(app: AppContext): Promise<void> {
  const before = getSettings(app.database);
  const answer = await callStore(app, pTimeout(app.purchases.isPremiumActive(), STORE_TIMEOUT));
  const after = getSettings(app.database);
  // A purchase or a renewal that completed during the check is newer than a negative answer.
  const wasGrantedMeanwhile =
    after.premiumActive &&
    (!before.premiumActive || after.premiumCheckedAt !== before.premiumCheckedAt);
  if (answer === true || (answer === false && !wasGrantedMeanwhile)) {
    saveEntitlement(app, answer);
  }
}

/** Has no timeout: the user may spend minutes in the store's own dialog. */
export async function purchasePremium(
  app: AppContext,
  productId: string,
): Promise<PurchaseOutcome | 'storeUnavailable'> {
  app.purchaseStatus.set('inProgress');
  const outcome = await callStore(app, app.purchases.purchase(productId));
  app.purchaseStatus.set(outcome === 'pending' ? 'awaitingApproval' : 'none');
  if (outcome === 'purchased') {
    saveEntitlement(app, true);
  }
  return outcome;
}

/** An answer that comes after the timeout, such as after a sign-in, is still saved. */
export function restorePremium(app: AppContext): Promise<RestoreOutcome> {
  return pTimeout(restoreAndSave(app), {
    ...STORE_TIMEOUT,
    fallback: (): RestoreOutcome => 'storeUnavailable',
  });
}

async function restoreAndSave(app: AppContext): Promise<RestoreOutcome> {
  const answer = await callStore(app, app.purchases.restore());
  if (answer === 'storeUnavailable') {
    return answer;
  }
  saveEntitlement(app, answer);
  return answer ? 'restored' : 'nothingToRestore';
}

async function callStore<Answer>(
  app: AppContext,
  request: Promise<Answer>,
): Promise<Answer | 'storeUnavailable'> {
  try {
    return await request;
  } catch (error) {
    app.logError(error);
    return 'storeUnavailable';
  }
}

function saveEntitlement(app: AppContext, premiumActive: boolean): void {
  commitWrite(app, (nowMs) => {
    updateSettings(app.database, { premiumActive, premiumCheckedAt: toUtcString(nowMs) });
  });
}
