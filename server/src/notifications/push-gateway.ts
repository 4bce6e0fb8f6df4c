export interface PushPayload {
  id: string;
  title: string;
  body: string;
  /** The `homefelt://` link that the notification opens. */
  link: string;
}

/** Delivers notifications to a user's devices. */
export abstract class PushGateway {
  abstract register(token: string): Promise<void>;
  abstract send(userId: string, payload: PushPayload): Promise<void>;
}
