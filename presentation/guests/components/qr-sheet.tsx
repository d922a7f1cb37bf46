import { kebabCase } from "es-toolkit";
import { openURL } from "expo-linking";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { renewQrTokenCommand } from "@/core/guests/commands/renew-qr-token.command";
import { createId } from "@/helpers/adapters/create-id";
import { saveFile } from "@/helpers/adapters/share/save-file";
import { shareFile } from "@/helpers/adapters/share/share-file";
import type { SharedFile } from "@/helpers/adapters/share/shared-file";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { showErrorToast, showSuccessToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { tw } from "@/presentation/theme/lib/tw";
import type { QrDesign, QrEntry } from "../lib/qr-design";
import { QrCodeView } from "./qr-code-view";

const CODE_SIZE = 272;
const FILE_SUFFIX_LENGTH = 4;

interface QrSheetProps {
  entry: QrEntry;
  design: QrDesign;
  isLogoLoading: boolean;
  onClose: () => void;
}

export function QrSheet({ entry, design, isLogoLoading, onClose }: QrSheetProps): ReactElement {
  const { t } = useTranslation("guests");
  const client = useRestaurantClient();
  const restaurant = useRestaurant();
  const cardRef = useRef<View>(null);
  const [isRenewing, setIsRenewing] = useState(false);
  const textStyle = [tw`px-3 text-center`, { color: design.foreground }];

  const captureCard = async (): Promise<SharedFile> => {
    // Imported on demand, because only this action needs the library.
    const { captureRef } = await import("react-native-view-shot");
    const content = await captureRef(cardRef, { format: "png", result: "base64" });
    // iOS refuses to create a file whose name exists in the chosen directory.
    const name = `qr-${kebabCase(entry.title)}-${createId().slice(0, FILE_SUFFIX_LENGTH)}.png`;
    return { name, mimeType: "image/png", content, encoding: "base64" };
  };
  const sharing = useAsyncAction(async () => shareFile(await captureCard()));
  const saving = useAsyncAction(async () => {
    if (await saveFile(await captureCard())) showSuccessToast(t("qr.saved"));
  });
  const renewToken = async (): Promise<void> => {
    const { status } = await client.executeCommand(renewQrTokenCommand, {
      tableId: entry.tableId,
      token: createId(),
    });
    if (status === "applied") showSuccessToast(t("qr.renewed"));
  };

  const footer = (
    <>
      {isLogoLoading && <Notice tone="neutral" message={t("qr.logoLoading")} />}
      <ErrorNotice error={sharing.error ?? saving.error} />
      <View style={tw`flex-row gap-2`}>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t("qr.save")}
          disabled={isLogoLoading}
          isLoading={saving.isPending}
          onPress={() => saving.runAction()}
          style={tw`flex-1`}
        />
        <Button
          icon="share-outline"
          label={t("qr.share")}
          disabled={isLogoLoading}
          isLoading={sharing.isPending}
          onPress={() => sharing.runAction()}
          style={tw`flex-1`}
        />
      </View>
    </>
  );
  return (
    <>
      <Sheet title={entry.tableId ? entry.title : t("qr.general")} footer={footer} onClose={onClose}>
        <View style={tw`self-center overflow-hidden rounded-3xl border border-outline`}>
          <View
            ref={cardRef}
            collapsable={false}
            style={[tw`py-4`, { width: CODE_SIZE, backgroundColor: design.background }]}
          >
            <AppText weight="medium" style={textStyle}>
              {restaurant.name}
            </AppText>
            <QrCodeView url={entry.url} design={design} size={CODE_SIZE} />
            <AppText variant="title" weight="bold" style={textStyle}>
              {entry.title}
            </AppText>
            <AppText variant="secondary" style={textStyle}>
              {entry.caption}
            </AppText>
          </View>
        </View>
        <ListGroup>
          <ListRow
            icon="open-outline"
            title={t("qr.openPage")}
            onPress={() => openURL(entry.url).catch(showErrorToast)}
          />
          <ListRow
            isDestructive
            icon="refresh-outline"
            title={t("qr.renew")}
            onPress={() => setIsRenewing(true)}
          />
        </ListGroup>
      </Sheet>
      {isRenewing && (
        <ConfirmSheet
          isDestructive
          title={t("qr.renewTitle")}
          message={t("qr.renewMessage")}
          confirmLabel={t("qr.renew")}
          onConfirm={renewToken}
          onClose={() => setIsRenewing(false)}
        />
      )}
    </>
  );
}
