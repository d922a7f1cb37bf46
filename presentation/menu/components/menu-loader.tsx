import type { ReactElement } from "react";
import type { Menu } from "@/core/menu/models/menu.model";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useMenu } from "../hooks/use-menu";

interface MenuLoaderProps {
  /** The title of the screen that is shown until the menu is ready. */
  title: string;
  children: (menu: Menu) => ReactElement;
}

export function MenuLoader({ title, children }: MenuLoaderProps): ReactElement {
  const menu = useMenu();
  if (menu.status === "ready") return children(menu);
  return (
    <Screen layout="list" title={title}>
      <QueryFallback status={menu.status} />
    </Screen>
  );
}
