import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { useDismissKey } from "../../hooks/use-dismiss-key";
import { useLockedIsTablet } from "../../hooks/use-is-tablet";
import { tw } from "../../lib/tw";
import { AppText } from "../app-text";
import { IconButton } from "../button";
import { Portal } from "../portal";
import { blockRepeatedTap, recordTap } from "../tap-shield";
import { BottomFrame } from "./bottom-frame";
import { PanelFrame } from "./panel-frame";

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible beneath the scrolling content. */
  footer?: ReactNode;
  /** Set it to false when `onClose` may keep the sheet open. */
  canSwipeToClose?: boolean;
  children?: ReactNode;
}

/**
 * A bottom sheet on phones and a centred panel on tablets. It is open while it is mounted.
 */
export function Sheet({
  title,
  onClose,
  footer,
  canSwipeToClose = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  // A change of layout on rotation would remount `children` or the sheet's owner, and lose typed text.
  const Frame = useLockedIsTablet() ? PanelFrame : BottomFrame;
  useDismissKey(onClose);
  // A keyboard that an input behind the sheet opened would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  // Opening and closing each put other controls under the finger.
  useLayoutEffect(() => {
    blockRepeatedTap();
    return blockRepeatedTap;
  }, []);

  const header = (
    <View style={tw`flex-row items-center pl-11`}>
      <AppText variant="heading" role="heading" numberOfLines={4} style={tw`min-w-0 flex-1 text-center`}>
        {title}
      </AppText>
      <IconButton icon="close" variant="text" label={t("actions.close")} onPress={onClose} />
    </View>
  );
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={tw`absolute inset-0 overflow-hidden`}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={recordTap}
          onPress={onClose}
          style={tw`absolute inset-0 bg-scrim/40`}
        />
        <Frame header={header} footer={footer} onSwipeClose={canSwipeToClose ? onClose : null}>
          {children}
        </Frame>
      </View>
    </Portal>
  );
}
