import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { requestCodeProcedure } from "@/core/auth/procedures/auth.procedures";
import { emailSchema } from "@/core/common/fields";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useServices } from "@/presentation/sync/context/app-context";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { Button } from "@/presentation/theme/components/button";
import { AuthPage } from "./auth-page";

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { SignInFooter } = useServices();
  const requestCode = useProcedure(requestCodeProcedure);
  const form = useZodForm(formSchema, { email: initialEmail });
  const { runAction, isPending, error } = useAsyncAction(() =>
    form.handleSubmit(async ({ email }) => {
      await requestCode({ email });
      onCodeSent(email);
    })(),
  );
  return (
    <AuthPage title={t("email.title")} message={t("email.message")}>
      <FormTextField
        form={form}
        name="email"
        label={t("email.label")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => runAction()}
      />
      <ErrorNotice error={error} />
      <Button
        size="large"
        label={error ? t("common:actions.retry") : t("email.submit")}
        isLoading={isPending}
        onPress={() => runAction()}
      />
      {SignInFooter && <SignInFooter />}
    </AuthPage>
  );
}
