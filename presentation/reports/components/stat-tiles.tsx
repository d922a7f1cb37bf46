import { chunk } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Icon, type IconName } from "@/presentation/theme/components/icon";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { useColumnCount } from "@/presentation/theme/hooks/use-column-count";
import { tw } from "@/presentation/theme/lib/tw";

const MIN_TILE_WIDTH = 160;

export interface StatTileProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  testID?: string;
  onPress?: () => void;
}

function StatTile({ label, value, icon, tone, ...cardProps }: StatTileProps): ReactElement {
  return (
    <Card accessible style={tw`flex-1`} {...cardProps}>
      <View style={tw`flex-row items-center justify-between`}>
        <IconTile icon={icon} tone={tone} />
        {cardProps.onPress && <Icon name="chevron-forward" color="subtle" />}
      </View>
      <View>
        <AppText variant="secondary" color="muted">
          {label}
        </AppText>
        <AppText variant={cardProps.onPress ? "title" : "heading"} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </View>
    </Card>
  );
}

/** One row if every tile fits, and otherwise at most two tiles a row. */
export function StatTiles({ tiles }: { tiles: StatTileProps[] }): ReactElement {
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const rows = chunk(tiles, columnCount >= tiles.length ? tiles.length : Math.min(columnCount, 2));
  return (
    <View style={tw`gap-3`}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={tw`flex-row gap-3`}>
          {row.map((tile) => (
            <StatTile key={tile.label} {...tile} />
          ))}
        </View>
      ))}
    </View>
  );
}
