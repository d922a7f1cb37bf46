import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { DraftLines } from "./draft-lines";
import { DraftTotal } from "./draft-total";
import { SendButton } from "./send-button";

export const DRAFT_PANEL_WIDTH = 316;

/** The tablet's running order, beside the menu. */
export function DraftPanel(): ReactElement {
  const { t } = useTranslation("pos");
  return (
    <View style={[tw`border-l border-outline`, { width: DRAFT_PANEL_WIDTH }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`px-3 pb-4`}>
        <Section title={t("draft.title")}>
          <DraftLines />
        </Section>
      </ScrollView>
      <View style={tw`flex-row items-center gap-2 border-t border-outline p-4`}>
        <DraftTotal />
        <SendButton />
      </View>
    </View>
  );
}
