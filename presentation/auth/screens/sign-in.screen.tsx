import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { CodeStep } from "../components/code-step";
import { EmailStep } from "../components/email-step";

export function SignInScreen(): ReactElement {
  const { session } = useStore(useSyncClient().store);
  const [{ email, isCodeSent }, setStep] = useState({ email: "", isCodeSent: false });
  if (session) return <Redirect href="/" />;
  if (isCodeSent)
    return <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />;
  return (
    <EmailStep initialEmail={email} onCodeSent={(sentTo) => setStep({ email: sentTo, isCodeSent: true })} />
  );
}
