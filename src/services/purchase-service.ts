export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  /** Formatted by the store, in the user's currency. */
  price: string;
}

/** `pending` means that the store awaits an approval, such as a parent's or a bank's. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'declined' | 'cancelled';

/** Every call rejects when the store is unreachable. */
export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Resolves to whether Premium is active after the restore. */
  restore(): Promise<boolean>;
  isPremiumActive(): Promise<boolean>;
}
