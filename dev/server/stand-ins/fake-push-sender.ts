import type { Push, PushSender } from '@oddjobs/server/platform/push/push-sender';

/** Keeps what it is sent. A token in `unregistered` belongs to a phone that has removed the app. */
export function createFakePushSender(): PushSender & { sent: Push[]; unregistered: Set<string> } {
  const sent: Push[] = [];
  const unregistered = new Set<string>();
  return {
    sent,
    unregistered,
    send(pushes) {
      sent.push(...pushes.filter(({ to }) => !unregistered.has(to)));
      return Promise.resolve({
        unregisteredTokens: pushes.map(({ to }) => to).filter((to) => unregistered.has(to)),
      });
    },
  };
}
