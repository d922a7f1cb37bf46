import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SyncBanner } from "@/presentation/sync/components/sync-banner";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { tw } from "@/presentation/theme/lib/tw";
import { navigateBack } from "../lib/navigate-back";

/** Centres content at a readable width on tablets. Also use it as a list's wrapper. */
export const CONTENT_WIDTH_STYLE = tw`w-full max-w-200 self-center`;

/** The header does not scroll, so larger text would leave little height for the content. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a Settings button. Any other screen has a Back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** `scroll` pads and scrolls the children. `list` centres a virtualized list. `fill` leaves layout to them. */
  layout?: "scroll" | "list" | "fill";
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isTab,
  headerActions,
  layout = "scroll",
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isTab && isTablet ? 0 : insets.left,
    paddingBottom: isTab && !isTablet ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-canvas`}>
      <View style={[tw`flex-1`, safeAreaStyle]}>
        <View style={tw`min-h-16 flex-row items-center gap-2 px-4 py-2`}>
          {!isTab && <IconButton icon="arrow-back" label={t("actions.back")} onPress={navigateBack} />}
          <View style={tw`flex-1 pl-1`}>
            <AppText
              variant="title"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="secondary"
                color="muted"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {headerActions}
          {isTab && (
            <IconButton
              icon="settings-outline"
              label={t("navigation.settings")}
              onPress={() => router.push("/settings")}
            />
          )}
        </View>
        <SyncBanner />
        {layout === "scroll" ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[CONTENT_WIDTH_STYLE, tw`grow gap-4 px-4 pb-6 pt-2`]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[tw`flex-1`, layout === "list" && CONTENT_WIDTH_STYLE]}>{children}</View>
        )}
        {footer ? <View style={[CONTENT_WIDTH_STYLE, tw`gap-2 px-4 pb-3 pt-2`]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
