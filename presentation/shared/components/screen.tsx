import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SyncBanner } from "@/presentation/sync/components/sync-banner";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { tw } from "@/presentation/theme/lib/tw";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

/** Centres content at a readable width on tablets. */
const CONTENT_WIDTH_STYLE = tw`w-full max-w-200 self-center`;
/** An open sheet keeps the tablet layout on a rotated phone. That layout is then clipped, so that it does not overlap. */
const MIN_TABLET_WIDTH_STYLE = { minWidth: 600 };

interface ScreenProps extends ScreenHeaderProps {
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
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isTab && isTablet ? 0 : insets.left,
    paddingBottom: isTab && !isTablet ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[tw`flex-1`, isTablet && MIN_TABLET_WIDTH_STYLE]}>
      <View style={[tw`flex-1`, safeAreaStyle]}>
        <ScreenHeader title={title} subtitle={subtitle} isTab={isTab} headerActions={headerActions} />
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
