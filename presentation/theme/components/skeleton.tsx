import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tw } from "../lib/tw";

export interface SkeletonProps {
  rowCount?: number;
  columnCount?: number;
  itemHeight?: number;
}

export function Skeleton({ rowCount = 4, columnCount = 1, itemHeight = 72 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={tw`shrink gap-3 overflow-hidden p-4`}
    >
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={tw`flex-row gap-3`}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={[tw`flex-1 rounded-3xl bg-surface`, { height: itemHeight }]} />
          ))}
        </View>
      ))}
    </View>
  );
}
