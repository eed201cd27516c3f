export interface Payment {
  /** A pending payment waits for cash or a parent's approval, and may have no receipt yet. */
  status: 'paid' | 'pending' | 'failed' | 'cancelled';
  receipt: string | null;
}

export interface Listing {
  productId: string;
  /** As the store writes it, when the store sets the price. */
  price: string | null;
}

/** Whatever takes the money. It grants nothing: only the server's answer to a receipt does. */
export interface Billing {
  /** What can be bought here. Product ids are the server's. */
  listProducts(): Promise<Listing[]>;
  purchase(productId: string): Promise<Payment>;
  /** Payments made but not yet finished, such as one that the app did not live to hear of. */
  unfinished(): Promise<{ productId: string; receipt: string }[]>;
  /** To be called once the server has the receipt. */
  finish(receipt: string): Promise<void>;
}
