import { adjustmentsDomain } from "@/core/adjustments/adjustments.domain";
import type { Collection } from "@/core/common/collection";
import type { Command } from "@/core/common/command";
import type { Domain } from "@/core/common/domain";
import { receiptCollection } from "@/core/common/receipt";
import { senderCursorCollection } from "@/core/common/sender";
import { tombstoneCollection } from "@/core/common/tombstone";
import { deliveryDomain } from "@/core/delivery/delivery.domain";
import { guestsDomain } from "@/core/guests/guests.domain";
import { imageCollection } from "@/core/images/models/image.model";
import { kitchenDomain } from "@/core/kitchen/kitchen.domain";
import { stationsDomain } from "@/core/kitchen/stations.domain";
import { ledgerDomain } from "@/core/ledger/ledger.domain";
import { menuDomain } from "@/core/menu/menu.domain";
import { stockDomain } from "@/core/menu/stock.domain";
import { offersDomain } from "@/core/offers/offers.domain";
import { ordersDomain } from "@/core/orders/orders.domain";
import { paymentsDomain } from "@/core/payments/payments.domain";
import { reservationsDomain } from "@/core/reservations/reservations.domain";
import { restaurantDomain } from "@/core/restaurant/restaurant.domain";
import { staffDomain } from "@/core/staff/staff.domain";
import { tablesDomain } from "@/core/tables/tables.domain";

const DOMAINS: Domain[] = [
  restaurantDomain,
  staffDomain,
  tablesDomain,
  menuDomain,
  stockDomain,
  offersDomain,
  ordersDomain,
  kitchenDomain,
  stationsDomain,
  paymentsDomain,
  adjustmentsDomain,
  reservationsDomain,
  guestsDomain,
  deliveryDomain,
  ledgerDomain,
];

export const ALL_COLLECTIONS: Collection[] = [
  receiptCollection,
  senderCursorCollection,
  tombstoneCollection,
  imageCollection,
  ...DOMAINS.flatMap(({ collections }) => collections),
];

export const ALL_COMMANDS: Command[] = DOMAINS.flatMap(({ commands }) => commands);

export function findCommand(type: string): Command | undefined {
  return ALL_COMMANDS.find((command) => command.type === type);
}
