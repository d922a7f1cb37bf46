export interface PushSender {
  readonly name: string;
}
