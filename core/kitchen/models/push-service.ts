export interface PushAlert {
  /** Identifies the event, so that it rings once however many times it is delivered. */
  eventId: string;
  tabId: string;
  title: string;
  body: string;
}

export interface PushService {
  registerDevice(): Promise<string>;
  onAlert(handler: (alert: PushAlert) => void): () => void;
  setSound(name: string): void;
}
