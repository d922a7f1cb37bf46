import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchField } from "@/presentation/theme/components/search-field";
import { tw } from "@/presentation/theme/lib/tw";

export function MenuSearchBar({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation("pos");
  return (
    <View style={tw`px-4`}>
      <SearchField label={t("menu.search")} value={value} onChange={onChange} />
    </View>
  );
}
