import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { createGeneralQrCommand } from "@/core/guests/commands/create-general-qr.command";
import { qrSettingsQuery } from "@/core/guests/queries/guest.queries";
import { getGuestUrl } from "@/core/guests/rules/guest-link";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { sortTables } from "@/core/tables/rules/table-labels";
import { createId } from "@/helpers/adapters/create-id";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useServices } from "@/presentation/sync/context/app-context";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useDocuments, useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import type { QrEntry } from "../lib/qr-design";

/** Creates the token if the restaurant has none. A rejection is not retried until the next mount. */
function useGeneralToken(): string | null {
  const { documents, status } = useLiveQuery(qrSettingsQuery);
  const createGeneralQr = useEnqueueCommand(createGeneralQrCommand);
  const hasRequestedRef = useRef(false);
  const token = documents[0]?.generalToken ?? null;
  const canCreateToken = useIsOnline() && status === "ready" && token === null;
  useEffect(() => {
    if (!canCreateToken || hasRequestedRef.current) return;
    hasRequestedRef.current = true;
    void createGeneralQr({ token: createId() });
  }, [canCreateToken, createGeneralQr]);
  return token;
}

/** The general code, then one code per table. */
export function useQrEntries(): QrEntry[] {
  const { t } = useTranslation("guests");
  const { functionsUrl } = useServices();
  const { restaurantId } = useRestaurantClient();
  const generalToken = useGeneralToken();
  const tableEntries = sortTables(useDocuments(tablesQuery)).map((table) => ({
    id: table.id,
    tableId: table.id,
    title: formatTableTitle(table.label),
    caption: t("qr.tableCaption"),
    url: getGuestUrl(functionsUrl, restaurantId, table.qrToken),
  }));
  if (!generalToken) return tableEntries;
  const generalEntry = {
    id: "general",
    tableId: null,
    title: t("qr.generalTitle"),
    caption: t("qr.generalCaption"),
    url: getGuestUrl(functionsUrl, restaurantId, generalToken),
  };
  return [generalEntry, ...tableEntries];
}
