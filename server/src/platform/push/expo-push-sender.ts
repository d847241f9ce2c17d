import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Logger } from 'pino';
import { Pool } from 'undici';
import * as z from 'zod';
import type { PushSender, Ticket } from './push-sender';

const TIMEOUT_MS = 15_000;

/** Expo refuses a whole request whose tokens are of several apps, and lists the tokens by app. */
const mixedApps = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

type Message = ExpoPushMessage & { to: string };

export function createExpoPushSender(
  settings: { url: string; accessToken?: string },
  log: Logger,
): PushSender {
  const httpAgent = new Pool(settings.url, { headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
  const expo = new Expo({ accessToken: settings.accessToken, httpAgent });

  async function post(messages: Message[]) {
    const tickets = await expo.sendPushNotificationsAsync(messages);
    return messages.map(({ to }, index) => ({ pushToken: to, result: tickets[index] }));
  }

  /** Anyone can register another app's token, and that must not hold up other people's pushes. */
  const postByApp = (messages: Message[]) =>
    post(messages).catch(async (error: unknown) => {
      const apps = mixedApps.safeParse(error).data?.details;
      if (!apps) throw error;
      const posts = Object.values(apps).map((tokens) =>
        post(messages.filter(({ to }) => tokens.includes(to))),
      );
      // Only if every app's pushes are refused is it Expo that has failed.
      await Promise.any(posts);
      return (await Promise.allSettled(posts)).flatMap((app) =>
        app.status === 'fulfilled' ? app.value : [],
      );
    });

  function unregisteredIn(outcomes: { pushToken: string; result?: ExpoPushTicket | ExpoPushReceipt }[]) {
    return outcomes.flatMap(({ pushToken, result }) => {
      if (result?.status !== 'error') return [];
      if (result.details?.error === 'DeviceNotRegistered') return pushToken;
      log.warn({ reason: result.details?.error }, 'Expo could not deliver a push');
      return [];
    });
  }

  return {
    async send(pushes) {
      const messages = pushes
        .filter(({ to }) => Expo.isExpoPushToken(to))
        .map((push): Message => ({ ...push, channelId: 'default', sound: 'default', priority: 'high' }));
      const chunks = expo.chunkPushNotifications(messages) as Message[][];
      const outcomes = (await Promise.all(chunks.map(postByApp))).flat();
      const tickets = outcomes.flatMap(({ pushToken, result }): Ticket[] =>
        result?.status === 'ok' ? [{ id: result.id, pushToken }] : [],
      );
      return { unregisteredTokens: unregisteredIn(outcomes), tickets };
    },

    async readReceipts(tickets) {
      const receipts = await expo.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
      const outcomes = tickets.map(({ id, pushToken }) => ({ pushToken, result: receipts[id] }));
      return { unregisteredTokens: unregisteredIn(outcomes) };
    },
  };
}
