import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "@/presentation/theme/components/app-text";
import { tw } from "@/presentation/theme/lib/tw";
import { Logo } from "./logo";

interface AuthPageProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of every screen that shows before a restaurant is open. */
export function AuthPage({ title, message, children }: AuthPageProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-canvas`}>
      <SafeAreaView style={tw`flex-1`}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`w-full max-w-120 grow justify-center gap-4 self-center p-6`}
        >
          <Logo />
          <View style={tw`mb-2 mt-4 gap-1`}>
            <AppText variant="display" role="heading">
              {title}
            </AppText>
            <AppText color="muted">{message}</AppText>
          </View>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
