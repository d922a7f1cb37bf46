import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getActivityQuery } from "@/core/adjustments/queries/activity.queries";
import { EndDateChip } from "@/presentation/shared/components/end-date-chip";
import { HistoryFooter } from "@/presentation/shared/components/history-footer";
import { Screen } from "@/presentation/shared/components/screen";
import { useHistoryQuery } from "@/presentation/sync/hooks/use-history-query";
import { CardList } from "@/presentation/theme/components/card-list";
import { Chip, ChipBar } from "@/presentation/theme/components/chip";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ActivityCard } from "../components/activity-card";
import { ACTIVITY_CATEGORIES, type ActivityCategory } from "../lib/activity-categories";

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const [category, setCategory] = useState<ActivityCategory | null>(null);
  const [endTime, setEndTime] = useState<number | null>(null);
  const history = useHistoryQuery(getActivityQuery(category?.types ?? null, endTime));
  const isFiltered = category !== null || endTime !== null;
  const emptyState = (
    <EmptyState
      icon="document-text-outline"
      title={t("activity.emptyTitle")}
      message={t(isFiltered ? "activity.noMatchMessage" : "activity.emptyMessage")}
    />
  );
  return (
    <Screen layout="list" title={t("common:hub.rows.activity.title")}>
      <ChipBar>
        <EndDateChip endTime={endTime} onChange={setEndTime} />
        <Chip
          label={t("common:filters.all")}
          isSelected={category === null}
          onPress={() => setCategory(null)}
        />
        {ACTIVITY_CATEGORIES.map((option) => (
          <Chip
            key={option.name}
            label={t(`activity.categories.${option.name}`)}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipBar>
      <CardList
        key={`${category?.name}/${endTime}`}
        items={history.documents}
        renderItem={(receipt) => <ActivityCard receipt={receipt} />}
        emptyState={history.status === "ready" ? emptyState : undefined}
        footer={<HistoryFooter history={history} />}
        onEndReached={history.loadNextPage}
      />
    </Screen>
  );
}
