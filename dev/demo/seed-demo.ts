import { randomUUID } from "node:crypto";
import { kebabCase, range } from "es-toolkit";
import type { Transaction } from "@/core/common/transaction";
import { categoryCollection } from "@/core/menu/models/category.model";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { priceRuleCollection } from "@/core/offers/models/price-rule.model";
import { getRestaurantQuery } from "@/core/restaurant/queries/restaurant.queries";
import { tableCollection } from "@/core/tables/models/table.model";
import type { FunctionServices } from "@/functions/services";
import { readQuery } from "@/functions/store/read-query";
import { runTransaction } from "@/functions/store/run-transaction";
import { DEMO_RESTAURANT_ID } from "./demo-logins";
import { DEMO_MENU } from "./demo-menu";
import { seedDemoDeliveryLinks } from "./seed-delivery";
import { seedDemoHistory } from "./seed-history";
import { createDemoProfile } from "./seed-profile";
import { createDemoReservations } from "./seed-reservations";
import { seedRestaurant } from "./seed-restaurant";

const DEMO_STOCK = [
  { name: "Paneer", unit: "kg", qtyMilli: 12_000, thresholdMilli: 2000, stockMilliPerUnit: 200 },
  { name: "Prawns", unit: "kg", qtyMilli: 750, thresholdMilli: 1000, stockMilliPerUnit: 250 },
  { name: "Cola", unit: "bottles", qtyMilli: 48_000, thresholdMilli: 12_000, stockMilliPerUnit: 1000 },
];

function createMenu(transaction: Transaction): void {
  for (const stock of DEMO_STOCK) {
    transaction.create(
      stockItemCollection,
      stockItemCollection.schema.parse({ ...stock, id: kebabCase(stock.name) }),
    );
  }
  DEMO_MENU.forEach(({ category, station, dishes }, sortIndex) => {
    const categoryId = kebabCase(category);
    transaction.create(
      categoryCollection,
      categoryCollection.schema.parse({ id: categoryId, name: category, sortIndex }),
    );
    for (const [name, rupees, diet, description, modifierGroups] of dishes) {
      const stock = DEMO_STOCK.find((candidate) => name.includes(candidate.name));
      const stockLink = stock && {
        stockItemId: kebabCase(stock.name),
        stockMilliPerUnit: stock.stockMilliPerUnit,
      };
      const fields = {
        id: kebabCase(name),
        categoryId,
        name,
        basePrice: rupees * 100,
        station,
        diet,
        description,
        modifierGroups,
      };
      transaction.create(menuItemCollection, menuItemCollection.schema.parse({ ...fields, ...stockLink }));
    }
  });
  const happyHour = {
    days: range(7),
    start: 17 * 60,
    end: 19 * 60,
    targetIds: ["drinks", "starters"],
    kind: "percent",
    value: 20,
  };
  transaction.create(
    priceRuleCollection,
    priceRuleCollection.schema.parse({ ...happyHour, id: "happy-hour", name: "Happy hour" }),
  );
}

function createTables(transaction: Transaction): void {
  for (const number of range(1, 17)) {
    const [seats, area] = [[6, 2, 4, 4][number % 4], number <= 10 ? "Main hall" : "Terrace"];
    const fields = { id: `table-${number}`, label: String(number), seats, area, qrToken: randomUUID() };
    transaction.create(tableCollection, tableCollection.schema.parse(fields));
  }
}

/** Does nothing if the demo restaurant exists. */
export async function seedDemoRestaurant(services: FunctionServices): Promise<void> {
  const [existing] = await readQuery(services, DEMO_RESTAURANT_ID, getRestaurantQuery(DEMO_RESTAURANT_ID));
  if (existing) return;
  const userIds = await seedRestaurant(services, { id: DEMO_RESTAURANT_ID, name: "Saffron Courtyard" });
  await runTransaction(services, DEMO_RESTAURANT_ID, (transaction) => {
    createDemoProfile(transaction, userIds);
    createMenu(transaction);
    createTables(transaction);
    createDemoReservations(transaction, services.clock.getTime());
  });
  await seedDemoHistory(services, userIds);
  await seedDemoDeliveryLinks(services);
}
