import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Touchable } from "./touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. Pass `null` for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const style = tw`min-h-14 flex-row items-center gap-3 px-4 py-3`;
  // The subtitle keeps its contrast, because it says why the row is disabled.
  const dimmedStyle = disabled && tw`opacity-40`;
  const content = (
    <>
      {icon && (
        <View style={dimmedStyle}>
          <IconTile icon={icon} tone={isDestructive ? "danger" : undefined} />
        </View>
      )}
      <View style={tw`flex-1`}>
        <AppText weight="medium" color={isDestructive ? "danger" : "default"} style={dimmedStyle}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onPress && trailing === undefined ? <Icon name="chevron-forward" color="subtle" /> : trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable disabled={disabled} isDimmed={false} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={tw`h-px bg-outline`} />;
}

/** Outlines a short list of rows and divides them. It renders nothing when empty. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={tw`overflow-hidden rounded-3xl border border-outline`}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
