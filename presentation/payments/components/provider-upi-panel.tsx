import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RejectionError } from "@/core/common/rejection";
import { createUpiRequestProcedure, type UpiRequestInput } from "@/core/payments/procedures/upi.procedures";
import { getTabPaymentsQuery } from "@/core/payments/queries/payment.queries";
import { createId } from "@/helpers/adapters/create-id";
import { getErrorMessage } from "@/presentation/shared/lib/error-message";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";
import { useUpiStatus } from "../hooks/use-upi-status";
import { UpiQrPlaceholder, UpiQrView } from "./upi-qr-view";

interface ProviderUpiPanelProps extends Omit<UpiRequestInput, "paymentId"> {
  /** When false, the QR code is hidden. Polling continues, because the guest may have scanned it already. */
  hasAmountDue: boolean;
  onPaid: () => void;
  /** Switches to the restaurant's own UPI ID. It is called at once if the server has no provider. */
  onUseUpiId: (() => void) | undefined;
}

export function ProviderUpiPanel({
  hasAmountDue,
  onPaid,
  onUseUpiId,
  ...input
}: ProviderUpiPanelProps): ReactElement | null {
  const { t } = useTranslation("payments");
  const createRequest = useProcedure(createUpiRequestProcedure);
  const [paymentId, setPaymentId] = useState(createId);
  const { data: request, error: creationError } = useQuery({
    queryKey: ["upiRequest", paymentId],
    queryFn: () => createRequest({ ...input, paymentId }),
    staleTime: "static",
  });
  const { status, error: pollError } = useUpiStatus(request?.paymentId);
  // The listener usually reports the payment before the next poll does.
  const isPaymentRecorded = useDocuments(getTabPaymentsQuery(input.tabId)).some(
    (payment) => payment.id === request?.paymentId && payment.status === "paid",
  );
  const isPaid = isPaymentRecorded || status === "paid";
  const isProviderMissing =
    creationError instanceof RejectionError && creationError.rejection.code === "payments.upiProviderMissing";

  const notifyPaid = useEffectEvent(onPaid);
  const notifyProviderMissing = useEffectEvent(() => onUseUpiId?.());
  useEffect(() => {
    if (isPaid) notifyPaid();
  }, [isPaid]);
  useEffect(() => {
    if (isProviderMissing) notifyProviderMissing();
  }, [isProviderMissing]);

  if (!hasAmountDue) return null;
  if (isProviderMissing) return <Notice tone="info" message={getErrorMessage(creationError)} />;
  if (creationError || status === "failed" || status === "expired") {
    const endedMessage = t(status === "expired" ? "upi.expired" : "upi.failed");
    return (
      <Notice tone="danger" message={creationError ? getErrorMessage(creationError) : endedMessage}>
        {onUseUpiId && <Button variant="outline" label={t("upi.useUpiId")} onPress={onUseUpiId} />}
        <Button label={t("upi.newQr")} onPress={() => setPaymentId(createId())} />
      </Notice>
    );
  }
  return (
    <>
      {request ? <UpiQrView {...request.qr} /> : <UpiQrPlaceholder />}
      {pollError ? (
        <Notice tone="warning" message={t("rejections.upiStatusUnknown")} />
      ) : (
        <AppText variant="secondary" color="muted" style={tw`text-center`}>
          {t("upi.waiting")}
        </AppText>
      )}
    </>
  );
}
