import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { COLORS } from "@/constants/theme";
import type { UpiQr } from "@/core/payments/models/upi-request.model";
import { tw } from "@/presentation/theme/lib/tw";

const QR_SIZE = 208;
const QR_STYLE = { width: QR_SIZE, height: QR_SIZE };
const FRAME_STYLE = tw`self-center rounded-3xl border border-outline p-5`;

export const UpiQrView = memo(function UpiQrView({ kind, value }: UpiQr): ReactElement {
  const { t } = useTranslation("payments");
  return (
    <View accessible role="img" aria-label={t("upi.qrLabel")} style={FRAME_STYLE}>
      {kind === "text" ? (
        <QRCode value={value} size={QR_SIZE} />
      ) : (
        <Image source={value} contentFit="contain" style={QR_STYLE} />
      )}
    </View>
  );
});

/** The same size as `UpiQrView`, so the sheet does not move when the code arrives. */
export function UpiQrPlaceholder(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={FRAME_STYLE}>
      <ActivityIndicator aria-label={t("states.loading")} color={COLORS.muted} style={QR_STYLE} />
    </View>
  );
}
