export interface Push {
  to: string;
  title: string;
  body: string;
  data: { requestId: string | null };
}

export interface PushSender {
  /** Rejects if the pushes were not accepted, and they are then sent again. */
  send(pushes: Push[]): Promise<{ unregisteredTokens: string[] }>;
}

/** The default. The app gets its notifications over the socket and by polling, so nothing leaves the server. */
export const inAppOnly: PushSender = { send: () => Promise.resolve({ unregisteredTokens: [] }) };
