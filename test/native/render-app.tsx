import { router, type Href } from "expo-router";
import { act, renderRouter } from "expo-router/testing-library";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { createDeferredBackend } from "@/core/sync/deferred-backend";
import { createSpeechRecognizer } from "@/helpers/adapters/speech/speech-recognizer";
import { AppRoot, createAppQueryClient } from "@/presentation/shell/components/app-root";
import { MemoryBackend } from "../support/memory-backend";
import { MemoryRestaurant } from "../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder, linkStock } from "../support/sample-data";

/** A restaurant with a stock item, one paid tab, and the open tab `open-tab` on table 1. */
export function createBusyRestaurant() {
  const restaurant = new MemoryRestaurant();
  restaurant.now = Date.now();
  restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 20));
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("paid-tab", [buildLine("dal")]));
  restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("paid-tab", 26_250));
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("open-tab", [buildLine("tikka")]));
  return restaurant;
}

export function renderApp(restaurant: MemoryRestaurant, userId: string | null) {
  const services = {
    backend: createDeferredBackend(() => new MemoryBackend(restaurant, userId)),
    functionsUrl: "http://127.0.0.1",
    speechRecognizer: createSpeechRecognizer(),
  };
  const queryClient = createAppQueryClient();
  return renderRouter("app", {
    wrapper: ({ children }) => (
      <AppRoot services={services} queryClient={queryClient}>
        {children}
      </AppRoot>
    ),
  });
}

export function navigateTo(href: string) {
  return act(async () => router.navigate(href as Href));
}
