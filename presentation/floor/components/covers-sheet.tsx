import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIMITS } from "@/core/common/limits";
import type { Table } from "@/core/tables/models/table.model";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { Stepper } from "@/presentation/theme/components/stepper";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";

const ONE_TAP_COVERS = 12;

interface CoversSheetProps {
  table: Table;
  onSelect: (covers: number) => void;
  onClose: () => void;
}

export function CoversSheet({ table, onSelect, onClose }: CoversSheetProps): ReactElement {
  const { t } = useTranslation("floor");
  const [largePartySize, setLargePartySize] = useState(Math.max(ONE_TAP_COVERS + 1, table.seats));
  const selectCovers = (covers: number): void => {
    onClose();
    onSelect(covers);
  };
  return (
    <Sheet title={t("covers.title", { table: formatTableTitle(table.label) })} onClose={onClose}>
      <View style={tw`-m-1 flex-row flex-wrap`}>
        {range(1, ONE_TAP_COVERS + 1).map((covers) => (
          <View key={covers} style={tw`w-1/4 p-1`}>
            <Touchable
              aria-label={t("covers.count", { count: covers })}
              onPress={() => selectCovers(covers)}
              style={tw`min-h-16 items-center justify-center rounded-3xl bg-surface`}
            >
              <AppText
                variant="title"
                color={covers <= table.seats ? "default" : "muted"}
                weight={covers <= table.seats ? "bold" : "regular"}
              >
                {covers}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
      <View style={tw`flex-row items-center gap-3`}>
        <Stepper
          label={t("covers.label")}
          value={largePartySize}
          min={ONE_TAP_COVERS + 1}
          max={LIMITS.covers}
          onChange={setLargePartySize}
        />
        <Button
          variant="outline"
          label={t("covers.seatParty", { count: largePartySize })}
          onPress={() => selectCovers(largePartySize)}
          style={tw`flex-1`}
        />
      </View>
    </Sheet>
  );
}
