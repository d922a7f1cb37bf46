import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen } from "@/presentation/shared/components/screen";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { tw } from "@/presentation/theme/lib/tw";
import { DraftBar } from "../components/draft-bar";
import { DRAFT_PANEL_WIDTH, DraftPanel } from "../components/draft-panel";
import { MenuBrowser } from "../components/menu-browser";
import { TargetBar } from "../components/target-bar";

export function PosScreen(): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  return (
    <Screen isTab layout="fill" title={t("navigation.pos")} footer={!isTablet && <DraftBar />}>
      <View style={tw`flex-1 flex-row`}>
        <View style={tw`flex-1`}>
          <TargetBar />
          <MenuBrowser reservedWidth={isTablet ? DRAFT_PANEL_WIDTH : 0} />
        </View>
        {isTablet && <DraftPanel />}
      </View>
    </Screen>
  );
}
