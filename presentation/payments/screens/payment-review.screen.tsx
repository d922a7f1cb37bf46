import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/presentation/shared/components/screen";

export function PaymentReviewScreen(): ReactElement {
  const { t } = useTranslation("payments");
  return <Screen title={t("review.title")}>{null}</Screen>;
}
