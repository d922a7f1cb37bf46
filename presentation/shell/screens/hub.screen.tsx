import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { en } from "@/locales/en";
import { Screen } from "@/presentation/shared/components/screen";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import type { IconName } from "@/presentation/theme/components/icon";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";

type HubMessages = typeof en.common.hub;

interface HubSection {
  name: keyof HubMessages["sections"];
  rows: { name: keyof HubMessages["rows"]; href: Href; icon: IconName }[];
}

const HUB_SECTIONS: HubSection[] = [
  {
    name: "service",
    rows: [
      { name: "kitchen", href: "/kitchen", icon: "flame-outline" },
      { name: "reservations", href: "/reservations", icon: "calendar-outline" },
      { name: "delivery", href: "/delivery", icon: "bicycle-outline" },
    ],
  },
  {
    name: "menu",
    rows: [
      { name: "menu", href: "/menu", icon: "book-outline" },
      { name: "stock", href: "/stock", icon: "cube-outline" },
      { name: "offers", href: "/offers", icon: "pricetags-outline" },
      { name: "guestQr", href: "/guest-qr", icon: "qr-code-outline" },
    ],
  },
  {
    name: "money",
    rows: [
      { name: "reports", href: "/reports", icon: "bar-chart-outline" },
      { name: "activity", href: "/activity", icon: "list-outline" },
      { name: "billSettings", href: "/bill-settings", icon: "document-text-outline" },
    ],
  },
  {
    name: "restaurant",
    rows: [
      { name: "tables", href: "/tables", icon: "grid-outline" },
      { name: "team", href: "/team", icon: "people-outline" },
      { name: "restaurant", href: "/restaurant", icon: "storefront-outline" },
      { name: "plan", href: "/plan", icon: "ribbon-outline" },
    ],
  },
];

export function HubScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t("navigation.more")} subtitle={useRestaurant().name}>
      {HUB_SECTIONS.map((section) => (
        <Section key={section.name} title={t(`hub.sections.${section.name}`)}>
          <ListGroup>
            {section.rows.map(({ name, href, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`hub.rows.${name}.title`)}
                subtitle={t(`hub.rows.${name}.subtitle`)}
                onPress={() => router.navigate(href)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
