import { expect, onTestFinished, test, vi } from 'vitest';
import { watchPeers } from './peers';

test('a peer is lost once, by silence, and neither while it speaks nor after its goodbye', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  let losses = 0;
  const peers = watchPeers(1000, () => losses++);

  peers.heardFrom('leaving');
  peers.forget('leaving');
  for (let beats = 0; beats < 5; beats++) {
    peers.heardFrom('dying');
    vi.advanceTimersByTime(999);
  }
  expect(losses).toBe(0);

  vi.advanceTimersByTime(5000);
  expect(losses).toBe(1);
  expect(peers.knows('dying')).toBe(false);
});
