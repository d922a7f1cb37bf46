import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** Omit it for a chip that acts as a button. With it, the role defaults to `radio`. */
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
}

/** Centers the enclosing `ChipBar` on an x coordinate of its content. `null` outside a bar. */
const CenterBarContext = createContext<((centerX: number) => void) | null>(null);

/** Centers the bar on a chip when it becomes selected. Returns the chip's layout handler. */
function useCenterWhenSelected(isSelected: boolean): ViewProps["onLayout"] {
  const centerBar = useContext(CenterBarContext);
  const centerXRef = useRef<number | null>(null);
  useEffect(() => {
    if (isSelected && centerXRef.current !== null) centerBar?.(centerXRef.current);
  }, [centerBar, isSelected]);
  if (!centerBar) return undefined;
  return ({ nativeEvent: { layout } }) => {
    const centerX = layout.x + layout.width / 2;
    // A later layout, such as a changed count, must not undo the user's scrolling.
    if (isSelected && centerXRef.current === null) centerBar(centerX);
    centerXRef.current = centerX;
  };
}

export function Chip({ label, isSelected, count, icon, style, ...props }: ChipProps): ReactElement {
  const color = isSelected ? "inverse" : "default";
  const handleLayout = useCenterWhenSelected(isSelected === true);
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onLayout={handleLayout}
      style={[
        tw`min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full border px-4 py-1`,
        isSelected ? tw`border-primary bg-primary` : tw`border-outline bg-canvas`,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondary" weight="medium" color={color} style={tw`shrink`}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="small" weight="bold" color={isSelected ? "inverse" : "muted"}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

/** One horizontally scrolling row of chips that spans the screen's width and reveals the selected chip. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [centerX, setCenterX] = useState(0);
  useEffect(() => {
    if (barWidth > 0) scrollRef.current?.scrollTo({ x: Math.max(0, centerX - barWidth / 2) });
  }, [barWidth, centerX]);
  return (
    <View onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 px-4 py-2`}
      >
        <CenterBarContext value={setCenterX}>{children}</CenterBarContext>
      </ScrollView>
    </View>
  );
}
