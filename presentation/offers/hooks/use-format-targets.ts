import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { categoriesQuery, menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";

const MAX_LISTED_NAMES = 3;

/** Returns a function that summarizes a rule's targets, or returns `null` if none of them is on the menu. */
export function useFormatTargets(): (targetIds: readonly string[]) => string | null {
  const { t } = useTranslation("offers");
  const categories = useDocuments(categoriesQuery);
  const items = useDocuments(menuItemsQuery);
  const namesById = useMemo(
    () => new Map([...categories, ...items].map(({ id, name }) => [id, name])),
    [categories, items],
  );
  return (targetIds) => {
    const names = targetIds.flatMap((id) => namesById.get(id) ?? []);
    if (names.length === 0) return null;
    const listedNames = names.slice(0, MAX_LISTED_NAMES).join(", ");
    const hiddenCount = names.length - MAX_LISTED_NAMES;
    return hiddenCount > 0 ? t("targets.andMore", { names: listedNames, hiddenCount }) : listedNames;
  };
}
