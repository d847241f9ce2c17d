/** Keeps track of the other servers, and calls `onLost` when one falls silent without having said goodbye. */
export function watchPeers(silenceMs: number, onLost: () => void) {
  const deadlines = new Map<string, NodeJS.Timeout>();

  function forget(peer: string) {
    clearTimeout(deadlines.get(peer));
    deadlines.delete(peer);
  }

  function lose(peer: string) {
    forget(peer);
    onLost();
  }

  return {
    forget,
    knows: (peer: string) => deadlines.has(peer),
    heardFrom: (peer: string) =>
      void deadlines.set(peer, deadlines.get(peer)?.refresh() ?? setTimeout(lose, silenceMs, peer).unref()),
  };
}
