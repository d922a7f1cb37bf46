import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";

export function AmountChangedNotice({
  amountDue,
  onAccept,
}: {
  amountDue: number;
  onAccept: () => void;
}): ReactElement {
  const { t } = useTranslation("payments");
  const amount = useFormatMoney()(amountDue);
  if (amountDue === 0) return <Notice tone="warning" message={t("sheet.noLongerDue")} />;
  return (
    <Notice tone="warning" message={t("sheet.amountChanged", { amount })}>
      <Button variant="outline" label={t("sheet.useNewAmount", { amount })} onPress={onAccept} />
    </Notice>
  );
}
