import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tw } from "../../lib/tw";
import { IsInBottomSheetContext } from "./sheet-context";
import type { SheetFrameProps } from "./sheet-frame";

const ANIMATION_CONFIG = { duration: 180 };
const ESTIMATED_FOOTER_HEIGHT = 84;

// `footerComponent` must keep one identity or it remounts, so its content arrives through context.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, tw`rounded-t-3xl bg-canvas`]} />;
}

function Handle(): ReactElement {
  return <View style={tw`my-2 h-1 w-10 self-center rounded-full bg-outline`} />;
}

export function BottomFrame({ header, footer, children, onSwipeClose }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT + insets.bottom);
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
      <FooterContext value={footerContent}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + 16}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={onSwipeClose !== null}
          onClose={onSwipeClose ?? undefined}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={Footer}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[tw`gap-4 px-4`, { paddingBottom: footer ? footerHeight + 4 : insets.bottom + 16 }]}>
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </IsInBottomSheetContext>
  );
}
