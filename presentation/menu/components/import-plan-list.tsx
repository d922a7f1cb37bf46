import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MenuCsvProblem } from "@/core/menu/rules/csv/problem";
import type { ImportPlan, PlannedDish } from "@/core/menu/rules/plan-import";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { CardList } from "@/presentation/theme/components/card-list";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { WrappingRow } from "@/presentation/theme/components/wrapping-row";
import { tw } from "@/presentation/theme/lib/tw";
import { formatOptions } from "../lib/format-options";

const TABS = ["added", "changed", "problems", "unchanged"] as const;

function PlannedDishRow({ dish, item, changedFields }: PlannedDish): ReactElement {
  const { t } = useTranslation("menu");
  const formatMoney = useFormatMoney();
  const fields = changedFields.map((field) => t(`import.fields.${field}`)).join(", ");
  const lines = [
    fields ? `${dish.category} · ${t("import.changedFields", { fields })}` : dish.category,
    ...dish.modifierGroups.map((group) => `${group.name}: ${formatOptions(group, formatMoney)}`),
  ];
  const prices = (
    <View style={tw`items-end`}>
      {item && item.basePrice !== dish.basePrice && (
        <AppText variant="small" color="muted" style={tw`line-through`}>
          {formatMoney(item.basePrice)}
        </AppText>
      )}
      <AppText weight="bold">{formatMoney(dish.basePrice)}</AppText>
    </View>
  );
  return (
    <View style={tw`px-4 py-3`}>
      <WrappingRow trailing={prices}>
        <AppText weight="medium">{dish.name}</AppText>
        <AppText variant="secondary" color="muted">
          {lines.join("\n")}
        </AppText>
      </WrappingRow>
    </View>
  );
}

function ProblemRow({ row, cause, value }: MenuCsvProblem): ReactElement {
  const { t } = useTranslation("menu");
  return (
    <ListRow
      isDestructive
      title={t("import.row", { row })}
      subtitle={t(`import.problems.${cause}`, { value })}
    />
  );
}

function NewNamesNotice({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation("menu");
  const lines = (["newCategories", "newStations"] as const)
    .filter((key) => plan[key].length > 0)
    .map((key) => t(`import.${key}`, { names: plan[key].join(", ") }));
  if (lines.length === 0) return null;
  return (
    <View style={tw`pb-2`}>
      <Notice tone="info" message={lines.join("\n")} />
    </View>
  );
}

export function ImportPlanList({
  plan,
  problems,
}: {
  plan: ImportPlan;
  problems: MenuCsvProblem[];
}): ReactElement {
  const { t } = useTranslation("menu");
  const entriesByTab = { ...plan, problems };
  const visibleTabs = TABS.filter((name) => entriesByTab[name].length > 0);
  const [selectedTab, setSelectedTab] = useState(visibleTabs[0]);
  const tab = visibleTabs.find((name) => name === selectedTab) ?? visibleTabs[0] ?? "added";
  const entries = entriesByTab[tab];
  const rows = useMemo(() => entries.map((entry, index) => ({ id: String(index), entry })), [entries]);
  return (
    <>
      <ChipBar>
        {visibleTabs.map((name) => (
          <Chip
            key={name}
            label={t(`import.tabs.${name}`)}
            count={entriesByTab[name].length}
            isSelected={name === tab}
            onPress={() => setSelectedTab(name)}
          />
        ))}
      </ChipBar>
      <CardList
        key={tab}
        items={rows}
        header={tab === "added" || tab === "changed" ? <NewNamesNotice plan={plan} /> : undefined}
        renderItem={({ entry }) => (
          <ListGroup>{"dish" in entry ? <PlannedDishRow {...entry} /> : <ProblemRow {...entry} />}</ListGroup>
        )}
      />
    </>
  );
}
