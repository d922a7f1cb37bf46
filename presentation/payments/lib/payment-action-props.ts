import type { Payment } from "@/core/payments/models/payment.model";

export interface PaymentActionProps {
  payment: Payment;
  onClose: () => void;
}
