import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Icon } from "@/presentation/theme/components/icon";
import { tw } from "@/presentation/theme/lib/tw";
import type { QrDesign, QrEntry } from "../lib/qr-design";
import { QrCodeView } from "./qr-code-view";

const THUMBNAIL_SIZE = 72;

export function QrRow({
  entry,
  design,
  onPress,
}: {
  entry: QrEntry;
  design: QrDesign;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("guests");
  return (
    <Card onPress={onPress} style={tw`flex-row items-center p-3`}>
      <View style={tw`overflow-hidden rounded-xl`}>
        <QrCodeView url={entry.url} design={design} size={THUMBNAIL_SIZE} />
      </View>
      <View style={tw`flex-1`}>
        <AppText variant="heading">{entry.tableId ? entry.title : t("qr.general")}</AppText>
        <AppText variant="secondary" color="muted">
          {t(entry.tableId ? "qr.tableHint" : "qr.generalHint")}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="subtle" />
    </Card>
  );
}
