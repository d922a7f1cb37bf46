import { randomUUID } from "node:crypto";
import { mapAsync, range } from "es-toolkit";
import {
  deliveryLinkCollection,
  PLATFORM_IDS,
  type PlatformId,
} from "@/core/delivery/models/delivery-link.model";
import { buildStoreDetails } from "@/dev/demo/seed-delivery";
import type { FakeOrderOptions } from "@/dev/fakes/fake-delivery-orders";
import type { FailureMode, FakeStore } from "@/dev/fakes/fake-delivery-store";
import { connectStore, disconnectStore } from "@/functions/delivery/connect-store";
import { pollDeliveryLinks } from "@/functions/delivery/poll-delivery-links";
import { pollLink } from "@/functions/delivery/poll-link";
import type { FunctionServices } from "@/functions/services";
import { EmulatorRestaurant } from "./emulator-restaurant";
import { devServerUrl, getTestServices } from "./test-stack";

const SETUP_CONCURRENCY = { concurrency: 10 };

/** A new store on a fake platform of the dev server. */
export class TestStore {
  readonly id = randomUUID();

  constructor(
    readonly restaurant: EmulatorRestaurant,
    readonly platform: PlatformId = "A",
  ) {}

  static async createLinked(restaurant?: EmulatorRestaurant, platform: PlatformId = "A") {
    const store = new TestStore(restaurant ?? (await EmulatorRestaurant.createWithSampleData()), platform);
    await connectStore(
      getTestServices(),
      store.restaurant.id,
      platform,
      buildStoreDetails(platform, store.id),
    );
    return store;
  }

  /** Adds an order that no event announces. Returns its id. */
  async addOrder(options: FakeOrderOptions = {}): Promise<string> {
    return (await this.postControl("orders", JSON.stringify(options))).json();
  }

  async publishEvents(orderId: string, ...eventTypes: string[]) {
    for (const eventType of eventTypes) await this.postControl(`orders/${orderId}/${eventType}`);
  }

  async placeOrder(options?: FakeOrderOptions) {
    const orderId = await this.addOrder(options);
    await this.publishEvents(orderId, "CREATED");
    return orderId;
  }

  setFailureMode(choice: FailureMode) {
    return this.postControl("failure", new URLSearchParams({ choice }));
  }

  expireTokens() {
    return this.postControl("expire-tokens");
  }

  async getHistory(orderId: string) {
    return (await this.getState()).orders.find(({ body }) => body.id === orderId)?.history;
  }

  async listUnacknowledgedTypes() {
    return (await this.getState()).events.map(({ eventType }) => eventType);
  }

  runPoll(services: FunctionServices = getTestServices()) {
    return pollLink(services, this.restaurant.id, this.platform);
  }

  getLink() {
    return this.restaurant.getDocument(deliveryLinkCollection, this.platform);
  }

  removeLink() {
    return disconnectStore(getTestServices(), this.restaurant.id, this.platform);
  }

  private get controlsUrl() {
    return `${devServerUrl}/delivery/${this.platform}/controls/${this.id}`;
  }

  private async getState(): Promise<Pick<FakeStore, "orders" | "events">> {
    return (await fetch(this.controlsUrl)).json();
  }

  private postControl(path: string, body?: string | URLSearchParams) {
    return fetch(`${this.controlsUrl}/${path}`, { method: "POST", body, redirect: "manual" });
  }
}

/** Links `linkCount` stores, two to a restaurant. `runRound` polls every enabled link in the emulator. */
export async function preparePollingRound(linkCount: number) {
  const restaurants = await mapAsync(
    range(Math.ceil(linkCount / PLATFORM_IDS.length)),
    () => EmulatorRestaurant.createWithSampleData(),
    SETUP_CONCURRENCY,
  );
  const links = restaurants.flatMap((restaurant) =>
    PLATFORM_IDS.map((platform) => ({ restaurant, platform })),
  );
  const stores = await mapAsync(
    links.slice(0, linkCount),
    ({ restaurant, platform }) => TestStore.createLinked(restaurant, platform),
    SETUP_CONCURRENCY,
  );
  return {
    stores,
    placeOrders: () => mapAsync(stores, (store) => store.placeOrder(), SETUP_CONCURRENCY),
    runRound: () => pollDeliveryLinks(getTestServices()),
    removeLinks: () => mapAsync(stores, (store) => store.removeLink(), SETUP_CONCURRENCY),
  };
}
