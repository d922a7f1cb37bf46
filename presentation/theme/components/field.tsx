import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../hooks/use-announcement";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export const FIELD_BOX_STYLE = tw`min-h-12 rounded-3xl border border-surface bg-surface px-4 py-3`;

/** A label above a control, and its error or hint beneath. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const caption = error ?? hint;
  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="secondary" weight="medium" style={tw`px-1`}>
        {label}
      </AppText>
      {children}
      {caption ? (
        <AppText
          variant="secondary"
          color={error ? "danger" : "muted"}
          role={error ? "alert" : undefined}
          style={tw`px-1`}
        >
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
