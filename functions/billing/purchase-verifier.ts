export interface PurchaseVerifier {
  readonly name: string;
}
