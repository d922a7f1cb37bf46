export { PaymentReviewScreen as default } from "@/presentation/payments/screens/payment-review.screen";
