import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { tw } from "@/presentation/theme/lib/tw";
import { DishList } from "../components/dish-list";
import { HeaderButton } from "../components/header-button";
import { MenuToolsSheet } from "../components/menu-tools-sheet";
import { useMenu } from "../hooks/use-menu";

function AddDishButtons({ categoryId }: { categoryId: string | null }): ReactElement {
  const { t } = useTranslation(["menu", "photo"]);
  const isOnline = useIsOnline();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {isOnline && (
        <Button
          size="large"
          variant="secondary"
          icon="camera-outline"
          label={t("photo:title")}
          onPress={() => router.navigate("/menu/photo")}
          style={tw`shrink grow px-3`}
        />
      )}
      <OnlineButton
        size="large"
        icon="add"
        label={t("dish.add")}
        onPress={() =>
          router.navigate({ pathname: "/menu/new-dish", params: categoryId ? { categoryId } : {} })
        }
        style={tw`shrink grow px-3`}
      />
    </View>
  );
}

function EmptyMenu(): ReactElement {
  const { t } = useTranslation("menu");
  return (
    <EmptyState icon="book-outline" title={t("list.emptyTitle")} message={t("list.emptyMessage")}>
      <Button
        variant="outline"
        icon="download-outline"
        label={t("import.title")}
        onPress={() => router.navigate("/menu/import")}
      />
    </EmptyState>
  );
}

export function MenuScreen(): ReactElement {
  const { t } = useTranslation("menu");
  const { items, categories, status } = useMenu();
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const categoryId = categories.find(({ id }) => id === selectedCategoryId)?.id ?? null;

  const renderContent = (): ReactElement => {
    if (status !== "ready") return <QueryFallback status={status} />;
    if (items.length === 0) return <EmptyMenu />;
    return (
      <DishList
        items={items}
        categories={categories}
        categoryId={categoryId}
        onSelectCategory={setSelectedCategoryId}
      />
    );
  };
  return (
    <Screen
      layout="list"
      title={t("title")}
      subtitle={items.length > 0 ? t("dishCount", { count: items.length }) : undefined}
      headerActions={
        <HeaderButton icon="options-outline" label={t("list.tools")} onPress={() => setAreToolsOpen(true)} />
      }
      footer={<AddDishButtons categoryId={categoryId} />}
    >
      {renderContent()}
      {areToolsOpen && <MenuToolsSheet onClose={() => setAreToolsOpen(false)} />}
    </Screen>
  );
}
