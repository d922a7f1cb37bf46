import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { tw } from "@/presentation/theme/lib/tw";

interface TabLayoutProps {
  summary: ReactNode;
  order: ReactNode;
  totals: ReactNode;
  footer: ReactNode;
  /** Receives the column that holds `summary`. */
  scrollRef: Ref<ScrollView>;
}

function Column({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      style={tw`flex-1`}
      contentContainerStyle={tw`gap-4 bg-canvas px-4 pb-6 pt-2`}
    >
      {children}
    </ScrollView>
  );
}

/** One column on a phone. On a tablet, the order is on the left and the money on the right. */
export function TabLayout({ summary, order, totals, footer, scrollRef }: TabLayoutProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={tw`flex-1 flex-row`}>
      {isTablet && <Column>{order}</Column>}
      <View style={isTablet ? tw`w-1/2 max-w-120 border-l border-outline` : tw`flex-1`}>
        <Column ref={scrollRef}>
          {summary}
          {!isTablet && order}
          {totals}
        </Column>
        <View style={tw`border-t border-outline px-4 py-3`}>{footer}</View>
      </View>
    </View>
  );
}
