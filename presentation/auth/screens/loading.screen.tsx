import type { ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { LiveResult } from "@/core/sync/live-queries";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { tw } from "@/presentation/theme/lib/tw";
import { SignOutButton } from "../components/sign-out-button";

/** Shows until the account and the restaurant have loaded for the first time on this device. */
export function LoadingScreen({ status }: Pick<LiveResult, "status">): ReactElement {
  const isBlocked = !useIsOnline() || status === "failed";
  return (
    <SafeAreaView style={tw`flex-1 bg-canvas`}>
      <QueryFallback status={status} columnCount={2} itemHeight={128} />
      {isBlocked && (
        <View style={tw`items-center p-6`}>
          <SignOutButton />
        </View>
      )}
    </SafeAreaView>
  );
}
