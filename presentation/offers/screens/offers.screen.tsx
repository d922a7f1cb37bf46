import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { Segments } from "@/presentation/theme/components/segments";
import { tw } from "@/presentation/theme/lib/tw";
import { HoursOverview } from "../components/hours-overview";
import { PriceRuleList } from "../components/price-rule-list";
import { PriceRuleSheet } from "../components/price-rule-sheet";
import { PromoList } from "../components/promo-list";
import { PromoSheet } from "../components/promo-sheet";
import { WeeklyHoursSheet } from "../components/weekly-hours-sheet";

const SECTION_NAMES = ["prices", "hours", "promos"] as const;

const SECTIONS = {
  prices: { Content: PriceRuleList, MainActionSheet: PriceRuleSheet, icon: "add" },
  hours: { Content: HoursOverview, MainActionSheet: WeeklyHoursSheet, icon: "time-outline" },
  promos: { Content: PromoList, MainActionSheet: PromoSheet, icon: "add" },
} as const;

export function OffersScreen(): ReactElement {
  const { t } = useTranslation(["offers", "common"]);
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>("prices");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { Content, MainActionSheet, icon } = SECTIONS[sectionName];
  return (
    <Screen
      layout="list"
      title={t("common:hub.rows.offers.title")}
      footer={
        <OnlineButton
          size="large"
          icon={icon}
          label={t(`${sectionName}.mainAction`)}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <View style={tw`px-4 py-2`}>
        <Segments
          options={SECTION_NAMES.map((name) => ({ value: name, label: t(`${name}.title`) }))}
          value={sectionName}
          onChange={setSectionName}
        />
      </View>
      <Content />
      {isSheetOpen && <MainActionSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
