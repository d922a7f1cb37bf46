import { capitalize } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ROLES } from "@/core/common/permissions";
import type { Backend } from "@/core/sync/backend";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useServices } from "@/presentation/sync/context/app-context";
import { Chip } from "@/presentation/theme/components/chip";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { getDemoEmail } from "../demo/demo-logins";
import { devServerUrl } from "./stack-location";

export async function signInWithoutCode(backend: Backend, email: string): Promise<void> {
  const response = await fetch(`${devServerUrl}/api/token?email=${encodeURIComponent(email)}`);
  await backend.signIn(await response.text());
}

export function DemoSignIn(): ReactElement {
  const { backend } = useServices();
  return (
    <Section title="Demo logins">
      <View style={tw`flex-row flex-wrap gap-2`}>
        {ROLES.map((role) => (
          <Chip
            key={role}
            label={capitalize(role)}
            onPress={() => signInWithoutCode(backend, getDemoEmail(role)).catch(showErrorToast)}
          />
        ))}
      </View>
    </Section>
  );
}
