import type { CartLine } from "../guest-protocol";

const CART_TTL_MS = 4 * 60 * 60 * 1000;
const MAX_PLACED_ORDER_IDS = 5;
const STORAGE_KEY = `cart:${location.pathname}`;

interface Cart {
  /** The idempotency key of the order that `lines` will become. */
  orderId: string;
  lines: CartLine[];
  /** The order was submitted and its outcome is unknown, so `lines` must not change. */
  isUnconfirmed: boolean;
  /** Newest first. */
  placedOrderIds: string[];
  updatedAt: number;
}

export function createRandomId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Used where the browser blocks `localStorage`. */
let memoryCart: Cart = {
  orderId: createRandomId(),
  lines: [],
  isUnconfirmed: false,
  placedOrderIds: [],
  updatedAt: 0,
};

/** Reads storage on every call, so browser tabs that scanned the same code share one cart. */
export function getCart(): Cart {
  try {
    const storedCart: Cart | null = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null");
    return storedCart && Date.now() - storedCart.updatedAt < CART_TTL_MS ? storedCart : memoryCart;
  } catch {
    return memoryCart;
  }
}

export function updateCart(fields: Partial<Cart>): void {
  memoryCart = { ...getCart(), ...fields, updatedAt: Date.now() };
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(memoryCart));
  } catch {
    // `memoryCart` keeps the cart until the page closes.
  }
}

/** Empties the cart if it holds the order `orderId`, which the server has stored. */
export function confirmOrder(orderId: string): void {
  const cart = getCart();
  if (cart.orderId !== orderId) return;
  const placedOrderIds = [orderId, ...cart.placedOrderIds].slice(0, MAX_PLACED_ORDER_IDS);
  updateCart({ orderId: createRandomId(), lines: [], isUnconfirmed: false, placedOrderIds });
}
