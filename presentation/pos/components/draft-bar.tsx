import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/presentation/theme/components/icon";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";
import { DraftLines } from "./draft-lines";
import { DraftTotal } from "./draft-total";
import { SendButton } from "./send-button";

/** The phone's running order: a total that opens the lines, and Send. */
export const DraftBar = memo(function DraftBar(): ReactElement {
  const { t } = useTranslation("pos");
  const [isReviewing, setIsReviewing] = useState(false);
  const closeReview = (): void => setIsReviewing(false);
  const reviewFooter = (
    <View style={tw`flex-row items-center gap-2 pl-2`}>
      <DraftTotal />
      <SendButton onSent={closeReview} />
    </View>
  );
  return (
    <View style={tw`flex-row gap-2`}>
      <Touchable
        accessibilityHint={t("draft.review")}
        onPress={() => setIsReviewing(true)}
        style={tw`min-h-14 min-w-40 flex-1 flex-row items-center rounded-full bg-surface pl-6 pr-4`}
      >
        <DraftTotal />
        <Icon name="chevron-up" color="muted" />
      </Touchable>
      <SendButton />
      {isReviewing && (
        <Sheet title={t("draft.title")} footer={reviewFooter} onClose={closeReview}>
          <DraftLines />
        </Sheet>
      )}
    </View>
  );
});
