import { useLayoutEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { create } from "zustand";
import { TABLET_MIN_WIDTH } from "@/constants/theme";

const useLayoutLock = create(() => ({ lockCount: 0, isTablet: false }));

export function useIsTablet(): boolean {
  const isWide = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  return useLayoutLock(({ lockCount, isTablet }) => (lockCount > 0 ? isTablet : isWide));
}

/** Returns `useIsTablet()`, and keeps that value constant throughout the app until the caller unmounts. */
export function useLockedIsTablet(): boolean {
  const [isTablet] = useState(useIsTablet());
  useLayoutEffect(() => {
    useLayoutLock.setState(({ lockCount }) => ({ lockCount: lockCount + 1, isTablet }));
    return () => useLayoutLock.setState(({ lockCount }) => ({ lockCount: lockCount - 1 }));
  }, [isTablet]);
  return isTablet;
}
