export interface UpiProvider {
  readonly name: string;
}
