import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Divider } from "@/presentation/theme/components/list-row";
import { tw } from "@/presentation/theme/lib/tw";
import type { Printout, PrintoutRow } from "../lib/printout";

const TEXT_VARIANTS = { large: "heading", small: "small" } as const;

function PreviewRow({ text, value, caption, size, isBold }: PrintoutRow): ReactElement {
  const variant = size ? TEXT_VARIANTS[size] : "secondary";
  const weight = isBold || size === "large" ? "bold" : undefined;
  return (
    <View accessible style={tw`flex-row flex-wrap justify-end gap-x-3`}>
      <View style={tw`shrink grow`}>
        <AppText variant={variant} weight={weight} style={value === undefined && tw`text-center`}>
          {text}
        </AppText>
        {caption ? (
          <AppText variant="small" color="muted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {value !== undefined && (
        <AppText variant={variant} weight={weight} style={tw`shrink text-right`}>
          {value}
        </AppText>
      )}
    </View>
  );
}

export function PrintoutPreview({ printout }: { printout: Printout }): ReactElement {
  return (
    <Card testID="printout" tabIndex={0}>
      {printout.map((rows, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {sectionIndex > 0 && <Divider />}
          <View style={tw`gap-1`}>
            {rows.map((row, rowIndex) => (
              <PreviewRow key={rowIndex} {...row} />
            ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
