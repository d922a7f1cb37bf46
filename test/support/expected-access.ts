import type { Role } from "@/core/common/permissions";

// These tables are written out on purpose. Deriving them from `core/common/permissions.ts` would test nothing.

const NOBODY: Role[] = [];
const OWNER: Role[] = ["owner"];
const MANAGERS: Role[] = ["owner", "manager"];
const HOSTS: Role[] = ["owner", "manager", "captain"];
const FLOOR_STAFF: Role[] = ["owner", "manager", "captain", "waiter"];
const KITCHEN_STAFF: Role[] = ["owner", "manager", "kitchen"];
const ALL_STAFF: Role[] = ["owner", "manager", "captain", "waiter", "kitchen"];

/** Subcollections of a restaurant. */
export const EXPECTED_READERS: Record<string, Role[]> = {
  orderLines: ALL_STAFF,
  senderCursors: ALL_STAFF,
  staff: ALL_STAFF,

  billSettings: FLOOR_STAFF,
  categories: FLOOR_STAFF,
  deliveryOrders: FLOOR_STAFF,
  guestCalls: FLOOR_STAFF,
  guestOrders: FLOOR_STAFF,
  hours: FLOOR_STAFF,
  invoices: FLOOR_STAFF,
  menuItems: FLOOR_STAFF,
  payments: FLOOR_STAFF,
  priceRules: FLOOR_STAFF,
  refunds: FLOOR_STAFF,
  reservations: FLOOR_STAFF,
  returnedLines: FLOOR_STAFF,
  stockItems: FLOOR_STAFF,
  tabContacts: FLOOR_STAFF,
  tables: FLOOR_STAFF,
  tabs: FLOOR_STAFF,
  tombstones: FLOOR_STAFF,

  reservationContacts: HOSTS,

  currentShift: MANAGERS,
  dayTotals: MANAGERS,
  deliveryLinks: MANAGERS,
  monthTotals: MANAGERS,
  promos: MANAGERS,
  qrSettings: MANAGERS,
  receipts: MANAGERS,
  shifts: MANAGERS,
  staffContacts: MANAGERS,
  stockMovements: MANAGERS,

  deletedMenuItems: NOBODY,
  // Except the user that a registration belongs to.
  devices: NOBODY,
  images: NOBODY,
  menuIndex: NOBODY,
  serialCounters: NOBODY,
  upiRequests: NOBODY,
};

export const SERVER_ONLY_TOP_LEVEL_COLLECTIONS = [
  "deliveryStoreClaims",
  "emailIndex",
  "entitlements",
  "purchaseClaims",
  "rateLimits",
  "restaurantDeletions",
  "signInCodes",
];

export const EXPECTED_COMMAND_ROLES: Record<string, Role[]> = {
  "team.transferOwnership": OWNER,

  "bill.saveSettings": MANAGERS,
  "guests.createGeneralQr": MANAGERS,
  "guests.renewQrToken": MANAGERS,
  "guests.saveQrAppearance": MANAGERS,
  "menu.addDish": MANAGERS,
  "menu.addStation": MANAGERS,
  "menu.deleteCategory": MANAGERS,
  "menu.deleteDishes": MANAGERS,
  "menu.importDishes": MANAGERS,
  "menu.moveCategory": MANAGERS,
  "menu.removeStation": MANAGERS,
  "menu.renameStation": MANAGERS,
  "menu.saveCategory": MANAGERS,
  "menu.setAvailability": MANAGERS,
  "menu.updateDish": MANAGERS,
  "offers.addClosedDates": MANAGERS,
  "offers.deletePriceRule": MANAGERS,
  "offers.deletePromo": MANAGERS,
  "offers.movePromo": MANAGERS,
  "offers.removeClosedDates": MANAGERS,
  "offers.savePriceRule": MANAGERS,
  "offers.savePromo": MANAGERS,
  "offers.setWeeklyHours": MANAGERS,
  "orders.applyDiscount": MANAGERS,
  "orders.clearReviewFlags": MANAGERS,
  "orders.compLine": MANAGERS,
  "orders.removeDiscount": MANAGERS,
  "orders.voidLine": MANAGERS,
  "payments.applyExcess": MANAGERS,
  "payments.correctMethod": MANAGERS,
  "payments.refundExcess": MANAGERS,
  "payments.refundSale": MANAGERS,
  "restaurant.updateDetails": MANAGERS,
  "shifts.changeFloat": MANAGERS,
  "shifts.closeShift": MANAGERS,
  "shifts.openShift": MANAGERS,
  "shifts.payIn": MANAGERS,
  "shifts.payOut": MANAGERS,
  "stock.addItem": MANAGERS,
  "stock.adjust": MANAGERS,
  "stock.deleteItem": MANAGERS,
  "stock.updateItem": MANAGERS,
  "tables.addTables": MANAGERS,
  "tables.removeTable": MANAGERS,
  "tables.updateTable": MANAGERS,
  "team.assignStations": MANAGERS,
  "team.assignTables": MANAGERS,
  "team.changeRole": MANAGERS,
  "team.deactivateStaff": MANAGERS,
  "team.reactivateStaff": MANAGERS,
  "team.renameStaff": MANAGERS,

  "reservations.cancel": HOSTS,
  "reservations.markNoShow": HOSTS,
  "reservations.restore": HOSTS,
  "reservations.save": HOSTS,
  "reservations.seat": HOSTS,

  "floor.openTable": FLOOR_STAFF,
  "guests.acceptOrder": FLOOR_STAFF,
  "guests.acknowledgeCall": FLOOR_STAFF,
  "guests.declineOrder": FLOOR_STAFF,
  "orders.mergeTabs": FLOOR_STAFF,
  "orders.moveLines": FLOOR_STAFF,
  "orders.moveTab": FLOOR_STAFF,
  "orders.reassignTab": FLOOR_STAFF,
  "orders.setCovers": FLOOR_STAFF,
  "payments.endTab": FLOOR_STAFF,
  "payments.removeSplit": FLOOR_STAFF,
  "payments.splitTab": FLOOR_STAFF,
  "payments.takePayment": FLOOR_STAFF,
  "pos.dismissReturnedLine": FLOOR_STAFF,
  "pos.sendOrder": FLOOR_STAFF,

  "kitchen.acknowledgeVoids": KITCHEN_STAFF,
  "kitchen.recallLines": KITCHEN_STAFF,

  "kitchen.advanceLines": ALL_STAFF,
  "kitchen.fireCourse": ALL_STAFF,
  "kitchen.recordPrint": ALL_STAFF,
};

export const EXPECTED_PROCEDURE_ACCESS: Record<string, Role[] | "anyone" | "anySignedInUser"> = {
  "auth.requestCode": "anyone",
  "auth.verifyCode": "anyone",
  "auth.deleteAccount": "anySignedInUser",
  "auth.syncAccount": "anySignedInUser",
  "billing.verifyPurchase": "anySignedInUser",
  "restaurant.create": "anySignedInUser",
  "restaurant.delete": OWNER,
  "photo.suggestDish": MANAGERS,
  "team.inviteStaff": MANAGERS,
  "upi.checkRequest": FLOOR_STAFF,
  "upi.createRequest": FLOOR_STAFF,
};
