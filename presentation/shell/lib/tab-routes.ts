import type { Href } from "expo-router";
import { hasPermission, type Permission, type Role } from "@/core/common/permissions";
import type { IconName } from "@/presentation/theme/components/icon";

export interface TabRoute {
  name: "home" | "floor" | "pos" | "orders" | "kitchen" | "reservations" | "more";
  href: Href;
  permission: Permission;
  icon: IconName;
  activeIcon: IconName;
  /** On a phone, a role that has the More hub reaches the route from there, which keeps the bar at five tabs. */
  isInHub?: boolean;
}

const TAB_ROUTES: TabRoute[] = [
  { name: "home", href: "/home", permission: "reports.view", icon: "home-outline", activeIcon: "home" },
  { name: "floor", href: "/floor", permission: "orders.take", icon: "grid-outline", activeIcon: "grid" },
  {
    name: "pos",
    href: "/pos",
    permission: "orders.take",
    icon: "restaurant-outline",
    activeIcon: "restaurant",
  },
  {
    name: "orders",
    href: "/orders",
    permission: "orders.take",
    icon: "receipt-outline",
    activeIcon: "receipt",
  },
  {
    name: "kitchen",
    href: "/kitchen",
    permission: "kitchen.operate",
    icon: "flame-outline",
    activeIcon: "flame",
    isInHub: true,
  },
  {
    name: "reservations",
    href: "/reservations",
    permission: "reservations.manage",
    icon: "calendar-outline",
    activeIcon: "calendar",
    isInHub: true,
  },
  { name: "more", href: "/more", permission: "restaurant.edit", icon: "apps-outline", activeIcon: "apps" },
];

export function getAllowedTabRoutes(role: Role): TabRoute[] {
  return TAB_ROUTES.filter(({ permission }) => hasPermission(role, permission));
}

export function getVisibleTabRoutes(role: Role, isTablet: boolean): TabRoute[] {
  const allowedRoutes = getAllowedTabRoutes(role);
  const hasHub = allowedRoutes.some(({ name }) => name === "more");
  return hasHub && !isTablet ? allowedRoutes.filter(({ isInHub }) => !isInHub) : allowedRoutes;
}

export function getFirstTabHref(role: Role): Href {
  return getVisibleTabRoutes(role, false)[0]?.href ?? "/settings";
}
