import type { ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { ERROR_CORRECTION_LEVEL, LOGO_SIZE_RATIO, type QrDesign } from "../lib/qr-design";

/** At least the four modules that the QR standard requires, for any guest link. */
const QUIET_ZONE_RATIO = 0.09;
const LOGO_MARGIN_RATIO = 0.015;

/** Decorative: the adjacent text names the code. */
export function QrCodeView({
  url,
  design,
  size,
}: {
  url: string;
  design: QrDesign;
  size: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <QRCode
        value={url}
        size={size}
        ecl={ERROR_CORRECTION_LEVEL}
        quietZone={size * QUIET_ZONE_RATIO}
        color={design.foreground}
        backgroundColor={design.background}
        logo={design.logoUri}
        logoSize={size * LOGO_SIZE_RATIO}
        logoMargin={size * LOGO_MARGIN_RATIO}
      />
    </View>
  );
}
