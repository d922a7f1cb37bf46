import type { ReactElement } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsKeyboardVisible } from "../../hooks/use-is-keyboard-visible";
import { tw } from "../../lib/tw";
import type { SheetFrameProps } from "./sheet-frame";

const MIN_HEIGHT_FOR_WIDE_MARGINS = 600;

export function PanelFrame({ header, footer, children }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // In landscape the keyboard takes half of the height, which leaves no room for wide margins.
  const isShort = useIsKeyboardVisible() || height < MIN_HEIGHT_FOR_WIDE_MARGINS;
  const marginStyle = isShort ? { marginTop: insets.top + 8, marginBottom: 8 } : tw`my-12`;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={tw`flex-1 items-center justify-center px-2`}
    >
      <View style={[tw`w-full max-w-130 shrink rounded-3xl bg-canvas py-4`, marginStyle]}>
        <View style={tw`px-4`}>{header}</View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={tw`grow-0`}
          contentContainerStyle={tw`gap-4 px-6 py-3`}
        >
          {children}
        </ScrollView>
        {footer ? <View style={tw`gap-2 px-6 py-2`}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
