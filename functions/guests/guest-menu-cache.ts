import { HOUR_MS, SECOND_MS } from "@/core/common/time";
import type { FunctionServices } from "../services";
import { runTransaction } from "../store/run-transaction";
import { ExpiringCache } from "./expiring-cache";
import { buildGuestMenu, type GuestMenu } from "./guest-menu";
import { MenuItemReader } from "./menu-item-reader";

/** An open page polls every 10 s, so it shows a change within 25 s. */
const MENU_TTL_MS = 15 * SECOND_MS;
const FULL_READ_INTERVAL_MS = HOUR_MS;
const MAX_CACHED_RESTAURANTS = 30;

/** Caches promises, so concurrent views of one restaurant share one Firestore read. */
export class GuestMenuCache {
  private readonly menus: ExpiringCache<Promise<GuestMenu>>;
  private readonly itemReaders: ExpiringCache<MenuItemReader>;

  constructor(private readonly services: FunctionServices) {
    const maxEntries = MAX_CACHED_RESTAURANTS;
    this.menus = new ExpiringCache(services.clock, { ttlMs: MENU_TTL_MS, maxEntries });
    this.itemReaders = new ExpiringCache(services.clock, { ttlMs: FULL_READ_INTERVAL_MS, maxEntries });
  }

  async getMenu(restaurantId: string): Promise<GuestMenu> {
    try {
      return await this.menus.getOrCreate(restaurantId, () => this.loadMenu(restaurantId));
    } catch (error) {
      this.invalidateMenu(restaurantId);
      throw error;
    }
  }

  invalidateMenu(restaurantId: string): void {
    this.menus.deleteEntry(restaurantId);
  }

  private async loadMenu(restaurantId: string): Promise<GuestMenu> {
    const { services } = this;
    const reader = this.itemReaders.getOrCreate(
      restaurantId,
      () => new MenuItemReader(services, restaurantId),
    );
    const items = await reader.readItems();
    return runTransaction(services, restaurantId, (transaction) =>
      buildGuestMenu(transaction, restaurantId, items, services.clock.getTime()),
    );
  }
}
