export interface Purchase {
  planId: string;
  /** Opaque proof that the server verifies before it grants the plan. */
  purchaseToken: string;
}

export interface Billing {
  getEntitlements(): Promise<Purchase[]>;
  purchase(planId: string): Promise<Purchase>;
  restore(): Promise<Purchase[]>;
}
