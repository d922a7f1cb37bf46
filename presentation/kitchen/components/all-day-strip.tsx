import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import type { DishTotal } from "@/core/kitchen/rules/display-tickets";
import { AppText } from "@/presentation/theme/components/app-text";
import { tw } from "@/presentation/theme/lib/tw";

const DishTotalLabel = memo(function DishTotalLabel({ name, qty }: DishTotal): ReactElement {
  return (
    <View style={tw`mr-2 max-w-64 flex-row gap-1.5 rounded-xl bg-surface px-3 py-1.5`}>
      <AppText variant="heading" weight="regular" numberOfLines={1} style={tw`shrink`}>
        {name}{" "}
      </AppText>
      <AppText variant="heading" weight="bold" style={tw`shrink-0`}>
        {qty}
      </AppText>
    </View>
  );
});

interface AllDayStripProps {
  totals: DishTotal[];
  isHidden: boolean;
}

/** It keeps its height when empty or hidden, so that the cards beneath it do not move. */
export const AllDayStrip = memo(function AllDayStrip({ totals, isHidden }: AllDayStripProps): ReactElement {
  const { t } = useTranslation("kitchen");
  if (isHidden) return <View style={tw`min-h-12`} />;
  return (
    <View testID="all-day-strip" style={tw`min-h-12 flex-row items-center gap-3 pl-5`}>
      <AppText variant="secondary" weight="bold" color="muted">
        {t("allDay.title")}
      </AppText>
      {totals.length === 0 ? (
        <AppText variant="secondary" color="muted">
          {t("allDay.empty")}
        </AppText>
      ) : (
        <FlatList
          horizontal
          data={totals}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <DishTotalLabel {...item} />}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          tabIndex={0}
          style={tw`flex-1`}
        />
      )}
    </View>
  );
}, isEqual);
