import {
  SOCKET_PING_MS,
  SOCKET_SIGNED_OUT,
  type SocketCommand,
  type SocketEvent,
} from '@oddjobs/core/api/socket';
import { ExponentialBackoff, WebsocketBuilder, type Websocket } from 'websocket-ts';

export const PONG_TIMEOUT_MS = 10_000;

export type ChannelEvent = Extract<SocketEvent, { channel: string }>;

interface Settings {
  url: string;
  token: string;
  onEvent: (event: SocketEvent) => void;
  onDown: () => void;
  onSessionEnded: () => void;
}

/** Keeps one signed-in socket open, with its subscriptions, until it is closed. */
export function openSocket({ url, token, onEvent, onDown, onSessionEnded }: Settings) {
  const subscriptions = new Set<{ channel: string; listener: (event: ChannelEvent) => void }>();
  const subscribersOf = (channel: string) => [...subscriptions].filter((each) => each.channel === channel);
  // Each phone waits a different time, so that they do not all return to a restarted server at once.
  const backoff = new ExponentialBackoff(Math.round(250 + Math.random() * 250), 6);
  let pongDeadline: ReturnType<typeof setTimeout> | undefined;
  let socket = dial();

  const send = (command: SocketCommand) => socket.send(JSON.stringify(command));

  function dial(): Websocket {
    return new WebsocketBuilder(url)
      .withBackoff(backoff)
      .onOpen(() => send({ type: 'auth', token }))
      .onMessage((source, { data }) => {
        if (!source.closedByUser) receive(JSON.parse(String(data)) as SocketEvent);
      })
      .onClose((source, { code }) => {
        if (source.closedByUser) return;
        if (code === SOCKET_SIGNED_OUT) onSessionEnded();
        else onDown();
      })
      .build();
  }

  function receive(event: SocketEvent) {
    clearTimeout(pongDeadline);
    if (event.type === 'ready') for (const { channel } of subscriptions) send({ type: 'subscribe', channel });
    if ('channel' in event) for (const { listener } of subscribersOf(event.channel)) listener(event);
    onEvent(event);
  }

  // A mobile network can drop a connection and tell neither end, so silence is the only sign.
  const heartbeat = setInterval(() => {
    send({ type: 'ping' });
    pongDeadline = setTimeout(() => {
      socket.close();
      onDown();
      socket = dial();
    }, PONG_TIMEOUT_MS);
  }, SOCKET_PING_MS);

  return {
    subscribe(channel: string, listener: (event: ChannelEvent) => void) {
      const subscription = { channel, listener };
      subscriptions.add(subscription);
      send({ type: 'subscribe', channel });
      return () => {
        subscriptions.delete(subscription);
        if (subscribersOf(channel).length === 0) send({ type: 'unsubscribe', channel });
      };
    },
    close() {
      clearInterval(heartbeat);
      clearTimeout(pongDeadline);
      socket.close();
      onDown();
    },
  };
}
