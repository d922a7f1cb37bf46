import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { writeMenuCsv } from "@/core/menu/rules/write-menu-csv";
import { shareFile } from "@/helpers/adapters/share/share-file";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { ActionSheet, type SheetAction } from "@/presentation/theme/components/action-sheet";
import { useMenu } from "../hooks/use-menu";

const SCREEN_LINKS = [
  { name: "categories", icon: "list-outline", href: "/menu/categories" },
  { name: "stations", icon: "flame-outline", href: "/menu/stations" },
  { name: "import", icon: "download-outline", href: "/menu/import" },
] as const;

export function MenuToolsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("menu");
  const { currency } = useRestaurant();
  const menu = useMenu();

  const exportMenu = (): void => {
    const content = writeMenuCsv(menu, currency);
    shareFile({ name: "menu.csv", mimeType: "text/csv", content, encoding: "utf8" }).catch(showErrorToast);
  };
  const actions: SheetAction[] = [
    ...SCREEN_LINKS.map(({ name, icon, href }) => ({
      title: t(`${name}.title`),
      subtitle: t(`${name}.subtitle`),
      icon,
      onPress: () => router.navigate(href),
    })),
    {
      title: t("export.title"),
      subtitle: t("export.subtitle"),
      icon: "share-outline",
      disabled: menu.items.length === 0,
      onPress: exportMenu,
    },
  ];
  return <ActionSheet title={t("list.tools")} actions={actions} onClose={onClose} />;
}
