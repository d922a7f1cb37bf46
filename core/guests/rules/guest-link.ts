import type { Transaction } from "@/core/common/transaction";
import type { Table } from "@/core/tables/models/table.model";
import { DEFAULT_QR_SETTINGS, type QrSettings } from "../models/qr-settings.model";
import { getTableByTokenQuery, qrSettingsQuery } from "../queries/guest.queries";

export interface GuestLink {
  token: string;
  /** `null` for the general link, which only shows the menu. */
  table: Table | null;
}

export function getGuestUrl(functionsUrl: string, restaurantId: string, token: string): string {
  return `${functionsUrl}/guest/${restaurantId}/${token}`;
}

export function getQrSettings(transaction: Transaction): QrSettings {
  return transaction.query(qrSettingsQuery)[0] ?? DEFAULT_QR_SETTINGS;
}

/** Returns `null` if `token` is unknown or has been renewed. */
export function findGuestLink(transaction: Transaction, token: string): GuestLink | null {
  const [table] = transaction.query(getTableByTokenQuery(token));
  if (table) return { token, table };
  return getQrSettings(transaction).generalToken === token ? { token, table: null } : null;
}
