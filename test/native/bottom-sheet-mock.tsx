import type { ComponentType, ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

export { TextInput as BottomSheetTextInput, View as BottomSheetFooter } from "react-native";

interface BottomSheetProps {
  handleComponent: ComponentType;
  footerComponent: ComponentType;
  children: ReactNode;
}

export function BottomSheetScrollView(props: ScrollViewProps) {
  return <ScrollView testID="sheet-scroll-view" {...props} />;
}

/** The library's own mock omits the handle and the footer. */
export default function BottomSheet({
  handleComponent: Handle,
  footerComponent: Footer,
  children,
}: BottomSheetProps) {
  return (
    <>
      <Handle />
      {children}
      <Footer />
    </>
  );
}
