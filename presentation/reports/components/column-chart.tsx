import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { BarChart, type barDataItem } from "react-native-gifted-charts";
import { COLORS, FONTS } from "@/constants/theme";
import { AppText } from "@/presentation/theme/components/app-text";
import { tw } from "@/presentation/theme/lib/tw";

const PLOT_HEIGHT = 140;
const SECTION_COUNT = 4;
const Y_AXIS_WIDTH = 40;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.66;
const MIN_LABEL_WIDTH = 30;
const AXIS_TEXT_STYLE = { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15, color: COLORS.muted };

interface ColumnChartProps {
  /** The accessible name. The caller also shows the values as text. */
  title: string;
  columns: { label: string; value: number }[];
}

/** The smallest round integer step at which `SECTION_COUNT` steps reach `maxValue`. */
function calculateAxisStep(maxValue: number): number {
  const exactStep = Math.max(1, maxValue / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const increment = Math.max(1, magnitude / 2);
  return Math.ceil(exactStep / increment) * increment;
}

function formatAxisValue(value: number): string {
  if (value >= 1_000_000) return `${value / 1_000_000}M`;
  return value >= 1000 ? `${value / 1000}k` : String(value);
}

/** Centred on its column, and wider than it, so that the text wraps only at a line break. */
function ColumnLabel({ label, columnWidth }: { label: string; columnWidth: number }): ReactElement {
  const width = columnWidth + MIN_LABEL_WIDTH;
  return (
    <View style={{ width, marginLeft: (columnWidth - width) / 2 }}>
      <AppText maxFontSizeMultiplier={1} style={[AXIS_TEXT_STYLE, tw`text-center`]}>
        {label}
      </AppText>
    </View>
  );
}

/** Fits its container's width. The highest column is dark, and a negative value draws as 0. */
export function ColumnChart({ title, columns }: ColumnChartProps): ReactElement {
  const [containerWidth, setContainerWidth] = useState(0);
  const plotWidth = containerWidth - Y_AXIS_WIDTH;
  const edgePadding = Math.max(0, (MIN_LABEL_WIDTH - plotWidth / columns.length) / 2);
  const columnWidth = (plotWidth - 2 * edgePadding) / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / columnWidth);
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const axisStep = calculateAxisStep(maxValue);
  // `initialSpacing` applies once on a phone and twice in a browser, so an empty bar provides the offset.
  const leadingSpacer: barDataItem = {
    value: 0,
    barWidth: (columnWidth - barWidth) / 2,
    spacing: edgePadding,
  };
  const bars = columns.map(({ label, value }, index): barDataItem => ({
    value: Math.max(0, value),
    frontColor: value === maxValue ? COLORS.primary : COLORS.subtle,
    labelComponent: () =>
      index % labelInterval === 0 && <ColumnLabel label={label} columnWidth={columnWidth} />,
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={title}
      style={tw`min-h-48 overflow-hidden`}
      onLayout={({ nativeEvent }) => setContainerWidth(nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <BarChart
          data={[leadingSpacer, ...bars]}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          spacing={columnWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={barWidth / 4}
          barBorderTopRightRadius={barWidth / 4}
          noOfSections={SECTION_COUNT}
          maxValue={axisStep * SECTION_COUNT}
          yAxisLabelTexts={Array.from({ length: SECTION_COUNT + 1 }, (_, index) =>
            formatAxisValue(index * axisStep),
          )}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisTextStyle={AXIS_TEXT_STYLE}
          yAxisThickness={0}
          xAxisColor={COLORS.outline}
          xAxisTextNumberOfLines={2}
          rulesColor={COLORS.outline}
          disablePress
          disableScroll
        />
      )}
    </View>
  );
}
