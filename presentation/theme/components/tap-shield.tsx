import { useEffect, type ReactElement } from "react";
import { Pressable, type GestureResponderEvent } from "react-native";
import { create } from "zustand";
import { tw } from "../lib/tw";

const DOUBLE_TAP_INTERVAL_MS = 400;

interface Position {
  left: number;
  top: number;
}

let lastTapPosition: Position | null = null;
const useShieldState = create<{ position: Position | null }>(() => ({ position: null }));

/** A press from a keyboard or a screen reader has no coordinates. */
export function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  lastTapPosition = Number.isFinite(pageX) ? { left: pageX, top: pageY } : null;
}

/** Call it when a tap replaces what is under the finger, so that a double tap does not press the replacement. */
export function blockRepeatedTap(): void {
  useShieldState.setState({ position: lastTapPosition && { ...lastTapPosition } });
}

/** Briefly absorbs touches around the last tap. The rest of the screen stays usable. */
export function TapShield(): ReactElement | null {
  const { position } = useShieldState();
  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => useShieldState.setState({ position: null }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [position]);
  return position && <Pressable aria-hidden tabIndex={-1} style={[tw`absolute -m-8 h-16 w-16`, position]} />;
}
