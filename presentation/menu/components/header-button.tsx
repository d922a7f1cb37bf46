import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Button, IconButton } from "@/presentation/theme/components/button";
import type { IconName } from "@/presentation/theme/components/icon";

/** The window width, at a font scale of 1, that fits a title beside a labelled button. */
const MIN_LABELLED_WIDTH = 320;

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Shows only `icon` when large text would leave no room for the screen's title. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_LABELLED_WIDTH ? (
    <IconButton {...props} />
  ) : (
    <Button variant="secondary" {...props} />
  );
}
