import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { categoriesQuery } from "@/core/menu/queries/menu.queries";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";

interface CategoryBarProps {
  /** `null` selects all categories. */
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

export const CategoryBar = memo(function CategoryBar({
  categoryId,
  onChange,
}: CategoryBarProps): ReactElement {
  const { t } = useTranslation();
  const categories = useDocuments(categoriesQuery);
  return (
    <ChipBar>
      <Chip label={t("filters.all")} isSelected={categoryId === null} onPress={() => onChange(null)} />
      {categories.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === categoryId} onPress={() => onChange(id)} />
      ))}
    </ChipBar>
  );
});
