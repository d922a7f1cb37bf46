import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  requestCodeProcedure,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  verifyCodeProcedure,
} from "@/core/auth/procedures/auth.procedures";
import { RejectionError } from "@/core/common/rejection";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { showSuccessToast } from "@/presentation/shared/lib/toast";
import { useServices } from "@/presentation/sync/context/app-context";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { Button } from "@/presentation/theme/components/button";
import { TextField } from "@/presentation/theme/components/text-field";
import { useDismissKey } from "@/presentation/theme/hooks/use-dismiss-key";
import { AuthPage } from "./auth-page";

const CODE_INPUT_STYLE = { fontSize: 28, letterSpacing: 8, textAlign: "center" } as const;

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { t } = useTranslation("auth");
  const { backend } = useServices();
  const requestCode = useProcedure(requestCodeProcedure);
  const verifyCode = useProcedure(verifyCodeProcedure);
  const [code, setCode] = useState("");
  // A code is single-use, so a retry after a failed sign-in reuses the token that the code yielded.
  const customTokenRef = useRef<string | null>(null);
  useDismissKey(onChangeEmail);

  const signIn = useAsyncAction(async (enteredCode: string) => {
    customTokenRef.current ??= (await verifyCode({ email, code: enteredCode })).customToken;
    await backend.signIn(customTokenRef.current).catch(() => {
      throw new RejectionError("common.unreachable");
    });
  });
  const resend = useAsyncAction(async () => {
    await requestCode({ email });
    customTokenRef.current = null;
    setCode("");
    showSuccessToast(t("code.resent"));
  });
  const handleCodeChange = (text: string): void => {
    const digits = text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) signIn.runAction(digits);
  };

  return (
    <AuthPage
      title={t("code.title")}
      message={t("code.message", { email, minutes: SIGN_IN_CODE_TTL_MINUTES })}
    >
      <TextField
        autoFocus
        label={t("code.label")}
        value={code}
        onChangeText={handleCodeChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={CODE_INPUT_STYLE}
      />
      <ErrorNotice error={resend.error ?? (code.length === SIGN_IN_CODE_LENGTH && signIn.error)} />
      <Button
        size="large"
        label={t("code.submit")}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.runAction(code)}
      />
      <Button
        variant="secondary"
        label={t("code.resend")}
        isLoading={resend.isPending}
        onPress={() => resend.runAction()}
      />
      <Button variant="text" label={t("code.changeEmail")} onPress={onChangeEmail} />
    </AuthPage>
  );
}
