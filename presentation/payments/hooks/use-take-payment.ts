import { useState } from "react";
import type { z } from "zod";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { createId } from "@/helpers/adapters/create-id";
import { useSubmitOnce } from "@/presentation/shared/hooks/use-submit-once";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";

type PaymentInput = Omit<z.input<typeof takePaymentCommand.schema>, "paymentId">;

/** Returns a function that queues one payment per mounted component, however often it is called. */
export function useTakePayment(
  onPaid: (payment: PaymentInput) => void,
): (payment: PaymentInput) => Promise<void> {
  const client = useRestaurantClient();
  const [paymentId] = useState(createId);
  const enqueuePayment = useSubmitOnce(async (payment: PaymentInput) => {
    await client.enqueueCommand(takePaymentCommand, { ...payment, paymentId });
    onPaid(payment);
  });
  return (payment) => enqueuePayment(payment).catch(showErrorToast);
}
