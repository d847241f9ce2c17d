export interface Push {
  to: string;
  title: string;
  body: string;
  data: { requestId: string | null };
}

/** A push that was accepted, and whose fate can be asked later. */
export interface Ticket {
  id: string;
  pushToken: string;
}

export interface PushSender {
  /** Rejects if the pushes were not accepted, and they are then sent again. */
  send(pushes: Push[]): Promise<{ unregisteredTokens: string[]; tickets?: Ticket[] }>;
  /** For a sender that gives tickets. */
  readReceipts?(tickets: Ticket[]): Promise<{ unregisteredTokens: string[] }>;
}

/** The default. The app gets its notifications over the socket and by polling, so nothing leaves the server. */
export const inAppOnly: PushSender = { send: () => Promise.resolve({ unregisteredTokens: [] }) };
