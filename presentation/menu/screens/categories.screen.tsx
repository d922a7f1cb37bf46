import { countBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { moveCategoryCommand } from "@/core/menu/commands/move-category.command";
import type { Category } from "@/core/menu/models/category.model";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { IconButton } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ListRow } from "@/presentation/theme/components/list-row";
import { tw } from "@/presentation/theme/lib/tw";
import { CategoryFormSheet } from "../components/category-form-sheet";
import { useMenu } from "../hooks/use-menu";

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation("menu");
  const { categories, items, status } = useMenu();
  const moveCategory = useEnqueueCommand(moveCategoryCommand);
  const [editor, setEditor] = useState<{ category: Category | null } | null>(null);
  const dishCounts = countBy(items, ({ categoryId }) => categoryId);

  const renderCategory = (category: Category, index: number): ReactElement => (
    <Card testID="category-row" style={tw`flex-row items-center gap-2 p-0 pr-3`}>
      <View style={tw`flex-1`}>
        <ListRow
          title={category.name}
          subtitle={t("dishCount", { count: dishCounts[category.id] ?? 0 })}
          trailing={null}
          onPress={() => setEditor({ category })}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label={t("categories.moveUp", { name: category.name })}
        disabled={index === 0}
        onPress={() => moveCategory({ id: category.id, toIndex: index - 1 })}
      />
      <IconButton
        icon="arrow-down"
        label={t("categories.moveDown", { name: category.name })}
        disabled={index === categories.length - 1}
        onPress={() => moveCategory({ id: category.id, toIndex: index + 1 })}
      />
    </Card>
  );
  return (
    <Screen
      layout="list"
      title={t("categories.title")}
      subtitle={t("categories.subtitle")}
      footer={
        <OnlineButton
          size="large"
          icon="add"
          label={t("categories.add")}
          onPress={() => setEditor({ category: null })}
        />
      }
    >
      {status === "ready" ? (
        <CardList
          items={categories}
          renderItem={renderCategory}
          emptyState={
            <EmptyState
              icon="list-outline"
              title={t("categories.emptyTitle")}
              message={t("categories.emptyMessage")}
            />
          }
        />
      ) : (
        <QueryFallback status={status} />
      )}
      {editor && <CategoryFormSheet category={editor.category} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
