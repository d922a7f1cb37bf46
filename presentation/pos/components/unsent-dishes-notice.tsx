import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { getTabTarget, selectDraft, usePosState, usePosStore } from "../store/pos.store";

/** Counts the dishes in this device's draft for the open `tab`, and opens that draft in POS. */
export function UnsentDishesNotice({ tab }: { tab: Tab }): ReactElement | null {
  const { t } = useTranslation("pos");
  const store = usePosStore();
  const target = getTabTarget(tab);
  const dishCount = usePosState((state) => sumBy(selectDraft(state, target), ({ qty }) => qty));
  const openDraft = (): void => {
    store.setState({ target });
    router.dismissTo("/pos");
  };

  if (dishCount === 0) return null;
  return (
    <Notice tone="warning" message={t("draft.unsentCount", { count: dishCount })}>
      <Button variant="outline" label={t("draft.open")} onPress={openDraft} />
    </Notice>
  );
}
