import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Query } from "@/core/common/query";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { openTabsQuery } from "@/core/orders/queries/order.queries";
import { billSettingsQuery } from "@/core/payments/queries/payment.queries";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { useLiveValue } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import type { IconName } from "@/presentation/theme/components/icon";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { StatusPill } from "@/presentation/theme/components/status-pill";

interface SetupStep {
  name: "tables" | "menu" | "bill" | "team" | "order";
  icon: IconName;
  href: Href;
  isDone: boolean;
}

function useDocumentCount(query: Query): number {
  return useLiveValue(query, ({ documents }) => documents.length);
}

export function SetupChecklist(): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const steps: SetupStep[] = [
    { name: "tables", icon: "grid-outline", href: "/tables", isDone: useDocumentCount(tablesQuery) > 0 },
    { name: "menu", icon: "book-outline", href: "/menu", isDone: useDocumentCount(menuItemsQuery) > 0 },
    {
      name: "bill",
      icon: "document-text-outline",
      href: "/bill-settings",
      isDone: useDocumentCount(billSettingsQuery) > 0,
    },
    { name: "team", icon: "people-outline", href: "/team", isDone: useDocumentCount(staffQuery) > 1 },
    {
      name: "order",
      icon: "restaurant-outline",
      href: "/floor",
      isDone: useDocumentCount(openTabsQuery) > 0,
    },
  ];
  const progress = t("checklist.progress", {
    done: steps.filter(({ isDone }) => isDone).length,
    total: steps.length,
  });
  return (
    <Section
      title={t("checklist.title")}
      action={
        <AppText variant="secondary" color="muted">
          {progress}
        </AppText>
      }
    >
      <ListGroup>
        {steps.map(({ name, icon, href, isDone }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`checklist.steps.${name}.title`)}
            subtitle={isDone ? undefined : t(`checklist.steps.${name}.subtitle`)}
            trailing={
              isDone ? (
                <StatusPill tone="success" icon="checkmark" label={t("common:actions.done")} />
              ) : undefined
            }
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
