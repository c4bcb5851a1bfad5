/** `data` is what the server's PushSender was given: `messageId` and `userId`. */
export interface PushNotification {
  title: string;
  body: string;
  data: Record<string, string>;
}

export type PushHandler = (notification: PushNotification) => void;

export interface PushGateway {
  /** Asks for permission. Resolves to this device's token, or to null when permission is denied. */
  register(): Promise<string | null>;
  /** Calls `handler` when a push arrives while the app is open. Returns an unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
  /** Calls `handler` when the user opens a push, including one that launched the app. Returns an unsubscribe function. */
  onOpen(handler: PushHandler): () => void;
}
