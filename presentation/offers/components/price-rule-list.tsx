import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PriceRule } from "@/core/offers/models/price-rule.model";
import { priceRulesQuery } from "@/core/offers/queries/offer.queries";
import { excludeDeletedRules } from "@/core/offers/rules/rule-history";
import { useActiveRules } from "@/presentation/pos/hooks/use-draft-pricing";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { Icon, type IconName } from "@/presentation/theme/components/icon";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";
import { useFormatTargets } from "../hooks/use-format-targets";
import { formatTimeWindow, formatWeekdays } from "../lib/format-schedule";
import { PriceRuleSheet } from "./price-rule-sheet";

function DetailRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={tw`flex-row gap-2`}>
      <Icon name={icon} size={18} color="muted" />
      <AppText variant="secondary" color="muted" style={tw`flex-1`}>
        {text}
      </AppText>
    </View>
  );
}

export function PriceRuleList(): ReactElement {
  const { t } = useTranslation("offers");
  const { documents: rules, status } = useLiveQuery(priceRulesQuery);
  const activeRules = useActiveRules();
  const formatMoney = useFormatMoney();
  const formatTargets = useFormatTargets();
  const [editedRule, setEditedRule] = useState<PriceRule | null>(null);

  const renderRule = (rule: PriceRule): ReactElement => (
    <Card testID="price-rule" onPress={() => setEditedRule(rule)} style={tw`gap-1.5`}>
      <View style={tw`flex-row items-start gap-3`}>
        <AppText weight="medium" style={tw`flex-1`}>
          {rule.name}
        </AppText>
        {activeRules.includes(rule) && (
          <StatusPill tone="success" icon="flash-outline" label={t("prices.active")} />
        )}
      </View>
      <AppText variant="title" weight="bold">
        {rule.kind === "percent" ? t("prices.percentOff", { percent: rule.value }) : formatMoney(rule.value)}
      </AppText>
      <DetailRow icon="time-outline" text={`${formatWeekdays(rule.days)} · ${formatTimeWindow(rule)}`} />
      <DetailRow icon="restaurant-outline" text={formatTargets(rule.targetIds) ?? t("targets.allDeleted")} />
    </Card>
  );

  if (status !== "ready") return <QueryFallback status={status} itemHeight={140} />;
  return (
    <>
      <CardList
        items={sortBy(excludeDeletedRules(rules), ["start", "name"])}
        renderItem={renderRule}
        emptyState={
          <EmptyState
            icon="pricetags-outline"
            title={t("prices.emptyTitle")}
            message={t("prices.emptyMessage")}
          />
        }
      />
      {editedRule && <PriceRuleSheet rule={editedRule} onClose={() => setEditedRule(null)} />}
    </>
  );
}
