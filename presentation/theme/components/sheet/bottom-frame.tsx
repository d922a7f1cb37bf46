import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsKeyboardVisible } from "../../hooks/use-is-keyboard-visible";
import { tw } from "../../lib/tw";
import { IsInBottomSheetContext } from "./sheet-context";
import type { SheetFrameProps } from "./sheet-frame";

const ANIMATION_CONFIG = { duration: 180 };
const ESTIMATED_FOOTER_HEIGHT = 84;

// `handleComponent` and `footerComponent` remount if their identity changes, so content arrives through context.
const HeaderContext = createContext<ReactNode>(null);
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, tw`rounded-t-3xl bg-canvas`]} />;
}

function Handle(): ReactElement {
  return (
    <View style={tw`gap-2 px-4 py-2`}>
      <View style={tw`h-1 w-10 self-center rounded-full bg-outline`} />
      {use(HeaderContext)}
    </View>
  );
}

export function BottomFrame({ header, footer, children, onSwipeClose }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT + insets.bottom);
  // The footer overlays the scroll view, and the system scrolls a focused input only to the scroll view's edge.
  const scrollViewStyle = { marginBottom: useIsKeyboardVisible() && footer ? footerHeight : 0 };
  const footerContent = footer ? (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[tw`gap-2 bg-canvas px-4 pt-3`, { paddingBottom: insets.bottom + 16 }]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <IsInBottomSheetContext value>
      <HeaderContext value={header}>
        <FooterContext value={footerContent}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + 16}
            style={{ marginLeft: insets.left, marginRight: insets.right }}
            animationConfigs={ANIMATION_CONFIG}
            enablePanDownToClose={onSwipeClose !== null}
            onClose={onSwipeClose ?? undefined}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            backgroundComponent={Background}
            handleComponent={Handle}
            footerComponent={Footer}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" tabIndex={0} style={scrollViewStyle}>
              <View
                style={[
                  tw`gap-4 px-4 pt-2`,
                  { paddingBottom: footer ? footerHeight + 4 : insets.bottom + 16 },
                ]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </HeaderContext>
    </IsInBottomSheetContext>
  );
}
