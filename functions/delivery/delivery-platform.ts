export interface DeliveryPlatform {
  readonly name: string;
}
